/** Typical sizes derived from a footprint record's ranges. */
import type {
  FootprintDimension,
  FootprintRecord,
  FootRecord,
} from '../../types/footprint';

/** The geometric mean of the bounds. */
export function calculateTypicalSizeMm({
  minMm,
  maxMm,
}: FootprintDimension): number {
  return Math.sqrt(minMm * maxMm);
}

function calculateAreaMm2({ length, width }: FootRecord): number {
  return calculateTypicalSizeMm(length) * calculateTypicalSizeMm(width);
}

export function findLargerFoot({ feet }: FootprintRecord): FootRecord {
  return feet.reduce((larger, foot) =>
    calculateAreaMm2(foot) > calculateAreaMm2(larger) ? foot : larger,
  );
}
