/** Varies one foot as a real step does: splayed toes, uneven weight and parts that do not register. */
import type {
  DrawingPoint,
  FootprintPartKind,
} from '../../../src/types/drawing';
import { transformParts, type PartShape, type PosedPart } from './partShape';
import type { Random } from '../../statistics/random';
import {
  composeTransforms,
  createTransform,
  type Transform,
} from './transform';

interface Registration {
  /** Probability that the parts of this kind leave a mark in one footprint. */
  probability: number;
  minDepth: number;
  maxDepth: number;
}

const REGISTRATION_BY_KIND: Record<FootprintPartKind, Registration> = {
  fur: { probability: 0.45, minDepth: 0.1, maxDepth: 0.65 },
  web: { probability: 0.6, minDepth: 0.1, maxDepth: 0.5 },
  sole: { probability: 1, minDepth: 0.5, maxDepth: 1 },
  heel: { probability: 0.6, minDepth: 0.25, maxDepth: 0.8 },
  pad: { probability: 1, minDepth: 0.3, maxDepth: 1.1 },
  toe: { probability: 1, minDepth: 0.9, maxDepth: 1.1 },
  hoof: { probability: 1, minDepth: 1, maxDepth: 1.4 },
  claw: { probability: 0.78, minDepth: 0.5, maxDepth: 1.3 },
  dewclaw: { probability: 0.35, minDepth: 0.4, maxDepth: 1 },
  hallux: { probability: 0.75, minDepth: 0.4, maxDepth: 1 },
  crease: { probability: 0.5, minDepth: 0.5, maxDepth: 0.9 },
};

const DIGIT_KINDS: readonly FootprintPartKind[] = [
  'toe',
  'hoof',
  'dewclaw',
  'hallux',
];
const MISSING_DIGIT_PROBABILITY = 0.03;

function findNearestShape(
  shapes: readonly PartShape[],
  point: DrawingPoint,
): PartShape | undefined {
  const distances = shapes.map(({ polygon }) =>
    Math.min(
      ...polygon.map(
        ({ x, y }) => Math.abs(x - point.x) + Math.abs(y - point.y),
      ),
    ),
  );
  return shapes[distances.indexOf(Math.min(...distances))];
}

function samplePartTransform(
  random: Random,
  { center }: PartShape,
  splay: number,
  scale: number,
): Transform {
  return composeTransforms(
    createTransform({
      x: center.x * (1 + splay) + random.sampleOffset(0.03),
      y: center.y + random.sampleOffset(0.04),
      angle: center.x * splay * 4 + random.sampleOffset(0.14),
      scaleX: scale * (1 + random.sampleOffset(0.12)),
      scaleY: scale * (1 + random.sampleOffset(0.12)),
    }),
    createTransform({ x: -center.x, y: -center.y }),
  );
}

/** In soft substrate a claw cuts a slot that joins its toe. */
function createClawTransform(
  { center }: PartShape,
  toe: PartShape,
  scale: number,
): Transform {
  const attraction = (scale - 1) * 0.2;
  return createTransform({
    x: center.x * (1 - scale) + (toe.center.x - center.x) * attraction,
    y: center.y * (1 - scale) + (toe.center.y - center.y) * attraction,
    scaleX: scale,
    scaleY: scale,
  });
}

export function poseFoot(
  random: Random,
  shapes: readonly PartShape[],
): PosedPart[] {
  const splay = random.sampleOffset(0.2) - 0.02;
  const digitScale = 1 + random.sampleOffset(0.12);
  const clawScale = random.sampleUniform(0.9, 1.7);
  const pitch = random.sampleUniform(-0.9, 0.25);
  const roll = random.sampleOffset(0.9);
  const digits = shapes.filter(shape => DIGIT_KINDS.includes(shape.kind));
  const depthByKind = Object.fromEntries(
    Object.entries(REGISTRATION_BY_KIND).map(
      ([kind, { probability, minDepth, maxDepth }]) => [
        kind,
        random.sampleBoolean(probability)
          ? random.sampleUniform(minDepth, maxDepth)
          : 0,
      ],
    ),
  );
  const transforms = shapes.map(shape =>
    digits.includes(shape)
      ? samplePartTransform(random, shape, splay, digitScale)
      : samplePartTransform(random, shape, 0, 1),
  );
  const parts = shapes.map(shape => {
    // A claw moves with its toe.
    const anchor =
      (shape.kind === 'claw' && findNearestShape(digits, shape.center)) ||
      shape;
    const depthFactor = Math.max(
      0.15,
      1 + pitch * shape.center.y + roll * shape.center.x,
    );
    const isMissing =
      shape.kind === 'claw'
        ? random.sampleBoolean(0.05 + 0.6 * Math.abs(shape.center.x))
        : digits.length > 3 &&
          digits.includes(shape) &&
          random.sampleBoolean(MISSING_DIGIT_PROBABILITY);
    const transform = transforms[shapes.indexOf(anchor)];
    return {
      shape,
      transform:
        anchor === shape
          ? transform
          : composeTransforms(
              transform,
              createClawTransform(shape, anchor, clawScale),
            ),
      depth: isMissing
        ? 0
        : depthByKind[shape.kind] *
          depthFactor *
          (1 + random.sampleOffset(0.3)),
    };
  });
  return transformParts(
    parts.filter(part => part.depth > 0),
    createTransform({ scaleX: 1 + random.sampleOffset(0.16) }),
  );
}
