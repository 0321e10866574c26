/** The half-degree world grid on which every range is stored. */
import type { Coordinates, GeoBounds } from '../../types/geography';
import type { CellRun } from '../../types/speciesRange';

const CELLS_PER_DEGREE = 2;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
export const ROW_COUNT = 180 * CELLS_PER_DEGREE;

/** A wider range is framed on the usual world map instead of across the Pacific. */
const MAX_WRAPPED_COLUMN_COUNT = 270 * CELLS_PER_DEGREE;

export function getColumnLongitude(column: number): number {
  return column / CELLS_PER_DEGREE - 180;
}

export function getRowLatitude(row: number): number {
  return 90 - row / CELLS_PER_DEGREE;
}

export function findCell({ lat, lon }: Coordinates): {
  row: number;
  column: number;
} {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(
      `coordinates must be within ±90 lat and ±180 lon, received lat ${lat}, lon ${lon}`,
    );
  }
  return {
    row: Math.min(Math.floor((90 - lat) * CELLS_PER_DEGREE), ROW_COUNT - 1),
    column: Math.floor((lon + 180) * CELLS_PER_DEGREE) % COLUMN_COUNT,
  };
}

export function isColumnInRun(
  column: number,
  run: CellRun,
  margin: number = 0,
): boolean {
  return (
    column >= run.column - margin && column < run.column + run.length + margin
  );
}

export function isInBounds(
  { lat, lon }: Coordinates,
  bounds: GeoBounds,
): boolean {
  const unwrappedLon = lon < bounds.west ? lon + 360 : lon;
  return (
    lat >= bounds.south && lat <= bounds.north && unwrappedLon <= bounds.east
  );
}

/** Keeps the cells that overlap `bounds`. */
export function clipRuns(
  runs: readonly CellRun[],
  bounds: GeoBounds,
): CellRun[] {
  const firstRow = Math.floor((90 - bounds.north) * CELLS_PER_DEGREE);
  const endRow = Math.ceil((90 - bounds.south) * CELLS_PER_DEGREE);
  const firstColumn = Math.floor((bounds.west + 180) * CELLS_PER_DEGREE);
  const endColumn = Math.ceil((bounds.east + 180) * CELLS_PER_DEGREE);
  const clippedRuns: CellRun[] = [];
  for (const { row, column, length } of runs) {
    if (row < firstRow || row >= endRow) {
      continue;
    }
    // The second offset covers the part of `bounds` that is east of the antimeridian.
    for (const offset of [0, COLUMN_COUNT]) {
      const start = Math.max(column, firstColumn - offset);
      const end = Math.min(column + length, endColumn - offset);
      if (start < end) {
        clippedRuns.push({ row, column: start, length: end - start });
      }
    }
  }
  return clippedRuns;
}

interface CellExtent {
  firstRow: number;
  endRow: number;
  firstColumn: number;
  endColumn: number;
}

/** The ends are exclusive, and the columns do not wrap. */
export function calculateExtent(runs: readonly CellRun[]): CellExtent {
  const extent = {
    firstRow: ROW_COUNT,
    endRow: 0,
    firstColumn: COLUMN_COUNT,
    endColumn: 0,
  };
  for (const { row, column, length } of runs) {
    extent.firstRow = Math.min(extent.firstRow, row);
    extent.endRow = Math.max(extent.endRow, row + 1);
    extent.firstColumn = Math.min(extent.firstColumn, column);
    extent.endColumn = Math.max(extent.endColumn, column + length);
  }
  return extent;
}

/** Returns the narrowest box around `runs`, which may cross the antimeridian. */
export function calculateBounds(runs: readonly CellRun[]): GeoBounds {
  const { firstRow, endRow, firstColumn, endColumn } = calculateExtent(runs);
  const occupiedColumns = new Uint8Array(COLUMN_COUNT);
  runs.forEach(run =>
    occupiedColumns.fill(1, run.column, run.column + run.length),
  );

  let westColumn = firstColumn;
  let width = endColumn - firstColumn;
  let gapLength = 0;
  for (let column = firstColumn; column < endColumn; column++) {
    gapLength = occupiedColumns[column] ? 0 : gapLength + 1;
    const wrappedWidth = COLUMN_COUNT - gapLength;
    if (wrappedWidth < width && wrappedWidth <= MAX_WRAPPED_COLUMN_COUNT) {
      westColumn = column + 1;
      width = wrappedWidth;
    }
  }
  return {
    west: getColumnLongitude(westColumn),
    south: getRowLatitude(endRow),
    east: getColumnLongitude(westColumn + width),
    north: getRowLatitude(firstRow),
  };
}
