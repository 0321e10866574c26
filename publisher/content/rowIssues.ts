/** Checks across the rows of a table: unique keys and links to other tables. */
import type { ContentIssue } from './ContentError';
import type { CsvRow } from './readCsvTable';

export function createRowIssue(
  { fileName, rowNumber }: CsvRow<unknown>,
  message: string,
): ContentIssue {
  return { fileName, rowNumber, message };
}

export function checkUniqueColumn<Column extends string>(
  rows: readonly CsvRow<Record<NoInfer<Column>, string>>[],
  columnName: Column,
): ContentIssue[] {
  const firstRowsByValue = new Map<string, CsvRow<unknown>>();
  return rows.flatMap(row => {
    const firstRow = firstRowsByValue.get(row[columnName]);
    if (!firstRow) {
      firstRowsByValue.set(row[columnName], row);
      return [];
    }
    return createRowIssue(
      row,
      `${columnName} "${row[columnName]}" is already used in ${firstRow.fileName}, row ${firstRow.rowNumber}`,
    );
  });
}

export function checkLinkedColumn<Column extends string>(
  rows: readonly CsvRow<Record<NoInfer<Column>, string | string[]>>[],
  columnName: Column,
  targetKeys: { has(key: string): boolean },
  targetFileName: string,
): ContentIssue[] {
  return rows.flatMap(row => {
    const cell: string | string[] = row[columnName];
    return [cell]
      .flat()
      .filter(key => !targetKeys.has(key))
      .map(key =>
        createRowIssue(
          row,
          `${columnName} "${key}" is not in ${targetFileName}`,
        ),
      );
  });
}
