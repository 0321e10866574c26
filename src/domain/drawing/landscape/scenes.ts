/** The elements of each landscape, back to front. */
import type { Landscape } from '../../../types/drawing';
import {
  CENTER,
  CENTER_PAIR,
  createSprites,
  createTerrain,
  HEADLAND,
  ICEBERG,
  SIDES,
  SNOWY_MOUNTAIN,
  SPREAD,
  type SceneElement,
} from './sceneElements';

export const SCENES: Record<Landscape, SceneElement[]> = {
  savanna: [
    createTerrain('hills', 'far', { baseY: 160, height: 30, spacing: 95 }),
    createTerrain('hills', 'middle', { baseY: 168, height: 5, spacing: 120 }),
    createSprites([['acacia', 'near']], SIDES, {
      baseY: [170, 176],
      height: [20, 32],
    }),
    createTerrain('hills', 'near', { baseY: 198, height: 10, spacing: 140 }),
    createSprites([['acacia', 'foreground']], CENTER, {
      baseY: [200, 206],
      height: [88, 116],
    }),
    createSprites([['grass', 'foreground']], SPREAD, {
      baseY: [222, 225],
      height: [20, 34],
    }),
  ],
  rainforest: [
    createTerrain('hills', 'far', { baseY: 130, height: 52, spacing: 70 }),
    createTerrain('canopy', 'middle', { baseY: 156, height: 34, spacing: 16 }),
    createTerrain('canopy', 'near', { baseY: 190, height: 34, spacing: 25 }),
    createSprites([['palm', 'foreground']], CENTER_PAIR, {
      baseY: [214, 224],
      height: [105, 160],
    }),
    createSprites([['broadleaf', 'foreground']], SIDES, {
      baseY: [222, 232],
      height: [70, 104],
    }),
    createTerrain('canopy', 'foreground', {
      baseY: 222,
      height: 20,
      spacing: 30,
    }),
  ],
  forest: [
    createTerrain('hills', 'far', { baseY: 130, height: 38, spacing: 90 }),
    createTerrain('treeLine', 'middle', { baseY: 152, height: 17, spacing: 9 }),
    createTerrain('canopy', 'near', { baseY: 194, height: 26, spacing: 20 }),
    createSprites([['conifer', 'foreground']], SIDES, {
      baseY: [214, 222],
      height: [90, 140],
    }),
    createSprites([['broadleaf', 'foreground']], CENTER_PAIR, {
      baseY: [214, 220],
      height: [70, 118],
    }),
    createTerrain('hills', 'foreground', {
      baseY: 215,
      height: 10,
      spacing: 90,
    }),
  ],
  mountain: [
    createSprites(SNOWY_MOUNTAIN, SIDES, {
      baseY: [172, 178],
      height: [78, 104],
    }),
    createSprites(SNOWY_MOUNTAIN, CENTER, {
      baseY: [178, 184],
      height: [126, 152],
    }),
    createTerrain('hills', 'middle', { baseY: 174, height: 24, spacing: 85 }),
    createTerrain('treeLine', 'near', { baseY: 200, height: 16, spacing: 9 }),
    createSprites([['conifer', 'foreground']], SPREAD, {
      baseY: [224, 232],
      height: [38, 76],
    }),
  ],
  desert: [
    createSprites([['mesa', 'far']], CENTER, {
      baseY: [162, 166],
      height: [56, 80],
    }),
    createSprites([['mesa', 'far']], SIDES, {
      baseY: [162, 166],
      height: [22, 36],
    }),
    createTerrain('hills', 'middle', { baseY: 162, height: 16, spacing: 110 }),
    createTerrain('hills', 'near', { baseY: 204, height: 34, spacing: 130 }),
    createSprites([['boulder', 'foreground']], SIDES, {
      baseY: [220, 224],
      height: [14, 26],
    }),
    createSprites([['grass', 'foreground']], CENTER_PAIR, {
      baseY: [208, 218],
      height: [14, 26],
    }),
  ],
  wetland: [
    createTerrain('hills', 'far', { baseY: 138, height: 20, spacing: 100 }),
    createTerrain('canopy', 'middle', { baseY: 150, height: 14, spacing: 14 }),
    createTerrain('hills', 'water', { baseY: 152, height: 0, spacing: 400 }),
    createSprites([['ripple', 'highlight']], SPREAD, {
      baseY: [158, 196],
      height: [1.4, 2.6],
    }),
    createSprites([['patch', 'near']], SIDES, {
      baseY: [168, 186],
      height: [7, 11],
    }),
    createSprites([['cattail', 'foreground']], SPREAD, {
      baseY: [222, 230],
      height: [66, 118],
    }),
    createSprites([['grass', 'foreground']], SPREAD, {
      baseY: [222, 226],
      height: [34, 60],
    }),
  ],
  coast: [
    createTerrain('hills', 'far', { baseY: 146, height: 22, spacing: 110 }),
    createTerrain('hills', 'water', { baseY: 138, height: 0, spacing: 400 }),
    createSprites(HEADLAND, CENTER, { baseY: [164, 172], height: [62, 86] }),
    createSprites([['ripple', 'highlight']], SPREAD, {
      baseY: [172, 186],
      height: [1.6, 2.8],
    }),
    createTerrain('hills', 'highlight', {
      baseY: 202,
      height: 12,
      spacing: 70,
    }),
    createTerrain('hills', 'near', { baseY: 210, height: 14, spacing: 130 }),
    createSprites([['boulder', 'foreground']], SIDES, {
      baseY: [214, 222],
      height: [14, 28],
    }),
  ],
  grassland: [
    createTerrain('hills', 'far', { baseY: 146, height: 22, spacing: 100 }),
    createTerrain('hills', 'middle', { baseY: 170, height: 24, spacing: 130 }),
    createSprites([['broadleaf', 'near']], CENTER, {
      baseY: [172, 176],
      height: [32, 46],
    }),
    createTerrain('hills', 'near', { baseY: 204, height: 24, spacing: 150 }),
    createSprites([['grass', 'foreground']], SPREAD, {
      baseY: [222, 226],
      height: [30, 56],
    }),
    createSprites([['grass', 'foreground']], SPREAD, {
      baseY: [208, 218],
      height: [12, 20],
    }),
  ],
  tundra: [
    createSprites(SNOWY_MOUNTAIN, SIDES, {
      baseY: [152, 156],
      height: [36, 50],
    }),
    createSprites(SNOWY_MOUNTAIN, CENTER, {
      baseY: [152, 156],
      height: [52, 70],
    }),
    createTerrain('hills', 'middle', { baseY: 152, height: 9, spacing: 100 }),
    createSprites([['patch', 'water']], CENTER_PAIR, {
      baseY: [166, 184],
      height: [7, 12],
    }),
    createTerrain('hills', 'near', { baseY: 204, height: 16, spacing: 110 }),
    createSprites([['boulder', 'foreground']], SPREAD, {
      baseY: [208, 222],
      height: [6, 18],
    }),
  ],
  polar: [
    createSprites(SNOWY_MOUNTAIN, SIDES, {
      baseY: [150, 154],
      height: [48, 72],
    }),
    createTerrain('hills', 'near', { baseY: 148, height: 12, spacing: 90 }),
    createTerrain('hills', 'water', { baseY: 150, height: 0, spacing: 400 }),
    createSprites(ICEBERG, CENTER, { baseY: [174, 182], height: [56, 80] }),
    createSprites([['patch', 'near']], SPREAD, {
      baseY: [186, 198],
      height: [3, 6],
    }),
    createTerrain('hills', 'foreground', {
      baseY: 214,
      height: 12,
      spacing: 80,
    }),
    createTerrain('hills', 'highlight', {
      baseY: 220,
      height: 14,
      spacing: 120,
    }),
  ],
};
