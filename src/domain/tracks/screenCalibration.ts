/** Derives the screen's physical scale from the on-screen height of a bank card. */
import { CARD_SIZE_MM } from '../ruler/references';

/** Both platforms lay out at about 160 points per inch. */
const NOMINAL_POINTS_PER_MM = 6.3;
const MIN_POINTS_PER_MM = 3;
const MAX_POINTS_PER_MM = 10;

export function calculateCardHeightPoints(
  screenPointsPerMm: number | null,
): number {
  return Math.round(
    (screenPointsPerMm ?? NOMINAL_POINTS_PER_MM) * CARD_SIZE_MM.height,
  );
}

export function calculateScreenPointsPerMm(cardHeightPoints: number): number {
  const pointsPerMm = cardHeightPoints / CARD_SIZE_MM.height;
  return Math.min(MAX_POINTS_PER_MM, Math.max(MIN_POINTS_PER_MM, pointsPerMm));
}
