/** Set operations on grid cells. Results are sorted and free of overlaps. */
import {
  calculateExtent,
  COLUMN_COUNT,
  getRowLatitude,
} from '../../src/domain/ranges/cellGrid';
import type { CellRun } from '../../src/types/speciesRange';

const EQUATORIAL_CELL_AREA_KM2 = 3091;
/** One empty column after each row ends that row's last run. */
const MASK_WIDTH = COLUMN_COUNT + 1;

export function subtractRuns(
  runs: readonly CellRun[],
  removedRuns: readonly CellRun[],
): CellRun[] {
  const { firstRow, endRow } = calculateExtent(runs);
  const mask = new Uint8Array(Math.max(0, endRow - firstRow) * MASK_WIDTH);
  function fillRun({ row, column, length }: CellRun, value: number): void {
    if (row >= firstRow) {
      const start = (row - firstRow) * MASK_WIDTH + column;
      mask.fill(value, start, start + length);
    }
  }
  runs.forEach(run => fillRun(run, 1));
  removedRuns.forEach(run => fillRun(run, 0));

  const result: CellRun[] = [];
  let start = mask.indexOf(1);
  while (start !== -1) {
    const end = mask.indexOf(0, start);
    result.push({
      row: firstRow + Math.floor(start / MASK_WIDTH),
      column: start % MASK_WIDTH,
      length: end - start,
    });
    start = mask.indexOf(1, end);
  }
  return result;
}

export function mergeRuns(runs: readonly CellRun[]): CellRun[] {
  return subtractRuns(runs, []);
}

export function intersectRuns(
  first: readonly CellRun[],
  second: readonly CellRun[],
): CellRun[] {
  return subtractRuns(first, subtractRuns(first, second));
}

export function calculateAreaKm2(runs: readonly CellRun[]): number {
  return runs.reduce(
    (areaKm2, { row, length }) =>
      areaKm2 +
      length *
        EQUATORIAL_CELL_AREA_KM2 *
        Math.cos((getRowLatitude(row + 0.5) * Math.PI) / 180),
    0,
  );
}
