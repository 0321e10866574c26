/** Reads a CSV table as editors and spreadsheets save it, and validates each row. */
import Papa from 'papaparse';
import type { z } from 'zod';
import { assertNoIssues, type ContentIssue } from './ContentError';
import type { ContentSource } from './contentSource';
import { readTextFile } from './readTextFile';

/** `rowNumber` is the one-based row that a spreadsheet displays. */
export type CsvRow<Values> = Values & { fileName: string; rowNumber: number };

interface RawRow {
  rowNumber: number;
  cells: string[];
}

const COMMA_NUMBER_PATTERN = /^-?\d+,\d+(e[+-]?\d+)?$/i;
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function parseRows(text: string, fileName: string): RawRow[] {
  const { meta } = Papa.parse(text, {
    preview: 1,
    skipEmptyLines: 'greedy',
    delimitersToGuess: [',', ';', '\t'],
  });
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: meta.delimiter,
  });
  assertNoIssues(
    errors.map(({ row = 0, message }) => ({
      fileName,
      rowNumber: row + 1,
      message,
    })),
  );
  return data
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: cells.map(cell => cell.trim()),
    }))
    .filter(row => row.cells.some(cell => cell !== ''));
}

function hasDecimalComma({ cells }: RawRow): boolean {
  return cells.some(
    cell =>
      COMMA_NUMBER_PATTERN.test(cell) && !GROUPED_NUMBER_PATTERN.test(cell),
  );
}

function convertDecimalCommas(rows: RawRow[], fileName: string): RawRow[] {
  assertNoIssues(
    rows.flatMap(({ rowNumber, cells }) =>
      cells
        .filter(cell => cell.includes('.') && GROUPED_NUMBER_PATTERN.test(cell))
        .map(cell => ({
          fileName,
          rowNumber,
          message: `"${cell}" is ambiguous in a file with decimal commas; remove the thousands separator or use a decimal comma`,
        })),
    ),
  );
  return rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map(cell =>
      COMMA_NUMBER_PATTERN.test(cell) ? cell.replace(',', '.') : cell,
    ),
  }));
}

function findColumnIndexes(
  header: RawRow,
  columnNames: string[],
  fileName: string,
): number[] {
  const headerNames = header.cells.map(cell => cell.toLowerCase());
  const issues: ContentIssue[] = [];
  for (const columnName of columnNames) {
    const matchCount = headerNames.filter(
      name => name === columnName.toLowerCase(),
    ).length;
    if (matchCount !== 1) {
      const message = `expected one "${columnName}" column in the header row, found ${matchCount}`;
      issues.push({ fileName, rowNumber: header.rowNumber, message });
    }
  }
  assertNoIssues(issues);
  return columnNames.map(name => headerNames.indexOf(name.toLowerCase()));
}

export function readCsvTable<Schema extends z.ZodObject>(
  source: ContentSource,
  fileName: string,
  rowSchema: Schema,
): CsvRow<z.output<Schema>>[] {
  const [header = { rowNumber: 1, cells: [] }, ...bodyRows] = parseRows(
    readTextFile(source, fileName),
    fileName,
  );
  const columnNames = Object.keys(rowSchema.shape);
  const columnIndexes = findColumnIndexes(header, columnNames, fileName);
  const rawRows = bodyRows.some(hasDecimalComma)
    ? convertDecimalCommas(bodyRows, fileName)
    : bodyRows;

  const rows: CsvRow<z.output<Schema>>[] = [];
  const issues: ContentIssue[] = [];
  for (const { rowNumber, cells } of rawRows) {
    if (cells.slice(header.cells.length).some(cell => cell !== '')) {
      const message = `expected ${header.cells.length} cells, found ${cells.length}; quote any cell that contains the delimiter`;
      issues.push({ fileName, rowNumber, message });
      continue;
    }
    const cellsByColumn = Object.fromEntries(
      columnNames.map((name, index) => [
        name,
        cells[columnIndexes[index]] ?? '',
      ]),
    );
    const result = rowSchema.safeParse(cellsByColumn);
    if (result.success) {
      rows.push({ ...result.data, fileName, rowNumber });
      continue;
    }
    for (const issue of result.error.issues) {
      const columnName = String(issue.path[0] ?? '');
      const prefix = columnName
        ? `${columnName} "${cellsByColumn[columnName]}": `
        : '';
      issues.push({ fileName, rowNumber, message: prefix + issue.message });
    }
  }
  assertNoIssues(issues);
  return rows;
}
