/** Schemas that convert the trimmed text of one CSV cell to a typed value. */
import { z } from 'zod';

type CellSchema<Value> = z.ZodType<Value, string>;

const DECIMAL_NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export const textCell = z.string().min(1, 'a value is required');

export const numberCell = z
  .string()
  .regex(
    DECIMAL_NUMBER_PATTERN,
    'expected a number without a unit or thousands separator',
  )
  .transform(Number);

/** An empty cell is false. */
export const booleanCell = z.stringbool({
  truthy: ['true', '1', 'yes'],
  falsy: ['false', '0', 'no', ''],
});

/** Matches `values` in any letter case. */
export function createEnumCell<const Value extends string>(
  values: readonly Value[],
): CellSchema<Value> {
  const valuesByLowerCase = new Map<string, string>(
    values.map(value => [value.toLowerCase(), value]),
  );
  return z
    .string()
    .transform(text => valuesByLowerCase.get(text.toLowerCase()) ?? text)
    .pipe(z.enum(values));
}

/** An empty cell is null. */
export function createNullableCell<Value>(
  cell: CellSchema<Value>,
): CellSchema<Value | null> {
  return z
    .string()
    .transform(text => (text === '' ? null : text))
    .pipe(cell.nullable());
}

/** Items are separated by `|`. An empty cell is an empty list. */
export function createListCell<Value>(
  itemCell: CellSchema<Value>,
): CellSchema<Value[]> {
  return z
    .string()
    .transform(text =>
      text
        .split('|')
        .map(item => item.trim())
        .filter(item => item !== ''),
    )
    .pipe(z.array(itemCell));
}

export const nullableTextCell = createNullableCell(textCell);
export const nullableNumberCell = createNullableCell(numberCell);
export const textListCell = createListCell(textCell);
