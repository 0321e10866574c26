/** Compares the run-based set operations with plain sets of cells. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { COLUMN_COUNT } from '../../../src/domain/ranges/cellGrid';
import type { CellRun } from '../../../src/types/speciesRange';
import { intersectRuns, mergeRuns, subtractRuns } from '../cellSets';

const runsArbitrary = fc.array(
  fc.record({
    row: fc.nat(3),
    column: fc.nat(30),
    length: fc.integer({ min: 1, max: 12 }),
  }),
);

function listCells(runs: CellRun[]) {
  return runs.flatMap(({ row, column, length }) =>
    Array.from(
      { length },
      (_item, offset) => row * COLUMN_COUNT + column + offset,
    ),
  );
}

function assertSetOperation(
  applyOperation: typeof subtractRuns,
  isInSecond: boolean,
) {
  fc.assert(
    fc.property(runsArbitrary, runsArbitrary, (first, second) => {
      const secondCells = new Set(listCells(second));
      const expected = listCells(first).filter(
        cell => secondCells.has(cell) === isInSecond,
      );
      assert.deepEqual(
        new Set(listCells(applyOperation(first, second))),
        new Set(expected),
      );
    }),
    { seed: 1 },
  );
}

describe('cell sets', () => {
  it('subtracts exactly the cells of the second set', () => {
    assertSetOperation(subtractRuns, false);
  });

  it('intersects to exactly the shared cells', () => {
    assertSetOperation(intersectRuns, true);
  });

  it('does not join the end of one row to the start of the next', () => {
    const runs = [
      { row: 5, column: COLUMN_COUNT - 2, length: 2 },
      { row: 6, column: 0, length: 2 },
    ];
    assert.deepEqual(mergeRuns(runs), runs);
  });
});
