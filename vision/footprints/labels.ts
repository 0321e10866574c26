/** The names that print mode can return, from content/footprint-labels.csv, and the network's classes. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { footprintLabelSchema, type FootprintLabel } from './modelMetadata';
import { listFormKeys } from './rendering/footShapes';

const LABEL_TABLE = 'footprint-labels.csv';

type LabelRow = Omit<FootprintLabel, 'photoCount'>;

const labelRowSchema = footprintLabelSchema.omit({ photoCount: true }).extend({
  parent: z.string().transform(text => text || null),
  forms: z.string().transform(text => text.split('|').filter(Boolean)),
});

function listProblems(
  rows: readonly LabelRow[],
  formKeys: readonly string[],
): string[] {
  const listedForms = rows.flatMap(row => row.forms);
  const names = rows.map(row => row.scientificName);
  return [
    ...formKeys
      .filter(key => listedForms.filter(form => form === key).length !== 1)
      .map(key => `form "${key}" must appear in exactly one row`),
    ...listedForms
      .filter(form => !formKeys.includes(form))
      .map(form => `form "${form}" has no drawing`),
    ...rows
      .filter(
        ({ parent }, rowIndex) =>
          parent !== null && !names.slice(0, rowIndex).includes(parent),
      )
      .map(({ parent }) => `parent "${parent}" must be an earlier row`),
  ];
}

export function loadLabelRows(contentDirectory: string): LabelRow[] {
  const { data } = Papa.parse(
    readFileSync(path.join(contentDirectory, LABEL_TABLE), 'utf8'),
    {
      header: true,
      skipEmptyLines: true,
    },
  );
  const result = z.array(labelRowSchema).safeParse(data);
  if (!result.success) {
    throw new Error(`${LABEL_TABLE}: ${z.prettifyError(result.error)}`);
  }
  const problems = listProblems(result.data, listFormKeys(contentDirectory));
  if (problems.length > 0) {
    throw new Error(`${LABEL_TABLE}: ${problems.join('; ')}`);
  }
  return result.data;
}
