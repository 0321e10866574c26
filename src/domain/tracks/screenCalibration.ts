/** Derives the screen's physical scale from the on-screen height of a bank card. */

/** The short side of an ISO/IEC 7810 ID-1 card. */
const CARD_HEIGHT_MM = 53.98;

/** Both platforms lay out at about 160 points per inch. */
const NOMINAL_POINTS_PER_MM = 6.3;
const MIN_POINTS_PER_MM = 3;
const MAX_POINTS_PER_MM = 10;

export function calculateCardHeightPoints(
  screenPointsPerMm: number | null,
): number {
  return Math.round(
    (screenPointsPerMm ?? NOMINAL_POINTS_PER_MM) * CARD_HEIGHT_MM,
  );
}

export function calculateScreenPointsPerMm(cardHeightPoints: number): number {
  const pointsPerMm = cardHeightPoints / CARD_HEIGHT_MM;
  return Math.min(MAX_POINTS_PER_MM, Math.max(MIN_POINTS_PER_MM, pointsPerMm));
}
