/** The building blocks of a landscape scene, in LANDSCAPE_VIEW_BOX coordinates. */
import type { LandscapeColorRole } from '../../../types/drawing';
import type { ScatterOptions, SpriteName } from './sprites';
import type { TERRAIN_BUILDERS, TerrainOptions } from './terrain';

interface TerrainElement extends TerrainOptions {
  terrain: keyof typeof TERRAIN_BUILDERS;
  color: LandscapeColorRole;
}

interface SpriteElement extends ScatterOptions {
  /** Painted in order at the same placements. */
  sprites: [SpriteName, LandscapeColorRole][];
}

export type SceneElement = TerrainElement | SpriteElement;

type XRanges = ScatterOptions['xRanges'];

/** A square thumbnail shows only x = 90 to 310, so each scene's main feature is central. */
export const CENTER: XRanges = [[160, 240]];
export const CENTER_PAIR: XRanges = [
  [115, 175],
  [225, 285],
];
export const SIDES: XRanges = [
  [15, 105],
  [295, 385],
];
export const SPREAD: XRanges = [
  [5, 60],
  [70, 130],
  [140, 200],
  [240, 310],
  [325, 395],
];

export const SNOWY_MOUNTAIN: SpriteElement['sprites'] = [
  ['mountain', 'far'],
  ['mountainSnow', 'highlight'],
  ['mountainShadow', 'shadow'],
];

export const HEADLAND: SpriteElement['sprites'] = [
  ['headland', 'middle'],
  ['headlandVegetation', 'foreground'],
];
export const ICEBERG: SpriteElement['sprites'] = [
  ['iceberg', 'middle'],
  ['icebergHighlight', 'highlight'],
];

export const SKY_ELEMENTS: SceneElement[] = [
  {
    sprites: [['sun', 'sun']],
    xRanges: [[100, 300]],
    baseY: [70, 120],
    height: [30, 48],
  },
  {
    sprites: [['cloud', 'cloud']],
    xRanges: [
      [20, 160],
      [240, 380],
    ],
    baseY: [34, 84],
    height: [12, 22],
  },
];

export function createTerrain(
  terrain: TerrainElement['terrain'],
  color: LandscapeColorRole,
  options: TerrainOptions,
): SceneElement {
  return { terrain, color, ...options };
}

export function createSprites(
  sprites: SpriteElement['sprites'],
  xRanges: XRanges,
  options: Omit<ScatterOptions, 'xRanges'>,
): SceneElement {
  return { sprites, xRanges, ...options };
}
