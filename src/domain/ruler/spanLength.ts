/** Converts the distance between two marks to millimeters. */
import type { DrawingPoint } from '../../types/drawing';
import type { RulerReference } from '../../types/ruler';
import { projectOntoCardPlane } from './cardHomography';
import { calculateDistance } from './geometry';

/**
 * The points are the span's two ends, then the reference's two ends or ordered corners.
 * Returns Infinity for a span that crosses the horizon.
 */
export function calculateSpanLengthMm(
  [start, end, ...referencePoints]: readonly DrawingPoint[],
  reference: RulerReference,
): number {
  if (reference.kind !== 'cardCorners') {
    const referenceLengthPx = calculateDistance(
      referencePoints[0],
      referencePoints[1],
    );
    return (
      (calculateDistance(start, end) * reference.lengthMm) / referenceLengthPx
    );
  }
  const planeStart = projectOntoCardPlane(start, referencePoints);
  const planeEnd = projectOntoCardPlane(end, referencePoints);
  return planeStart && planeEnd
    ? calculateDistance(planeStart, planeEnd)
    : Infinity;
}
