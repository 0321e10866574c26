/** Base64 VLQ text for cell runs and for sequences of integers. */
/// <reference path="./vlq.d.ts" />
import { decode, encode } from 'vlq';
import { z } from 'zod';
import type { CellRun } from '../../types/speciesRange';
import { COLUMN_COUNT, ROW_COUNT } from './cellGrid';

/** The last digit of a complete number has no continuation bit, so it is A to f. */
const vlqTextSchema = z
  .string()
  .regex(/^([A-Za-z0-9+/]*[A-Za-f])?$/, 'expected Base64 VLQ text');

/** Stores each integer as its difference from the previous one. */
export function encodeDeltas(integers: readonly number[]): string {
  return encode(
    integers.map((value, index) => value - (integers[index - 1] ?? 0)),
  );
}

function decodeDeltas(text: string): number[] {
  const integers = decode(text);
  for (let index = 1; index < integers.length; index++) {
    integers[index] += integers[index - 1];
  }
  return integers;
}

export const encodedDeltasSchema = vlqTextSchema.transform(decodeDeltas);

/** Stores each run as a triple: row delta, column delta and length. */
export function encodeRuns(runs: readonly CellRun[]): string {
  let previous = { row: 0, column: 0 };
  const integers: number[] = [];
  for (const run of runs) {
    integers.push(
      run.row - previous.row,
      run.column - previous.column,
      run.length,
    );
    previous = run;
  }
  return encode(integers);
}

function decodeRuns(text: string): CellRun[] {
  const integers = decode(text);
  const runs: CellRun[] = [];
  let row = 0;
  let column = 0;
  for (let index = 0; index < integers.length; index += 3) {
    row += integers[index];
    column += integers[index + 1];
    runs.push({ row, column, length: integers[index + 2] });
  }
  return runs;
}

function isInsideGrid({ row, column, length }: CellRun): boolean {
  return (
    row >= 0 &&
    row < ROW_COUNT &&
    column >= 0 &&
    length > 0 &&
    column + length <= COLUMN_COUNT
  );
}

export const encodedRunsSchema = vlqTextSchema
  .transform(decodeRuns)
  .refine(
    runs => runs.every(isInsideGrid),
    'expected complete cell runs inside the world grid',
  );
