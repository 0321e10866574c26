/** Compares a measured length and width with recorded sizes, on a logarithmic scale. */
import type { FootprintDimension, FootprintQuery } from '../../types/footprint';
import type { Substrate } from '../../types/observation';
import { calculateTypicalSizeMm } from './footSize';

/** Relative measurement error by substrate: soft substrates distort a footprint. */
const SUBSTRATE_TOLERANCES: Record<Substrate, number> = {
  firm: 0.1,
  mud: 0.15,
  sand: 0.17,
  snow: 0.24,
};
const DEFAULT_TOLERANCE = 0.12;

/** Individuals vary by at least this much, also where a source gives one value. */
const MIN_HALF_RANGE = 0.14;

/** Half of a recorded range spans this many standard deviations. */
const DEVIATIONS_PER_HALF_RANGE = 1.3;

/** A footprint that is longer than typical is usually wider too. */
const LENGTH_WIDTH_CORRELATION = 0.6;

/** Student's t distribution has heavy tails, so no size excludes a species. */
const DEGREES_OF_FREEDOM = 5;

export interface SizeResidual {
  /** The distance from the typical size, in units of `standardDeviation`. */
  standardScore: number;
  standardDeviation: number;
  isWithinTolerance: boolean;
}

export function calculateSizeResidual(
  dimension: FootprintDimension,
  measuredMm: number,
  { substrate, uncertaintyMm = 0 }: FootprintQuery,
): SizeResidual {
  const tolerance = Math.hypot(
    substrate ? SUBSTRATE_TOLERANCES[substrate] : DEFAULT_TOLERANCE,
    uncertaintyMm / measuredMm,
  );
  const halfRange = Math.max(
    MIN_HALF_RANGE,
    Math.log(dimension.maxMm / dimension.minMm) / 2,
  );
  const offset = Math.log(measuredMm / calculateTypicalSizeMm(dimension));
  const standardDeviation = Math.hypot(
    halfRange / DEVIATIONS_PER_HALF_RANGE,
    tolerance,
  );
  return {
    standardScore: offset / standardDeviation,
    standardDeviation,
    isWithinTolerance: Math.abs(offset) <= halfRange + tolerance,
  };
}

/** The squared Mahalanobis distance of one residual, or of two correlated ones. */
function calculateSquaredDistance(residuals: readonly SizeResidual[]): number {
  const firstScore = residuals[0].standardScore;
  if (residuals.length === 1) {
    return firstScore ** 2;
  }
  const unexplainedScore =
    residuals[1].standardScore - LENGTH_WIDTH_CORRELATION * firstScore;
  return (
    firstScore ** 2 +
    unexplainedScore ** 2 / (1 - LENGTH_WIDTH_CORRELATION ** 2)
  );
}

/** A Student's t density, so a wide range scores below a narrow one that also fits. */
export function calculateSizeLikelihood(
  residuals: readonly SizeResidual[],
): number {
  if (residuals.length === 0) {
    return 1;
  }
  const base = 1 + calculateSquaredDistance(residuals) / DEGREES_OF_FREEDOM;
  const exponent = -(DEGREES_OF_FREEDOM + residuals.length) / 2;
  return residuals.reduce(
    (density, residual) => density / residual.standardDeviation,
    base ** exponent,
  );
}
