/** Stores rows by column, with a dictionary for columns of repeated values. */
import { z } from 'zod';

interface DictionaryColumn {
  values: unknown[];
  indexes: number[];
}
type EncodedColumn = unknown[] | DictionaryColumn;
type ColumnarTable = Record<string, EncodedColumn>;

/** Checks only the container, because zod's per-item parsing is slow without a JIT. */
function createArraySchema<Item>(): z.ZodType<Item[]> {
  return z.custom<Item[]>(Array.isArray, 'expected an array');
}

function encodeColumn(cells: unknown[]): EncodedColumn {
  const values: unknown[] = [];
  const indexesByValue = new Map<unknown, number>();
  const indexes = cells.map(cell => {
    const key = Array.isArray(cell) ? JSON.stringify(cell) : cell;
    const index = indexesByValue.get(key) ?? values.push(cell) - 1;
    indexesByValue.set(key, index);
    return index;
  });
  return values.length * 2 > cells.length ? cells : { values, indexes };
}

export function encodeTable<Row extends object>(
  rows: readonly Row[],
  columnNames: readonly (keyof Row & string)[],
): ColumnarTable {
  return Object.fromEntries(
    columnNames.map(name => [name, encodeColumn(rows.map(row => row[name]))]),
  );
}

/** Checks a table's structure. Validate each row that `readTableRow` returns. */
export const columnarTableSchema: z.ZodType<ColumnarTable> = z.record(
  z.string(),
  z.union([
    createArraySchema<unknown>(),
    z.object({
      values: createArraySchema<unknown>(),
      indexes: createArraySchema<number>(),
    }),
  ]),
);

export function readTableRow(table: ColumnarTable, rowIndex: number): unknown {
  return Object.fromEntries(
    Object.entries(table).map(([name, column]) => [
      name,
      Array.isArray(column)
        ? column[rowIndex]
        : column.values[column.indexes[rowIndex]],
    ]),
  );
}

/** Decodes a whole column, and validates each dictionary value only once. */
export function createColumnSchema<Value>(
  valuesSchema: z.ZodType<Value[]>,
): z.ZodType<Value[]> {
  return z.union([
    z
      .object({ values: valuesSchema, indexes: createArraySchema<number>() })
      .transform(({ values, indexes }) => indexes.map(index => values[index]))
      .refine(
        (cells: unknown[]) => !cells.includes(undefined),
        'indexes must refer to dictionary values',
      ),
    valuesSchema,
  ]);
}

export function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(item => typeof item === 'string');
}

export function hasEqualColumnLengths(
  columns: Record<string, readonly unknown[]>,
): boolean {
  return new Set(Object.values(columns).map(cells => cells.length)).size === 1;
}
