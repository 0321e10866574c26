/** Plane geometry of the marks on a photo. */
import { sort, sum } from 'd3-array';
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
  const centerX = sum(points, point => point.x) / points.length;
  const centerY = sum(points, point => point.y) / points.length;
  return sort(points, ({ x, y }) => Math.atan2(y - centerY, x - centerX));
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
