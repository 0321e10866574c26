/** Loads content/tracks.csv and checks the rules that need no other table. */
import { z } from 'zod';
import {
  ABUNDANCES,
  CLAW_CONVENTIONS,
  CLAW_FREQUENCIES,
  FOOTPRINT_SHAPES,
} from '../../src/types/footprint';
import { FEET, GAITS } from '../../src/types/observation';
import { assertNoIssues, type ContentIssue } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import {
  createEnumCell,
  createListCell,
  numberCell,
  textCell,
} from '../content/csvCells';
import { readCsvTable, type CsvRow } from '../content/readCsvTable';
import { createRowIssue } from '../content/rowIssues';
import { toeCountCell } from './toeCountCell';

export const APPROXIMATE_SOURCE = 'approximate';

const MAX_SIZE_MM = 700;
const MAX_BOUNDS_RATIO = 4;
const SPECIES_LEVEL_COLUMNS = ['gait', 'form', 'abundance'] as const;

const sizeCell = numberCell.pipe(z.number().min(1).max(MAX_SIZE_MM));

const sourceCell = textCell
  .transform(text =>
    text.toLowerCase() === APPROXIMATE_SOURCE ? APPROXIMATE_SOURCE : text,
  )
  .refine(
    text => text === APPROXIMATE_SOURCE || z.httpUrl().safeParse(text).success,
    `expected a web address or "${APPROXIMATE_SOURCE}"`,
  );

const footprintRowSchema = z.object({
  scientificName: textCell,
  foot: createEnumCell(FEET),
  lengthMinMm: sizeCell,
  lengthMaxMm: sizeCell,
  widthMinMm: sizeCell,
  widthMaxMm: sizeCell,
  clawsInLength: createEnumCell(CLAW_CONVENTIONS),
  toeCount: toeCountCell,
  claws: createEnumCell(CLAW_FREQUENCIES),
  shape: createEnumCell(FOOTPRINT_SHAPES),
  gait: createEnumCell(GAITS),
  form: textCell,
  abundance: createEnumCell(ABUNDANCES),
  source: sourceCell,
  citedDimensions: createListCell(createEnumCell(['length', 'width'])),
});
export type FootprintRow = CsvRow<z.output<typeof footprintRowSchema>>;

function checkBounds(name: string, minMm: number, maxMm: number): string[] {
  if (minMm > maxMm) {
    return [`${name}MinMm ${minMm} exceeds ${name}MaxMm ${maxMm}`];
  }
  if (maxMm > minMm * MAX_BOUNDS_RATIO) {
    return [
      `${name}MaxMm ${maxMm} is over ${MAX_BOUNDS_RATIO} times ${name}MinMm ${minMm}`,
    ];
  }
  return [];
}

function checkRow(row: FootprintRow): ContentIssue[] {
  const messages = [
    ...checkBounds('length', row.lengthMinMm, row.lengthMaxMm),
    ...checkBounds('width', row.widthMinMm, row.widthMaxMm),
  ];
  const hasSource = row.source !== APPROXIMATE_SOURCE;
  const hasCitedDimension = row.citedDimensions.length > 0;
  if (hasSource !== hasCitedDimension) {
    messages.push(
      `citedDimensions must be empty exactly when source is "${APPROXIMATE_SOURCE}"`,
    );
  }
  return messages.map(message => createRowIssue(row, message));
}

/** Compares `row` with an earlier row of the same species. */
function checkRowPair(
  row: FootprintRow,
  earlierRow: FootprintRow,
): ContentIssue[] {
  const messages = SPECIES_LEVEL_COLUMNS.filter(
    column => row[column] !== earlierRow[column],
  ).map(
    column =>
      `${column} "${row[column]}" differs from "${earlierRow[column]}" in row ${earlierRow.rowNumber}`,
  );
  if (row.foot === earlierRow.foot) {
    messages.push(
      `the ${row.foot} foot of ${row.scientificName} is already in row ${earlierRow.rowNumber}`,
    );
  }
  const sources = [row.source, earlierRow.source];
  if (!sources.includes(APPROXIMATE_SOURCE) && sources[0] !== sources[1]) {
    messages.push(
      `source differs from row ${earlierRow.rowNumber}; a species cites one source`,
    );
  }
  return messages.map(message => createRowIssue(row, message));
}

/** Maps each scientific name to its rows, the front foot first. */
export function loadFootprintRows(
  source: ContentSource,
): ReadonlyMap<string, FootprintRow[]> {
  const rowsByName = new Map<string, FootprintRow[]>();
  const issues: ContentIssue[] = [];
  for (const row of readCsvTable(source, 'tracks.csv', footprintRowSchema)) {
    const earlierRows = rowsByName.get(row.scientificName) ?? [];
    issues.push(
      ...checkRow(row),
      ...earlierRows.flatMap(earlierRow => checkRowPair(row, earlierRow)),
    );
    rowsByName.set(
      row.scientificName,
      row.foot === 'front' ? [row, ...earlierRows] : [...earlierRows, row],
    );
  }
  assertNoIssues(issues);
  return rowsByName;
}
