/** The elements of each landscape, back to front, in LANDSCAPE_VIEW_BOX coordinates. */
import type { Landscape, LandscapeColorRole } from '../../../types/drawing';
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
const CENTER: XRanges = [[160, 240]];
const CENTER_PAIR: XRanges = [
  [115, 175],
  [225, 285],
];
const SIDES: XRanges = [
  [15, 105],
  [295, 385],
];
const SPREAD: XRanges = [
  [5, 60],
  [70, 130],
  [140, 200],
  [240, 310],
  [325, 395],
];

const SNOWY_MOUNTAIN: SpriteElement['sprites'] = [
  ['mountain', 'far'],
  ['mountainSnow', 'highlight'],
  ['mountainShadow', 'shadow'],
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

export const SCENES: Record<Landscape, SceneElement[]> = {
  savanna: [
    { terrain: 'hills', color: 'far', baseY: 160, height: 30, spacing: 95 },
    { terrain: 'hills', color: 'middle', baseY: 168, height: 5, spacing: 120 },
    {
      sprites: [['acacia', 'near']],
      xRanges: SIDES,
      baseY: [170, 176],
      height: [20, 32],
    },
    { terrain: 'hills', color: 'near', baseY: 198, height: 10, spacing: 140 },
    {
      sprites: [['acacia', 'foreground']],
      xRanges: CENTER,
      baseY: [200, 206],
      height: [88, 116],
    },
    {
      sprites: [['grass', 'foreground']],
      xRanges: SPREAD,
      baseY: [222, 225],
      height: [20, 34],
    },
  ],
  rainforest: [
    { terrain: 'hills', color: 'far', baseY: 130, height: 52, spacing: 70 },
    { terrain: 'canopy', color: 'middle', baseY: 156, height: 34, spacing: 16 },
    { terrain: 'canopy', color: 'near', baseY: 190, height: 34, spacing: 25 },
    {
      sprites: [['palm', 'foreground']],
      xRanges: CENTER_PAIR,
      baseY: [214, 224],
      height: [105, 160],
    },
    {
      sprites: [['broadleaf', 'foreground']],
      xRanges: SIDES,
      baseY: [222, 232],
      height: [70, 104],
    },
    {
      terrain: 'canopy',
      color: 'foreground',
      baseY: 222,
      height: 20,
      spacing: 30,
    },
  ],
  forest: [
    { terrain: 'hills', color: 'far', baseY: 130, height: 38, spacing: 90 },
    {
      terrain: 'treeLine',
      color: 'middle',
      baseY: 152,
      height: 17,
      spacing: 9,
    },
    { terrain: 'canopy', color: 'near', baseY: 194, height: 26, spacing: 20 },
    {
      sprites: [['conifer', 'foreground']],
      xRanges: SIDES,
      baseY: [214, 222],
      height: [90, 140],
    },
    {
      sprites: [['broadleaf', 'foreground']],
      xRanges: CENTER_PAIR,
      baseY: [214, 220],
      height: [70, 118],
    },
    {
      terrain: 'hills',
      color: 'foreground',
      baseY: 215,
      height: 10,
      spacing: 90,
    },
  ],
  mountain: [
    {
      sprites: SNOWY_MOUNTAIN,
      xRanges: SIDES,
      baseY: [172, 178],
      height: [78, 104],
    },
    {
      sprites: SNOWY_MOUNTAIN,
      xRanges: CENTER,
      baseY: [178, 184],
      height: [126, 152],
    },
    { terrain: 'hills', color: 'middle', baseY: 174, height: 24, spacing: 85 },
    { terrain: 'treeLine', color: 'near', baseY: 200, height: 16, spacing: 9 },
    {
      sprites: [['conifer', 'foreground']],
      xRanges: SPREAD,
      baseY: [224, 232],
      height: [38, 76],
    },
  ],
  desert: [
    {
      sprites: [['mesa', 'far']],
      xRanges: CENTER,
      baseY: [162, 166],
      height: [56, 80],
    },
    {
      sprites: [['mesa', 'far']],
      xRanges: SIDES,
      baseY: [162, 166],
      height: [22, 36],
    },
    { terrain: 'hills', color: 'middle', baseY: 162, height: 16, spacing: 110 },
    { terrain: 'hills', color: 'near', baseY: 204, height: 34, spacing: 130 },
    {
      sprites: [['boulder', 'foreground']],
      xRanges: SIDES,
      baseY: [220, 224],
      height: [14, 26],
    },
    {
      sprites: [['grass', 'foreground']],
      xRanges: CENTER_PAIR,
      baseY: [208, 218],
      height: [14, 26],
    },
  ],
  wetland: [
    { terrain: 'hills', color: 'far', baseY: 138, height: 20, spacing: 100 },
    { terrain: 'canopy', color: 'middle', baseY: 150, height: 14, spacing: 14 },
    { terrain: 'hills', color: 'water', baseY: 152, height: 0, spacing: 400 },
    {
      sprites: [['ripple', 'highlight']],
      xRanges: SPREAD,
      baseY: [158, 196],
      height: [1.4, 2.6],
    },
    {
      sprites: [['patch', 'near']],
      xRanges: SIDES,
      baseY: [168, 186],
      height: [7, 11],
    },
    {
      sprites: [['cattail', 'foreground']],
      xRanges: SPREAD,
      baseY: [222, 230],
      height: [66, 118],
    },
    {
      sprites: [['grass', 'foreground']],
      xRanges: SPREAD,
      baseY: [222, 226],
      height: [34, 60],
    },
  ],
  coast: [
    { terrain: 'hills', color: 'far', baseY: 146, height: 22, spacing: 110 },
    { terrain: 'hills', color: 'water', baseY: 138, height: 0, spacing: 400 },
    {
      sprites: [
        ['headland', 'middle'],
        ['headlandVegetation', 'foreground'],
      ],
      xRanges: CENTER,
      baseY: [164, 172],
      height: [62, 86],
    },
    {
      sprites: [['ripple', 'highlight']],
      xRanges: SPREAD,
      baseY: [172, 186],
      height: [1.6, 2.8],
    },
    {
      terrain: 'hills',
      color: 'highlight',
      baseY: 202,
      height: 12,
      spacing: 70,
    },
    { terrain: 'hills', color: 'near', baseY: 210, height: 14, spacing: 130 },
    {
      sprites: [['boulder', 'foreground']],
      xRanges: SIDES,
      baseY: [214, 222],
      height: [14, 28],
    },
  ],
  grassland: [
    { terrain: 'hills', color: 'far', baseY: 146, height: 22, spacing: 100 },
    { terrain: 'hills', color: 'middle', baseY: 170, height: 24, spacing: 130 },
    {
      sprites: [['broadleaf', 'near']],
      xRanges: CENTER,
      baseY: [172, 176],
      height: [32, 46],
    },
    { terrain: 'hills', color: 'near', baseY: 204, height: 24, spacing: 150 },
    {
      sprites: [['grass', 'foreground']],
      xRanges: SPREAD,
      baseY: [222, 226],
      height: [30, 56],
    },
    {
      sprites: [['grass', 'foreground']],
      xRanges: SPREAD,
      baseY: [208, 218],
      height: [12, 20],
    },
  ],
  tundra: [
    {
      sprites: SNOWY_MOUNTAIN,
      xRanges: SIDES,
      baseY: [152, 156],
      height: [36, 50],
    },
    {
      sprites: SNOWY_MOUNTAIN,
      xRanges: CENTER,
      baseY: [152, 156],
      height: [52, 70],
    },
    { terrain: 'hills', color: 'middle', baseY: 152, height: 9, spacing: 100 },
    {
      sprites: [['patch', 'water']],
      xRanges: CENTER_PAIR,
      baseY: [166, 184],
      height: [7, 12],
    },
    { terrain: 'hills', color: 'near', baseY: 204, height: 16, spacing: 110 },
    {
      sprites: [['boulder', 'foreground']],
      xRanges: SPREAD,
      baseY: [208, 222],
      height: [6, 18],
    },
  ],
  polar: [
    {
      sprites: SNOWY_MOUNTAIN,
      xRanges: SIDES,
      baseY: [150, 154],
      height: [48, 72],
    },
    { terrain: 'hills', color: 'near', baseY: 148, height: 12, spacing: 90 },
    { terrain: 'hills', color: 'water', baseY: 150, height: 0, spacing: 400 },
    {
      sprites: [
        ['iceberg', 'middle'],
        ['icebergHighlight', 'highlight'],
      ],
      xRanges: CENTER,
      baseY: [174, 182],
      height: [56, 80],
    },
    {
      sprites: [['patch', 'near']],
      xRanges: SPREAD,
      baseY: [186, 198],
      height: [3, 6],
    },
    {
      terrain: 'hills',
      color: 'foreground',
      baseY: 214,
      height: 12,
      spacing: 80,
    },
    {
      terrain: 'hills',
      color: 'highlight',
      baseY: 220,
      height: 14,
      spacing: 120,
    },
  ],
};
