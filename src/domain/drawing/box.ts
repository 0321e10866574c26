/** Axis-aligned boxes: bounding a set of points, and fitting one box inside another. */
import type { Box, DrawingPoint, DrawingSize } from '../../types/drawing';

export function calculateBoundingBox(points: readonly DrawingPoint[]): Box {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

export function calculateFitScale(
  content: DrawingSize,
  container: DrawingSize,
): number {
  return Math.min(
    container.width / content.width,
    container.height / content.height,
  );
}

/** Returns the SVG transform that centers `content` in `container` at the largest scale. */
export function buildFitTransform(content: Box, container: Box): string {
  const scale = calculateFitScale(content, container);
  const offsetX =
    container.x + container.width / 2 - (content.x + content.width / 2) * scale;
  const offsetY =
    container.y +
    container.height / 2 -
    (content.y + content.height / 2) * scale;
  return `translate(${offsetX} ${offsetY}) scale(${scale})`;
}

export function formatViewBox({ x, y, width, height }: Box): string {
  return `${x} ${y} ${width} ${height}`;
}
