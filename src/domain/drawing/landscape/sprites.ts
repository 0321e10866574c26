/** Repeated landscape features, such as trees and clouds, and their random placement. */
import { convertPointsToSvgPath, parseOutline } from '../outline';
import type { RandomSampler } from './seededRandom';

type Range = [min: number, max: number];

export interface ScatterOptions {
  /** One sprite is placed in each range. */
  xRanges: Range[];
  baseY: Range;
  height: Range;
}

const SPRITE_HEIGHT = 100;

/** Each sprite is SPRITE_HEIGHT units tall, with its base centered on the origin. */
const SPRITE_OUTLINES = {
  acacia: [
    '-5,0! -3,-32 -16,-55 -44,-76! -37,-77! -12,-60! -9,-80! -4,-80! -6,-56! 1,-44! 14,-62 26,-80! 31,-79! 20,-62! 48,-70! 48,-66! 15,-55! 5,-32 6,0!',
    '-76,-74! -62,-85 -42,-88 -26,-97 -4,-98 14,-100 36,-93 54,-90 66,-81! 36,-77 8,-79 -18,-75 -46,-74',
    '28,-65! 42,-73 62,-74 76,-70 84,-64! 56,-63',
  ],
  broadleaf: [
    '-5,0! -3,-45! 3,-45! 5,0!',
    '0,-31! -16,-28 -27,-35! -39,-43 -35,-59! -37,-73 -23,-82! -15,-97 2,-97! 17,-97 25,-83! 38,-75 36,-60! 41,-45 28,-35! 16,-28',
  ],
  conifer: [
    '-2,0! -2,-11! -24,-8! -12,-28! -19,-26! -9,-47! -15,-45! -6,-65! -10,-63! 0,-100! 9,-66! 5,-67! 14,-47! 9,-49! 20,-27! 12,-29! 24,-9! 2,-11! 2,0!',
  ],
  palm: [
    '-3,0! 0,-40 8,-78! 11,-78! 4,-40 3,0!',
    '9,-76! -6,-70 -16,-52! -14,-70 2,-80! -14,-80 -29,-70! -16,-86 4,-84! -4,-92 -16,-96! 0,-97 10,-86! 18,-98 34,-99! 22,-93 15,-84! 34,-87 48,-72! 32,-80 17,-80! 32,-70 34,-53! 25,-69',
  ],
  grass: [
    '-16,0! -26,-38 -52,-66! -22,-44 -9,-14! -12,-56 -24,-94! -5,-56 0,-18! 6,-62 20,-100! 12,-58 9,-14! 24,-46 52,-68! 27,-38 16,0!',
  ],
  cattail: [
    '-8,0! -12,-36 -28,-66! -9,-40 -2,-10! 3,-72! 1,-76 2,-90 5,-93! 6,-100! 7,-93! 9,-89 8,-75 5,-72! 2,-10! 13,-44 32,-70! 16,-40 8,0!',
  ],
  boulder: [
    '-90,0! -74,-52! -30,-100! 26,-90! 62,-44! 98,-50! 130,-20! 136,0!',
  ],
  sun: ['0,-100 43.3,-75 43.3,-25 0,0 -43.3,-25 -43.3,-75'],
  cloud: [
    '-260,0! -215,-30 -160,-34! -115,-72 -60,-66! 5,-100 75,-60! 130,-60 165,-30! 220,-26 270,0!',
  ],
  patch: ['-560,-46! -300,-88 20,-86 260,-100 580,-66! 340,-26 100,-20 -180,0'],
  ripple: ['-1400,-50! 0,-100! 1400,-50! 0,0!'],
  mesa: [
    '-170,0! -104,-46! -94,-96! -40,-100! 18,-96! 26,-54! 44,-50! 50,-84! 64,-86! 72,-44! 150,0!',
  ],
  headland: [
    '-16,0! 0,-26! 4,-62! 22,-72! 30,-86! 90,-98 200,-100 420,-96! 420,0!',
    '-66,0! -58,-20! -55,-46! -44,-50! -38,-22! -30,0!',
  ],
  headlandVegetation: [
    '22,-72! 30,-86! 90,-98 200,-100 420,-96! 420,-52! 300,-44 220,-66 150,-58 90,-78 50,-72',
  ],
  iceberg: [
    '-110,0! -92,-44! -60,-52! -34,-100! 6,-86! 30,-42! 66,-58! 92,-34! 112,0!',
  ],
  icebergHighlight: [
    '-110,0! -92,-44! -60,-52! -34,-100! -18,-56! -32,-30! -14,0!',
    '30,-42! 66,-58! 58,-24! 68,0! 40,0!',
  ],
  mountain: [
    '-135,0! -84,-44! -68,-48! -44,-76! -30,-70! 0,-100! 18,-82! 28,-79! 52,-52! 66,-56! 135,0!',
  ],
  mountainSnow: [
    '-58,-60! -44,-76! -30,-70! 0,-100! 18,-82! 28,-79! 44,-61! 28,-67! 22,-55! 9,-71! 1,-53! -9,-67! -24,-52! -33,-61! -43,-54! -47,-63!',
  ],
  mountainShadow: [
    '0,-100! 18,-82! 28,-79! 52,-52! 66,-56! 135,0! 34,0! 12,-34! 18,-50! 2,-72!',
  ],
};

export type SpriteName = keyof typeof SPRITE_OUTLINES;

interface SpritePlacement {
  x: number;
  y: number;
  /** Negative for a mirrored sprite. */
  scaleX: number;
  scaleY: number;
}

export function samplePlacements(
  sampleRange: RandomSampler,
  { xRanges, baseY, height }: ScatterOptions,
): SpritePlacement[] {
  return xRanges.map(xRange => {
    const scale = sampleRange(...height) / SPRITE_HEIGHT;
    const isMirrored = sampleRange(0, 1) < 0.5;
    return {
      x: sampleRange(...xRange),
      y: sampleRange(...baseY),
      scaleX: isMirrored ? -scale : scale,
      scaleY: scale,
    };
  });
}

export function buildSpritesPath(
  name: SpriteName,
  placements: SpritePlacement[],
): string {
  return SPRITE_OUTLINES[name]
    .map(parseOutline)
    .flatMap(points =>
      placements.map(({ x, y, scaleX, scaleY }) =>
        convertPointsToSvgPath(
          points.map(point => ({
            x: x + point.x * scaleX,
            y: y + point.y * scaleY,
            isCorner: point.isCorner,
          })),
        ),
      ),
    )
    .join('');
}
