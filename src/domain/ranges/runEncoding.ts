/** Encodes cell runs as Base64 VLQ triples: row delta, column delta and length. */
import { decode, encode } from 'vlq';
import { z } from 'zod';
import type { CellRun } from '../../types/speciesRange';
import { COLUMN_COUNT, ROW_COUNT } from './cellGrid';

/** The last digit of a complete number has no continuation bit, so it is A to f. */
const VLQ_PATTERN = /^([A-Za-z0-9+/]*[A-Za-f])?$/;

export function encodeRuns(runs: readonly CellRun[]): string {
  let previous = { row: 0, column: 0 };
  const numbers: number[] = [];
  for (const run of runs) {
    numbers.push(
      run.row - previous.row,
      run.column - previous.column,
      run.length,
    );
    previous = run;
  }
  return encode(numbers);
}

function decodeRuns(text: string): CellRun[] {
  const numbers = decode(text);
  const runs: CellRun[] = [];
  let row = 0;
  let column = 0;
  for (let index = 0; index < numbers.length; index += 3) {
    row += numbers[index];
    column += numbers[index + 1];
    runs.push({ row, column, length: numbers[index + 2] });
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

export const encodedRunsSchema = z
  .string()
  .regex(VLQ_PATTERN, 'expected Base64 VLQ text')
  .transform(decodeRuns)
  .refine(
    runs => runs.every(isInsideGrid),
    'expected complete cell runs inside the world grid',
  );
