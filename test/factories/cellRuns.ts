/** Grid cells for range tests. */
import {
  clipRuns,
  COLUMN_COUNT,
  ROW_COUNT,
} from '../../src/domain/ranges/cellGrid';
import type { GeoBounds } from '../../src/types/geography';
import type { CellRun } from '../../src/types/speciesRange';

const WORLD_RUNS = Array.from({ length: ROW_COUNT }, (_item, row) => ({
  row,
  column: 0,
  length: COLUMN_COUNT,
}));

export function createBoxRuns(bounds: GeoBounds): CellRun[] {
  return clipRuns(WORLD_RUNS, bounds);
}
