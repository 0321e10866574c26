/** Reads a CSV table and validates its rows. */
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

/** A cell of items separated by `|`. */
export const listCellSchema = z
  .string()
  .transform(text => text.split('|').filter(Boolean));

export function readTable<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
): Row[] {
  const { data: rows } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    delimitersToGuess: [',', ';', '\t'],
  });
  return rows.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(
        `${filePath}, row ${index + 2}: ${z.prettifyError(result.error)}`,
      );
    }
    return result.data;
  });
}
