/** Loads content/similar-species.csv: confusable pairs and the diagnostic trait of each. */
import { z } from 'zod';
import type { SimilarSpeciesPair } from '../../src/types/footprint';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { textCell } from '../content/csvCells';
import { readCsvTable } from '../content/readCsvTable';
import {
  checkLinkedColumn,
  checkUniqueColumn,
  createRowIssue,
} from '../content/rowIssues';
import { loadSpecies } from '../species/loadSpecies';
import { loadFootprintRows } from './loadFootprintRows';

const MEASUREMENT_PATTERN = /\d\s*(mm|cm|m|in|inch|inches|ft|feet)\b/i;

const pairRowSchema = z.object({
  scientificName: textCell,
  similarScientificName: textCell,
  diagnosticTrait: textCell.refine(
    text => !MEASUREMENT_PATTERN.test(text),
    'expected no measurement, because prose is not converted between unit systems',
  ),
});

export function loadSimilarSpecies(
  source: ContentSource,
): SimilarSpeciesPair[] {
  const rows = readCsvTable(source, 'similar-species.csv', pairRowSchema).map(
    row => ({
      ...row,
      pair: [row.scientificName, row.similarScientificName].sort().join(' / '),
    }),
  );
  const footprintRows = source.loadOnce(loadFootprintRows);
  assertNoIssues([
    ...checkLinkedColumn(rows, 'scientificName', footprintRows, 'tracks.csv'),
    ...checkLinkedColumn(
      rows,
      'similarScientificName',
      footprintRows,
      'tracks.csv',
    ),
    ...checkUniqueColumn(rows, 'pair'),
    ...rows
      .filter(row => row.scientificName === row.similarScientificName)
      .map(row =>
        createRowIssue(row, `"${row.scientificName}" is paired with itself`),
      ),
  ]);

  const { speciesByScientificName } = source.loadOnce(loadSpecies);
  return rows.flatMap(row => {
    const first = speciesByScientificName.get(row.scientificName);
    const second = speciesByScientificName.get(row.similarScientificName);
    // loadFootprintRecords reports a name in tracks.csv that species.csv lacks.
    return first && second
      ? {
          speciesIds: [first.id, second.id],
          diagnosticTrait: row.diagnosticTrait,
        }
      : [];
  });
}
