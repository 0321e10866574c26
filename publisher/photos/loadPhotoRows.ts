/** Loads the photo table and checks that every subject is a species or park of the catalog. */
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { checkLinkedColumn } from '../content/rowIssues';
import { loadParks, PARKS_FILE_NAME } from '../parks/loadParks';
import { loadSpecies, SPECIES_FILE_NAME } from '../species/loadSpecies';
import { readPhotoTable, type PhotoRow } from './readPhotoTable';

export function loadPhotoRows(source: ContentSource): PhotoRow[] {
  const rows = source.loadOnce(readPhotoTable);
  assertNoIssues([
    ...checkLinkedColumn(
      rows.filter(row => row.kind !== 'park'),
      'subject',
      source.loadOnce(loadSpecies).speciesByScientificName,
      SPECIES_FILE_NAME,
    ),
    ...checkLinkedColumn(
      rows.filter(row => row.kind === 'park'),
      'subject',
      new Set(source.loadOnce(loadParks).map(park => park.id)),
      PARKS_FILE_NAME,
    ),
  ]);
  return rows;
}
