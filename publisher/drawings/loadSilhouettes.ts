/** Resolves the silhouette of a species from content/silhouettes.csv. */
import { z } from 'zod';
import { getGenus } from '../../src/domain/species/taxonLookup';
import type { SpeciesSummary } from '../../src/types/species';
import { assertNoIssues, ContentError } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { textCell } from '../content/csvCells';
import { readCsvTable, type CsvRow } from '../content/readCsvTable';
import { checkUniqueColumn } from '../content/rowIssues';

const FILE_NAME = 'silhouettes.csv';

const rowSchema = z.object({
  taxon: textCell.toLowerCase(),
  silhouette: textCell.toLowerCase(),
});

export type SilhouetteRow = CsvRow<z.infer<typeof rowSchema>>;
type Taxonomy = Pick<
  SpeciesSummary,
  'scientificName' | 'family' | 'order' | 'type'
>;

interface SilhouetteTable {
  rows: readonly SilhouetteRow[];
  /** Matches the most specific taxon: species, genus, family, order, then type. */
  resolveKey(taxonomy: Taxonomy): string;
}

export function loadSilhouettes(source: ContentSource): SilhouetteTable {
  const rows = readCsvTable(source, FILE_NAME, rowSchema);
  assertNoIssues(checkUniqueColumn(rows, 'taxon'));
  const rowsByTaxon = new Map(rows.map(row => [row.taxon, row]));

  function resolveKey({
    scientificName,
    family,
    order,
    type,
  }: Taxonomy): string {
    const taxa = [
      scientificName,
      getGenus(scientificName),
      family,
      order,
      type,
    ];
    const row = taxa
      .map(taxon => rowsByTaxon.get(taxon.toLowerCase()))
      .find(Boolean);
    if (!row) {
      const message = `no row matches ${scientificName}; add one for any of: ${taxa.join(
        ', ',
      )}`;
      throw new ContentError([{ fileName: FILE_NAME, message }]);
    }
    return row.silhouette;
  }

  return { rows, resolveKey };
}
