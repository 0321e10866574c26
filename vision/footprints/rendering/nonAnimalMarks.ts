/** Marks that no wild animal made: boot soles, tire treads and random dents. */
import { convertOutlineToPolygon } from '../../../src/domain/drawing/outline';
import {
  createPartShape,
  sampleDistance,
  type PartShape,
  type PosedPart,
} from './partShape';
import type { Random } from '../../statistics/random';
import { createTransform } from './transform';

function createShape(outline: string): PartShape {
  return createPartShape('sole', convertOutlineToPolygon(outline));
}

const FLAT_SOLE = [
  createShape(
    '-0.02,-0.5 0.13,-0.41 0.19,-0.18 0.14,0.1 0.14,0.38 0,0.5 -0.14,0.38 -0.11,0.1 -0.18,-0.18 -0.15,-0.41',
  ),
];
const HEELED_SOLE = [
  createShape(
    '-0.02,-0.5 0.13,-0.41 0.19,-0.18 0.14,0.1! -0.12,0.1! -0.18,-0.18 -0.15,-0.41',
  ),
  createShape('-0.14,0.21! 0.14,0.21! 0.14,0.4 0,0.5 -0.14,0.4'),
];
const BLOCK = createShape('-0.1,-0.1! 0.1,-0.1! 0.1,0.1! -0.1,0.1!');
const DISC = createShape(
  '0,-0.1 0.087,-0.05 0.087,0.05 0,0.1 -0.087,0.05 -0.087,-0.05',
);
const CHEVRON = createShape(
  '-0.1,-0.02! 0,-0.14! 0.1,-0.02! 0.1,0.14! 0,0.02! -0.1,0.14!',
);
const LUG_SHAPE_SIDE = 0.2;

/** Mirror-symmetric rows of lugs that cover `width` by `length` around the origin. */
function createLugs(
  random: Random,
  width: number,
  length: number,
  pitch: number,
): PosedPart[] {
  const shape = random.sampleItem([BLOCK, BLOCK, DISC, CHEVRON]);
  const columnCount = 1 + random.sampleIndex(3);
  const columnWidth = width / 2 / columnCount;
  const lugs: PosedPart[] = [];
  for (let column = 0; column < columnCount; column++) {
    const angle = random.sampleOffset(0.9);
    const scaleX =
      (columnWidth * random.sampleUniform(0.55, 1.1)) / LUG_SHAPE_SIDE;
    const scaleY = (pitch * random.sampleUniform(0.35, 0.75)) / LUG_SHAPE_SIDE;
    for (const side of [-1, 1]) {
      const x = side * (column + 0.5) * columnWidth;
      for (
        let y = (random.sampleIndex(2) * pitch - length) / 2;
        y < length / 2;
        y += pitch
      ) {
        lugs.push({
          shape,
          depth: 1,
          transform: createTransform({
            x,
            y,
            angle: side * angle,
            scaleX,
            scaleY,
          }),
        });
      }
    }
  }
  return lugs;
}

export function createBootMarks(random: Random): PosedPart[] {
  const soles = random.sampleItem([FLAT_SOLE, HEELED_SOLE]);
  const depth = random.sampleUniform(0.15, 0.9);
  const lugs = createLugs(
    random,
    0.36,
    1,
    random.sampleUniform(0.05, 0.11),
  ).filter(({ transform: { origin } }) =>
    soles.some(sole => sampleDistance(sole, origin.x, origin.y) < 0),
  );
  return [
    ...soles.map(shape => ({ shape, depth, transform: createTransform({}) })),
    ...lugs,
  ];
}

export function createTireMarks(random: Random): PosedPart[] {
  const width = random.sampleUniform(0.4, 1.3);
  const length = 2.2;
  const transform = createTransform({
    scaleX: width / LUG_SHAPE_SIDE,
    scaleY: length / LUG_SHAPE_SIDE,
  });
  return [
    { shape: BLOCK, depth: random.sampleUniform(0.1, 0.6), transform },
    ...createLugs(random, width, length, random.sampleUniform(0.09, 0.3)),
  ];
}

export function createDentMarks(random: Random): PosedPart[] {
  const scale = random.sampleLogUniform(0.3, 1.2);
  return Array.from({ length: 7 + random.sampleIndex(14) }, () => ({
    shape: DISC,
    depth: random.sampleUniform(0.2, 1),
    transform: createTransform({
      x: random.sampleUniform(-0.9, 0.9),
      y: random.sampleUniform(-0.9, 0.9),
      angle: random.sampleUniform(0, Math.PI),
      scaleX: scale * random.sampleLogUniform(0.5, 1.5),
      scaleY: scale * random.sampleLogUniform(0.5, 2.5),
    }),
  }));
}
