/** Typical sizes derived from a footprint record's ranges. */
import type {
  FootprintDimension,
  FootprintRecord,
  FootRecord,
} from '../../types/footprint';
import type { Foot } from '../../types/observation';

export interface FootSize {
  lengthMm: number;
  widthMm: number;
}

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

export function calculateTypicalDimensions({
  length,
  width,
}: FootRecord): FootSize {
  return {
    lengthMm: calculateTypicalSizeMm(length),
    widthMm: calculateTypicalSizeMm(width),
  };
}

export function findFoot(
  { feet }: FootprintRecord,
  foot: Foot,
): FootRecord | undefined {
  return feet.find(footRecord => footRecord.foot === foot);
}
