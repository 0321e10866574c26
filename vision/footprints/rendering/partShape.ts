/** A part of a foot or tread as a signed distance field, which can be stamped at any pose. */
import type {
  Box,
  DrawingPoint,
  FootprintPartKind,
} from '../../../src/types/drawing';
import { composeTransforms, transformPoint, type Transform } from './transform';

export interface PartShape {
  kind: FootprintPartKind;
  polygon: DrawingPoint[];
  center: DrawingPoint;
  /** The area that `distances` covers. */
  gridBox: Box;
  /** Distance to the outline in foot lengths, negative inside. */
  distances: Float32Array;
  /** Radius of the largest inscribed circle. */
  innerRadius: number;
}

export interface PosedPart {
  shape: PartShape;
  transform: Transform;
  /** Relative to a toe that carries full weight. */
  depth: number;
}

const GRID_SIZE = 48;
const GRID_MARGIN = 0.14;

function calculateBounds(points: readonly DrawingPoint[], margin = 0): Box {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return {
    x,
    y,
    width: Math.max(...xValues) + margin - x,
    height: Math.max(...yValues) + margin - y,
  };
}

export function calculateBoxCenter({ x, y, width, height }: Box): DrawingPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

function calculateSignedDistance(
  polygon: readonly DrawingPoint[],
  x: number,
  y: number,
): number {
  let minSquaredDistance = Infinity;
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const offsetX = x - start.x;
    const offsetY = y - start.y;
    const projection =
      (offsetX * edgeX + offsetY * edgeY) /
      (edgeX * edgeX + edgeY * edgeY || 1);
    const progress = Math.min(1, Math.max(0, projection));
    const gapX = offsetX - edgeX * progress;
    const gapY = offsetY - edgeY * progress;
    minSquaredDistance = Math.min(
      minSquaredDistance,
      gapX * gapX + gapY * gapY,
    );
    if (start.y > y !== end.y > y && offsetX < (edgeX * offsetY) / edgeY) {
      isInside = !isInside;
    }
    start = end;
  }
  return Math.sqrt(minSquaredDistance) * (isInside ? -1 : 1);
}

export function createPartShape(
  kind: FootprintPartKind,
  polygon: DrawingPoint[],
): PartShape {
  const gridBox = calculateBounds(polygon, GRID_MARGIN);
  const distances = new Float32Array(GRID_SIZE ** 2).map((_value, index) =>
    calculateSignedDistance(
      polygon,
      gridBox.x + (gridBox.width * (index % GRID_SIZE)) / (GRID_SIZE - 1),
      gridBox.y +
        (gridBox.height * Math.floor(index / GRID_SIZE)) / (GRID_SIZE - 1),
    ),
  );
  const innerRadius = Math.max(0.005, -Math.min(...distances));
  return {
    kind,
    polygon,
    center: calculateBoxCenter(gridBox),
    gridBox,
    distances,
    innerRadius,
  };
}

/** Returns Infinity outside `gridBox`. */
export function sampleDistance(
  { gridBox, distances }: PartShape,
  x: number,
  y: number,
): number {
  const gridX = ((x - gridBox.x) / gridBox.width) * (GRID_SIZE - 1);
  const gridY = ((y - gridBox.y) / gridBox.height) * (GRID_SIZE - 1);
  if (
    gridX < 0 ||
    gridY < 0 ||
    gridX >= GRID_SIZE - 1 ||
    gridY >= GRID_SIZE - 1
  ) {
    return Infinity;
  }
  const column = Math.floor(gridX);
  const row = Math.floor(gridY);
  const upperIndex = row * GRID_SIZE + column;
  const lowerIndex = upperIndex + GRID_SIZE;
  const upper =
    distances[upperIndex] +
    (distances[upperIndex + 1] - distances[upperIndex]) * (gridX - column);
  const lower =
    distances[lowerIndex] +
    (distances[lowerIndex + 1] - distances[lowerIndex]) * (gridX - column);
  return upper + (lower - upper) * (gridY - row);
}

export function transformParts(
  parts: readonly PosedPart[],
  transform: Transform,
): PosedPart[] {
  return parts.map(part => ({
    ...part,
    transform: composeTransforms(transform, part.transform),
  }));
}

export function calculatePartBounds(
  parts: readonly PosedPart[],
  margin = 0,
): Box {
  return calculateBounds(
    parts.flatMap(({ shape, transform }) =>
      shape.polygon.map(point => transformPoint(transform, point)),
    ),
    margin,
  );
}
