/** Plane geometry of the marks on a photo. */
import type { DrawingPoint } from '../../types/drawing';

export function calculateDistance(
  start: DrawingPoint,
  end: DrawingPoint,
): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns -1 when no point lies within `maxDistance` of `target`. */
export function findNearestIndex(
  points: readonly DrawingPoint[],
  target: DrawingPoint,
  maxDistance: number,
): number {
  'worklet';
  const distances = points.map(point => calculateDistance(point, target));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : -1;
}

/** Orders points by their angle around the centroid. */
export function sortClockwise<Point extends DrawingPoint>(
  points: readonly Point[],
): Point[] {
  const centerX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const centerY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const calculateAngle = ({ x, y }: Point): number =>
    Math.atan2(y - centerY, x - centerX);
  return [...points].sort(
    (left, right) => calculateAngle(left) - calculateAngle(right),
  );
}

/** 1 for a clockwise right angle, 0 for collinear points, and negative for a counterclockwise turn. */
export function calculateTurnSine(
  previous: DrawingPoint,
  vertex: DrawingPoint,
  next: DrawingPoint,
): number {
  const crossProduct =
    (vertex.x - previous.x) * (next.y - vertex.y) -
    (vertex.y - previous.y) * (next.x - vertex.x);
  return (
    crossProduct /
    (calculateDistance(previous, vertex) * calculateDistance(vertex, next))
  );
}
