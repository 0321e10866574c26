/**
 * Converts GeoJSON to one SVG path in viewport points. It omits lines and vertices that
 * would not be visible, which keeps the path short and the work small without a JIT.
 */
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import type { GeoBounds } from '../../types/geography';
import {
  calculateVisibleBounds,
  projectLatitude,
  projectLongitude,
  WORLD_SPAN_DEGREES,
  type MapViewport,
} from './mapViewport';

type MapGeometry = MultiPolygon | MultiLineString;

interface BoundedLine extends GeoBounds {
  positions: Position[];
}

/** Vertices closer than this many points to the previous one are omitted. */
const MIN_SEGMENT_LENGTH = 0.9;
const STEPS_PER_POINT = 10;
/** Keeps the stroke of a shortened edge outside the viewport. */
const CLIP_MARGIN = 4;

const boundedLinesByGeometry = new WeakMap<MapGeometry, BoundedLine[]>();

function createBoundedLine(positions: Position[]): BoundedLine {
  const longitudes = positions.map(position => position[0]);
  const latitudes = positions.map(position => position[1]);
  return {
    positions,
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

function listLines({ type, coordinates }: MapGeometry): Position[][] {
  return type === 'MultiPolygon' ? coordinates.flat() : coordinates;
}

function getBoundedLines(geometry: MapGeometry): BoundedLine[] {
  const lines =
    boundedLinesByGeometry.get(geometry) ??
    listLines(geometry).map(createBoundedLine);
  boundedLinesByGeometry.set(geometry, lines);
  return lines;
}

/** Whether three values all lie beyond the same end of the range from 0 to `length`. */
function areBeyondSameEdge(
  first: number,
  second: number,
  third: number,
  length: number,
): boolean {
  return (
    Math.max(first, second, third) < -CLIP_MARGIN ||
    Math.min(first, second, third) > length + CLIP_MARGIN
  );
}

function formatPathPoint(x: number, y: number): string {
  return `${Math.round(x * STEPS_PER_POINT) / STEPS_PER_POINT} ${
    Math.round(y * STEPS_PER_POINT) / STEPS_PER_POINT
  }`;
}

/** A line shorter than one segment becomes a dot under a round line cap. */
function buildLinePath(
  positions: Position[],
  lonOffset: number,
  viewport: MapViewport,
): string {
  const { width, height, pointsPerLon, pointsPerLat } = viewport;
  const originX = projectLongitude(lonOffset, viewport);
  const originY = projectLatitude(0, viewport);
  const xValues: number[] = [];
  const yValues: number[] = [];
  for (const position of positions) {
    const x = originX + position[0] * pointsPerLon;
    const y = originY - position[1] * pointsPerLat;
    const lastIndex = xValues.length - 1;
    if (
      lastIndex >= 0 &&
      Math.abs(x - xValues[lastIndex]) + Math.abs(y - yValues[lastIndex]) <
        MIN_SEGMENT_LENGTH
    ) {
      continue;
    }
    const isLastVertexRedundant =
      lastIndex >= 1 &&
      (areBeyondSameEdge(
        xValues[lastIndex - 1],
        xValues[lastIndex],
        x,
        width,
      ) ||
        areBeyondSameEdge(
          yValues[lastIndex - 1],
          yValues[lastIndex],
          y,
          height,
        ));
    const index = isLastVertexRedundant ? lastIndex : lastIndex + 1;
    xValues[index] = x;
    yValues[index] = y;
  }
  const points = xValues.map((x, index) => formatPathPoint(x, yValues[index]));
  return `M${points.join('L')}${points.length === 1 ? 'h0' : ''}`;
}

/** Repeats `geometry` on each visible copy of the world. Fill it with the even-odd rule. */
export function buildGeometryPath(
  geometry: MapGeometry,
  viewport: MapViewport,
): string {
  const visibleBounds = calculateVisibleBounds(viewport);
  const closeCommand = geometry.type === 'MultiPolygon' ? 'Z' : '';
  const linePaths: string[] = [];
  for (const line of getBoundedLines(geometry)) {
    if (line.south > visibleBounds.north || line.north < visibleBounds.south) {
      continue;
    }
    const firstCopyIndex = Math.ceil(
      (visibleBounds.west - line.east) / WORLD_SPAN_DEGREES,
    );
    const lastCopyIndex = Math.floor(
      (visibleBounds.east - line.west) / WORLD_SPAN_DEGREES,
    );
    for (
      let copyIndex = firstCopyIndex;
      copyIndex <= lastCopyIndex;
      copyIndex++
    ) {
      linePaths.push(
        buildLinePath(
          line.positions,
          copyIndex * WORLD_SPAN_DEGREES,
          viewport,
        ) + closeCommand,
      );
    }
  }
  return linePaths.join('');
}
