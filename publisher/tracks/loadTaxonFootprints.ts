/** Loads content/family-tracks.csv: the typical footprint of a genus, family or order. */
import { z } from 'zod';
import {
  CLAW_FREQUENCIES,
  type TaxonFootprint,
  type TaxonFootprintTable,
} from '../../src/types/footprint';
import { GAITS } from '../../src/types/observation';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import {
  createEnumCell,
  createNullableCell,
  nullableTextCell,
  textCell,
} from '../content/csvCells';
import { readCsvTable, type CsvRow } from '../content/readCsvTable';
import { checkUniqueColumn, createRowIssue } from '../content/rowIssues';
import { toeCountCell } from './toeCountCell';

const taxonRowSchema = z.object({
  taxon: textCell,
  form: nullableTextCell,
  frontToeCount: createNullableCell(toeCountCell),
  hindToeCount: createNullableCell(toeCountCell),
  claws: createNullableCell(createEnumCell(CLAW_FREQUENCIES)),
  gait: createNullableCell(createEnumCell(GAITS)),
});
type TaxonRow = CsvRow<z.output<typeof taxonRowSchema>>;

export function loadTaxonRows(source: ContentSource): TaxonRow[] {
  return readCsvTable(source, 'family-tracks.csv', taxonRowSchema);
}

function convertTaxonRow(row: TaxonRow): TaxonFootprint | null {
  const { taxon, form, frontToeCount, hindToeCount, claws, gait } = row;
  if (!form || !hindToeCount || !claws || !gait) {
    return null;
  }
  return { taxon, formKey: form, frontToeCount, hindToeCount, claws, gait };
}

export function loadTaxonFootprints(
  source: ContentSource,
): TaxonFootprintTable {
  const rows = source.loadOnce(loadTaxonRows);
  assertNoIssues([
    ...checkUniqueColumn(rows, 'taxon'),
    ...rows
      .filter(row => row.form !== null && convertTaxonRow(row) === null)
      .map(row =>
        createRowIssue(
          row,
          `form "${row.form}" requires hindToeCount, claws and gait`,
        ),
      ),
  ]);
  return Object.fromEntries(rows.map(row => [row.taxon, convertTaxonRow(row)]));
}
