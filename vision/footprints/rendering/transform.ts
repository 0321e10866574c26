/** Two-dimensional affine transforms. */
import type { DrawingPoint } from '../../../src/types/drawing';

/** Maps (x, y) to `origin + x * xAxis + y * yAxis`. */
export interface Transform {
  origin: DrawingPoint;
  xAxis: DrawingPoint;
  yAxis: DrawingPoint;
}

interface TransformOptions {
  x?: number;
  y?: number;
  /** Radians, clockwise on screen. */
  angle?: number;
  scaleX?: number;
  scaleY?: number;
}

/** Scales, then rotates, then translates. */
export function createTransform({
  x = 0,
  y = 0,
  angle = 0,
  scaleX = 1,
  scaleY = 1,
}: TransformOptions): Transform {
  return {
    origin: { x, y },
    xAxis: { x: Math.cos(angle) * scaleX, y: Math.sin(angle) * scaleX },
    yAxis: { x: -Math.sin(angle) * scaleY, y: Math.cos(angle) * scaleY },
  };
}

function transformVector(
  { xAxis, yAxis }: Omit<Transform, 'origin'>,
  { x, y }: DrawingPoint,
): DrawingPoint {
  return { x: x * xAxis.x + y * yAxis.x, y: x * xAxis.y + y * yAxis.y };
}

export function transformPoint(
  transform: Transform,
  point: DrawingPoint,
): DrawingPoint {
  const { x, y } = transformVector(transform, point);
  return { x: x + transform.origin.x, y: y + transform.origin.y };
}

/** Applies `inner` first. */
export function composeTransforms(
  outer: Transform,
  inner: Transform,
): Transform {
  return {
    origin: transformPoint(outer, inner.origin),
    xAxis: transformVector(outer, inner.xAxis),
    yAxis: transformVector(outer, inner.yAxis),
  };
}

export function calculateDeterminant({ xAxis, yAxis }: Transform): number {
  return xAxis.x * yAxis.y - yAxis.x * xAxis.y;
}

export function invertTransform(transform: Transform): Transform {
  const { origin, xAxis, yAxis } = transform;
  const determinant = calculateDeterminant(transform);
  const axes = {
    xAxis: { x: yAxis.y / determinant, y: -xAxis.y / determinant },
    yAxis: { x: -yAxis.x / determinant, y: xAxis.x / determinant },
  };
  return {
    ...axes,
    origin: transformVector(axes, { x: -origin.x, y: -origin.y }),
  };
}
