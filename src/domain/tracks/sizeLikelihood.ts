/** Compares a measured length or width with a recorded size, on a logarithmic scale. */
import type { FootprintDimension, FootprintQuery } from '../../types/footprint';
import type { Substrate } from '../../types/observation';
import { calculateTypicalSizeMm } from './footSize';

/** Relative measurement error by substrate: soft substrates distort a footprint. */
const SUBSTRATE_TOLERANCES: Record<Substrate, number> = {
  firm: 0.08,
  mud: 0.13,
  sand: 0.15,
  snow: 0.22,
};
const DEFAULT_TOLERANCE = 0.1;

/** Individuals vary by at least this much, also where a source gives one value. */
const MIN_HALF_RANGE = 0.14;

/** Half of a recorded range spans this many standard deviations. */
const DEVIATIONS_PER_HALF_RANGE = 1.6;

/** Student's t distribution has heavy tails, so no size excludes a species. */
const DEGREES_OF_FREEDOM = 5;

export interface SizeComparison {
  likelihood: number;
  isWithinTolerance: boolean;
}

/** The relative error of `measuredMm`, from the substrate and the ruler's uncertainty. */
export function calculateTolerance(
  measuredMm: number,
  { substrate, uncertaintyMm = 0 }: FootprintQuery,
): number {
  return Math.hypot(
    substrate ? SUBSTRATE_TOLERANCES[substrate] : DEFAULT_TOLERANCE,
    uncertaintyMm / measuredMm,
  );
}

/** The likelihood is a density, so a wide range scores below a narrow one that fits. */
export function compareSize(
  dimension: FootprintDimension,
  measuredMm: number,
  tolerance: number,
): SizeComparison {
  const halfRange = Math.max(
    MIN_HALF_RANGE,
    Math.log(dimension.maxMm / dimension.minMm) / 2,
  );
  const offset = Math.log(measuredMm / calculateTypicalSizeMm(dimension));
  const deviation = Math.hypot(
    halfRange / DEVIATIONS_PER_HALF_RANGE,
    tolerance,
  );
  const density =
    (1 + (offset / deviation) ** 2 / DEGREES_OF_FREEDOM) **
    (-(DEGREES_OF_FREEDOM + 1) / 2);
  return {
    likelihood: (density * tolerance) / deviation,
    isWithinTolerance: Math.abs(offset) <= halfRange + tolerance,
  };
}
