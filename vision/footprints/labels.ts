/** The names that print mode can return, from content/footprint-labels.csv, and the network's classes. */
import path from 'node:path';
import { z } from 'zod';
import { listCellSchema, readTable } from '../dataset/readTable';
import { footprintLabelSchema, type FootprintLabel } from './modelMetadata';
import { listFormKeys } from './rendering/footShapes';

const LABEL_TABLE = 'footprint-labels.csv';

type LabelRow = Omit<FootprintLabel, 'photoCount'>;

const labelRowSchema = footprintLabelSchema.omit({ photoCount: true }).extend({
  parent: z.string().transform(text => text || null),
  forms: listCellSchema,
});

function listValidationErrors(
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
  const rows = readTable(
    path.join(contentDirectory, LABEL_TABLE),
    labelRowSchema,
  );
  const errors = listValidationErrors(rows, listFormKeys(contentDirectory));
  if (errors.length > 0) {
    throw new Error(`${LABEL_TABLE}: ${errors.join('; ')}`);
  }
  return rows;
}
