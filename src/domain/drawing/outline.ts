/** Converts an outline, a list of control points, to a closed cubic spline. */
import type { DrawingPoint } from '../../types/drawing';

export interface ControlPoint extends DrawingPoint {
  isCorner?: boolean;
}

interface CubicSegment {
  start: ControlPoint;
  startHandle: DrawingPoint;
  endHandle: DrawingPoint;
  end: ControlPoint;
}

/** Three or more "x,y" pairs separated by spaces; "!" after a pair marks a corner. */
export const OUTLINE_PATTERN =
  /^(-?\d+(\.\d+)?,-?\d+(\.\d+)?!?( (?!$)|$)){3,}$/;

/** Handle length as a fraction of the chord; 0.36 turns six points into a circle. */
const HANDLE_RATIO = 0.36;
const SAMPLES_PER_SEGMENT = 6;
const ZERO_VECTOR: DrawingPoint = { x: 0, y: 0 };

export function parseOutline(outline: string): ControlPoint[] {
  return outline.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(parseFloat);
    return { x, y, isCorner: pair.endsWith('!') };
  });
}

/** Overlapping subpaths need the same winding, or the nonzero fill rule leaves holes. */
function orientPointsClockwise(points: ControlPoint[]): ControlPoint[] {
  const signedArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length];
    return sum + (point.x * next.y - next.x * point.y) / 2;
  }, 0);
  return signedArea >= 0 ? points : [...points].reverse();
}

function normalizeVector(x: number, y: number): DrawingPoint {
  const length = Math.hypot(x, y);
  return length === 0 ? ZERO_VECTOR : { x: x / length, y: y / length };
}

function calculateTangent(points: ControlPoint[], index: number): DrawingPoint {
  const point = points[index];
  if (point.isCorner) {
    return ZERO_VECTOR;
  }
  const previous = points[(index + points.length - 1) % points.length];
  const next = points[(index + 1) % points.length];
  const incoming = normalizeVector(point.x - previous.x, point.y - previous.y);
  const outgoing = normalizeVector(next.x - point.x, next.y - point.y);
  return normalizeVector(incoming.x + outgoing.x, incoming.y + outgoing.y);
}

function translatePoint(
  point: DrawingPoint,
  direction: DrawingPoint,
  distance: number,
): DrawingPoint {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
  };
}

function buildSegments(controlPoints: ControlPoint[]): CubicSegment[] {
  const points = orientPointsClockwise(controlPoints);
  const tangents = points.map((_point, index) =>
    calculateTangent(points, index),
  );
  return points.map((start, index) => {
    const endIndex = (index + 1) % points.length;
    const end = points[endIndex];
    const handleLength =
      Math.hypot(end.x - start.x, end.y - start.y) * HANDLE_RATIO;
    return {
      start,
      startHandle: translatePoint(start, tangents[index], handleLength),
      endHandle: translatePoint(end, tangents[endIndex], -handleLength),
      end,
    };
  });
}

function evaluateSegment(
  segment: CubicSegment,
  progress: number,
): DrawingPoint {
  const remainder = 1 - progress;
  const evaluateAxis = (axis: 'x' | 'y'): number =>
    remainder ** 3 * segment.start[axis] +
    3 * remainder ** 2 * progress * segment.startHandle[axis] +
    3 * remainder * progress ** 2 * segment.endHandle[axis] +
    progress ** 3 * segment.end[axis];
  return { x: evaluateAxis('x'), y: evaluateAxis('y') };
}

function formatPoint({ x, y }: DrawingPoint): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

function formatSegment(segment: CubicSegment): string {
  const { start, startHandle, endHandle, end } = segment;
  return start.isCorner && end.isCorner
    ? `L${formatPoint(end)}`
    : `C${[startHandle, endHandle, end].map(formatPoint).join(' ')}`;
}

export function convertPointsToSvgPath(points: ControlPoint[]): string {
  const segments = buildSegments(points);
  const commands = segments.map(formatSegment).join('');
  return `M${formatPoint(segments[0].start)}${commands}Z`;
}

export function convertOutlineToSvgPath(outline: string): string {
  return convertPointsToSvgPath(parseOutline(outline));
}

/** The polygon is implicitly closed: its first vertex is not repeated. */
export function convertOutlineToPolygon(outline: string): DrawingPoint[] {
  return buildSegments(parseOutline(outline)).flatMap(segment =>
    Array.from({ length: SAMPLES_PER_SEGMENT }, (_sample, index) =>
      evaluateSegment(segment, index / SAMPLES_PER_SEGMENT),
    ),
  );
}
