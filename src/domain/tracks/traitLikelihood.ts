/** How likely a user is to report a trait for a given foot. No likelihood is zero. */
import type { ClawFrequency, FootprintShape } from '../../types/footprint';
import type { Gait } from '../../types/observation';

/** A trait with at least this likelihood is reported as a match. */
export const MIN_MATCH_LIKELIHOOD = 0.7;

const SHAPE_LIKELIHOODS = { similar: 0.15, different: 0.05 };
const TOE_LIKELIHOODS = { oneMissed: 0.35, oneExtra: 0.15, different: 0.08 };
const GAIT_LIKELIHOODS = { similar: 0.6, different: 0.25 };

const CLAW_LIKELIHOODS: Record<
  ClawFrequency,
  { visible: number; absent: number }
> = {
  usually: { visible: 1, absent: 0.3 },
  sometimes: { visible: 0.8, absent: 0.8 },
  rarely: { visible: 0.3, absent: 1 },
  never: { visible: 0.1, absent: 1 },
};

/** The shapes that a user may report for a footprint of each shape. */
const SIMILAR_SHAPES: Record<FootprintShape, readonly FootprintShape[]> = {
  ovalPaw: ['roundPaw', 'fanPaw'],
  roundPaw: ['ovalPaw', 'fanPaw'],
  fanPaw: ['ovalPaw', 'roundPaw', 'broadSole', 'hand', 'webbed'],
  broadSole: ['fanPaw', 'hand'],
  hand: ['lobedPalm', 'fanPaw', 'broadSole', 'splayed'],
  lobedPalm: ['hand', 'fanPaw', 'splayed'],
  elongated: ['ovalPaw', 'birdToes'],
  pointedHoof: ['bluntHoof'],
  bluntHoof: ['pointedHoof', 'singleHoof'],
  singleHoof: ['bluntHoof', 'columnar'],
  columnar: ['singleHoof', 'broadSole'],
  birdToes: ['webbed', 'splayed'],
  webbed: ['birdToes', 'splayed', 'hand'],
  splayed: ['hand', 'webbed', 'birdToes'],
};

/** The other gaits that an animal with each usual gait often uses. */
const SIMILAR_GAITS: Record<Gait, readonly Gait[]> = {
  walk: ['trot'],
  trot: ['walk', 'lope'],
  lope: ['bound', 'walk', 'trot'],
  bound: ['lope', 'hop'],
  hop: ['bound', 'walk'],
  sprawl: ['walk'],
};

export function getShapeLikelihood(
  expected: FootprintShape,
  observed: FootprintShape,
): number {
  if (observed === expected) {
    return 1;
  }
  return SIMILAR_SHAPES[expected].includes(observed)
    ? SHAPE_LIKELIHOODS.similar
    : SHAPE_LIKELIHOODS.different;
}

export function getToeCountLikelihood(
  expected: number,
  observed: number,
): number {
  switch (observed - expected) {
    case 0:
      return 1;
    case -1:
      return TOE_LIKELIHOODS.oneMissed;
    case 1:
      return TOE_LIKELIHOODS.oneExtra;
    default:
      return TOE_LIKELIHOODS.different;
  }
}

export function getClawLikelihood(
  frequency: ClawFrequency,
  hasClaws: boolean,
): number {
  const { visible, absent } = CLAW_LIKELIHOODS[frequency];
  return hasClaws ? visible : absent;
}

export function getGaitLikelihood(expected: Gait, observed: Gait): number {
  if (observed === expected) {
    return 1;
  }
  return SIMILAR_GAITS[expected].includes(observed)
    ? GAIT_LIKELIHOODS.similar
    : GAIT_LIKELIHOODS.different;
}
