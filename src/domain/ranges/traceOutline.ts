/** Converts grid cells to smoothed GeoJSON outlines. */
import { polygonSmooth } from '@turf/polygon-smooth';
import { blur2 } from 'd3-array';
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
  data: Float32Array;
  width: number;
  height: number;
  samplesPerCell: number;
  firstRow: number;
  firstColumn: number;
}

/** A range with a larger extent is traced at half resolution, which bounds the tracing time. */
const MAX_FULL_RESOLUTION_CELL_COUNT = 20000;
const PADDING_SAMPLES = 3;
const BLUR_RADIUS_CELLS = 1;
const CONTOUR_THRESHOLD = 0.45;
const ISOLATED_CELL_GAIN = 1.3;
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
  const data = new Float32Array(width * height);
  for (const { row, column, length } of runs) {
    // A run that reaches the antimeridian extends into the padding, so that it is cut straight.
    const startX = column === 0 ? 0 : getStartSample(column - firstColumn);
    const endX =
      column + length === COLUMN_COUNT
        ? width
        : getEndSample(column + length - firstColumn);
    const endY = getEndSample(row + 1 - firstRow);
    for (let y = getStartSample(row - firstRow); y < endY; y++) {
      data.fill(1, y * width + startX, y * width + endX);
    }
  }
  return { data, width, height, samplesPerCell, firstRow, firstColumn };
}

/** Occupied samples that blur below the threshold are lifted above it, so small islands survive. */
function blurRaster({ data, width, height, samplesPerCell }: Raster): number[] {
  const blurred = data.slice();
  blur2({ data: blurred, width, height }, BLUR_RADIUS_CELLS * samplesPerCell);
  return Array.from(blurred, (value, index) =>
    data[index] && value < CONTOUR_THRESHOLD
      ? CONTOUR_THRESHOLD + (CONTOUR_THRESHOLD - value) * ISOLATED_CELL_GAIN
      : value,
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
  const contour = contours()
    .size([raster.width, raster.height])
    .contour(blurRaster(raster), CONTOUR_THRESHOLD);
  const iterations = raster.samplesPerCell < 1 ? 1 : 2;
  const [{ geometry }] = polygonSmooth(contour, { iterations }).features;
  return {
    type: 'MultiPolygon',
    coordinates: (geometry as MultiPolygon).coordinates.map(polygon =>
      polygon.map(ring => ring.map(point => convertToPosition(point, raster))),
    ),
  };
}
