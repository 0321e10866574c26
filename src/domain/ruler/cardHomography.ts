/** Removes perspective with the homography that maps a card's four corners to its true rectangle. */
import type { DrawingPoint } from '../../types/drawing';
import {
  calculateDistance,
  calculateTurnSine,
  sortClockwise,
} from './geometry';
import { CARD_SIZE_MM } from './references';

/** Accepts interior angles from 37° to 143°. */
const MIN_TURN_SINE = 0.6;
const MAX_SIDE_RATIO = 3;

function calculateSideLengths(corners: readonly DrawingPoint[]): number[] {
  return corners.map((corner, index) =>
    calculateDistance(corner, corners[(index + 1) % 4]),
  );
}

/** Orders four corners clockwise, so that the first two span a long side. */
export function orderCardCorners<Point extends DrawingPoint>(
  corners: readonly Point[],
): Point[] {
  const sortedCorners = sortClockwise(corners);
  const [top, right, bottom, left] = calculateSideLengths(sortedCorners);
  return top + bottom >= left + right
    ? sortedCorners
    : [...sortedCorners.slice(1), sortedCorners[0]];
}

/** False for coincident or collinear corners, and for a concave, skewed or narrow outline. */
export function isCardOutline(
  orderedCorners: readonly DrawingPoint[],
): boolean {
  const sideLengths = calculateSideLengths(orderedCorners);
  const turnSines = orderedCorners.map((corner, index) =>
    calculateTurnSine(
      corner,
      orderedCorners[(index + 1) % 4],
      orderedCorners[(index + 2) % 4],
    ),
  );
  return (
    Math.max(...sideLengths) < MAX_SIDE_RATIO * Math.min(...sideLengths) &&
    turnSines.every(sine => sine >= MIN_TURN_SINE)
  );
}

/** Solves `point = origin + x * (xEnd - origin) + y * (yEnd - origin)` for x and y. */
function convertToAffineFrame(
  point: DrawingPoint,
  [origin, xEnd, , yEnd]: readonly DrawingPoint[],
): DrawingPoint {
  const [offset, xAxis, yAxis] = [point, xEnd, yEnd].map(({ x, y }) => ({
    x: x - origin.x,
    y: y - origin.y,
  }));
  const determinant = xAxis.x * yAxis.y - xAxis.y * yAxis.x;
  return {
    x: (offset.x * yAxis.y - offset.y * yAxis.x) / determinant,
    y: (xAxis.x * offset.y - xAxis.y * offset.x) / determinant,
  };
}

/**
 * Returns millimeters in the card's plane, or null for a point beyond that plane's horizon.
 * The affine frame puts three corners at (0, 0), (1, 0) and (0, 1); the projective
 * weights keep those fixed and move the fourth to (1, 1).
 */
export function projectOntoCardPlane(
  point: DrawingPoint,
  orderedCorners: readonly DrawingPoint[],
): DrawingPoint | null {
  const farCorner = convertToAffineFrame(orderedCorners[2], orderedCorners);
  const { x, y } = convertToAffineFrame(point, orderedCorners);
  const xWeight = x / farCorner.x;
  const yWeight = y / farCorner.y;
  const originWeight = (1 - x - y) / (farCorner.x + farCorner.y - 1);
  const totalWeight = xWeight + yWeight + originWeight;
  if (totalWeight <= 0) {
    return null;
  }
  return {
    x: (CARD_SIZE_MM.width * xWeight) / totalWeight,
    y: (CARD_SIZE_MM.height * yWeight) / totalWeight,
  };
}
