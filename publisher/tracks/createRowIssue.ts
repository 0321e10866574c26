/** Attaches a validation message to the CSV row that caused it. */
import type { ContentIssue } from '../content/ContentError';
import type { CsvRow } from '../content/readCsvTable';

export function createRowIssue(
  { fileName, rowNumber }: CsvRow<unknown>,
  message: string,
): ContentIssue {
  return { fileName, rowNumber, message };
}
