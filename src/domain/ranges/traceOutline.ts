/** Converts grid cells to smoothed GeoJSON outlines. */
import { polygonSmooth } from '@turf/polygon-smooth';
import { contours } from 'd3-contour';
import type { MultiPolygon, Position } from 'geojson';
import type { CellRun } from '../../types/speciesRange';
import {
  calculateExtent,
  COLUMN_COUNT,
  getColumnLongitude,
  getRowLatitude,
} from './cellGrid';

interface Raster {
  samples: number[];
  width: number;
  height: number;
  samplesPerCell: number;
  firstRow: number;
  firstColumn: number;
}

/** A range with a larger extent is traced at half resolution, which bounds the tracing time. */
const MAX_FULL_RESOLUTION_CELL_COUNT = 20000;
const PADDING_SAMPLES = 3;
/** Below 0.5, so that the contour starts slightly outside the cells before smoothing shrinks it. */
const CONTOUR_THRESHOLD = 0.4;
/** A ring with at most this many points encloses about three by three samples. */
const MAX_SMALL_RING_POINT_COUNT = 13;
const COORDINATE_PRECISION = 100;

function rasterizeRuns(runs: readonly CellRun[]): Raster {
  const { firstRow, endRow, firstColumn, endColumn } = calculateExtent(runs);
  const cellCount = (endRow - firstRow) * (endColumn - firstColumn);
  const samplesPerCell = cellCount > MAX_FULL_RESOLUTION_CELL_COUNT ? 0.5 : 1;
  function getStartSample(cellOffset: number): number {
    return Math.floor(cellOffset * samplesPerCell) + PADDING_SAMPLES;
  }
  function getEndSample(cellOffset: number): number {
    return Math.ceil(cellOffset * samplesPerCell) + PADDING_SAMPLES;
  }
  const width = getEndSample(endColumn - firstColumn) + PADDING_SAMPLES;
  const height = getEndSample(endRow - firstRow) + PADDING_SAMPLES;
  const samples = new Array<number>(width * height).fill(0);
  for (const { row, column, length } of runs) {
    // A run that reaches the antimeridian extends into the padding, so that it is cut straight.
    const startX = column === 0 ? 0 : getStartSample(column - firstColumn);
    const endX =
      column + length === COLUMN_COUNT
        ? width
        : getEndSample(column + length - firstColumn);
    const endY = getEndSample(row + 1 - firstRow);
    for (let y = getStartSample(row - firstRow); y < endY; y++) {
      const startIndex = y * width + startX;
      // One-sample gaps are filled, because each hole costs d3-contour a point-in-polygon search.
      const gapLength = startX >= 2 && samples[startIndex - 2] === 1 ? 1 : 0;
      samples.fill(1, startIndex - gapLength, y * width + endX);
    }
  }
  return { samples, width, height, samplesPerCell, firstRow, firstColumn };
}

function isSmallRing(ring: Position[]): boolean {
  return ring.length <= MAX_SMALL_RING_POINT_COUNT;
}

/** Replaces each point of a closed ring with the mean of itself and its two neighbors. */
function applyMovingAverage(ring: Position[]): Position[] {
  const pointCount = ring.length - 1;
  return ring.map((point, index) => {
    const previous = ring[(index + pointCount - 1) % pointCount];
    const next = ring[(index + 1) % pointCount];
    return [
      (previous[0] + point[0] + next[0]) / 3,
      (previous[1] + point[1] + next[1]) / 3,
    ];
  });
}

/** Removes aliasing and small holes. A small island is not averaged, which would collapse it. */
function denoisePolygon([exterior, ...holes]: Position[][]): Position[][] {
  if (isSmallRing(exterior)) {
    return [exterior];
  }
  return [exterior, ...holes.filter(hole => !isSmallRing(hole))].map(ring =>
    applyMovingAverage(applyMovingAverage(ring)),
  );
}

function roundCoordinate(degrees: number, limit: number): number {
  const clamped = Math.max(-limit, Math.min(limit, degrees));
  return Math.round(clamped * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

function convertToPosition([x, y]: Position, raster: Raster): Position {
  const column =
    raster.firstColumn + (x - PADDING_SAMPLES) / raster.samplesPerCell;
  const row = raster.firstRow + (y - PADDING_SAMPLES) / raster.samplesPerCell;
  return [
    roundCoordinate(getColumnLongitude(column), 180),
    roundCoordinate(getRowLatitude(row), 90),
  ];
}

export function traceOutline(runs: readonly CellRun[]): MultiPolygon {
  const raster = rasterizeRuns(runs);
  const polygons = contours()
    .size([raster.width, raster.height])
    .contour(raster.samples, CONTOUR_THRESHOLD)
    .coordinates.map(denoisePolygon);
  const iterations = raster.samplesPerCell < 1 ? 1 : 2;
  const [{ geometry }] = polygonSmooth(
    { type: 'MultiPolygon', coordinates: polygons },
    { iterations },
  ).features;
  return {
    type: 'MultiPolygon',
    coordinates: (geometry as MultiPolygon).coordinates.map(polygon =>
      polygon.map(ring => ring.map(point => convertToPosition(point, raster))),
    ),
  };
}
