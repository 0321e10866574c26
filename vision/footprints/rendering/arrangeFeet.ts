/** Arranges posed feet as they appear in photos: alone, overlapping, paired or in a bounding group. */
import type { FootprintLabel } from '../modelMetadata';
import type { FootShapes } from './footShapes';
import { transformParts, type PartShape, type PosedPart } from './partShape';
import { poseFoot } from './poseFoot';
import type { Random } from '../../statistics/random';
import { createTransform } from './transform';

type GroupPattern = FootprintLabel['groupPattern'];

export interface Arrangement {
  /** The footprint or group that a photographer would frame. */
  subject: PosedPart[];
  neighbors: PosedPart[];
}

const GROUP_PROBABILITY: Record<GroupPattern, number> = {
  none: 0,
  paired: 0.55,
  staggered: 0.72,
};

function positionFoot(
  random: Random,
  shapes: readonly PartShape[],
  { x, y, scale = 1 }: { x: number; y: number; scale?: number },
): PosedPart[] {
  const side = x < 0 ? -1 : 1;
  const angle = side * 0.1 + random.sampleOffset(0.3);
  return transformParts(
    poseFoot(random, shapes),
    createTransform({ x, y, angle, scaleX: side * scale, scaleY: scale }),
  );
}

/** In a bound, the hind pair lands ahead of the front feet. */
function arrangeBound(
  random: Random,
  { front, hind }: FootShapes,
  pattern: GroupPattern,
): PosedPart[] {
  const isStaggered = pattern === 'staggered';
  const hindX = isStaggered
    ? random.sampleUniform(0.3, 0.75)
    : random.sampleUniform(0.5, 1);
  const frontX =
    hindX *
    (isStaggered
      ? random.sampleUniform(0.02, 0.4)
      : random.sampleUniform(0.35, 0.65));
  const frontY = random.sampleUniform(0.7, isStaggered ? 1.9 : 1.6);
  const stagger = isStaggered
    ? random.sampleUniform(0.3, 1.4)
    : random.sampleOffset(0.3);
  const scale = random.sampleUniform(0.55, 0.85);
  return [
    ...positionFoot(random, hind, { x: -hindX, y: random.sampleOffset(0.3) }),
    ...positionFoot(random, hind, { x: hindX, y: 0 }),
    ...positionFoot(random, front, { x: -frontX, y: frontY, scale }),
    ...positionFoot(random, front, { x: frontX, y: frontY + stagger, scale }),
  ];
}

export function arrangeFeet(
  random: Random,
  shapes: FootShapes,
  pattern: GroupPattern,
): Arrangement {
  if (random.sampleBoolean(GROUP_PROBABILITY[pattern])) {
    return { subject: arrangeBound(random, shapes, pattern), neighbors: [] };
  }
  const [foot, otherFoot] = random.sampleBoolean(0.55)
    ? [shapes.front, shapes.hind]
    : [shapes.hind, shapes.front];
  const subject = poseFoot(random, foot);
  if (random.sampleBoolean(0.65)) {
    return { subject, neighbors: [] };
  }
  if (random.sampleBoolean(0.4)) {
    const position = {
      x: random.sampleOffset(0.3),
      y: random.sampleOffset(0.8),
    };
    const depthScale = random.sampleUniform(0.4, 0.9);
    const overlapped = positionFoot(random, otherFoot, position).map(part => ({
      ...part,
      depth: part.depth * depthScale,
    }));
    return { subject: [...subject, ...overlapped], neighbors: [] };
  }
  const direction = random.sampleUniform(0, 2 * Math.PI);
  const distance = random.sampleUniform(0.95, 1.5);
  const neighbors = positionFoot(random, otherFoot, {
    x: distance * Math.cos(direction),
    y: distance * Math.sin(direction),
  });
  return random.sampleBoolean(0.15)
    ? { subject: [...subject, ...neighbors], neighbors: [] }
    : { subject, neighbors };
}
