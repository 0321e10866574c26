/** Loads species.csv and profiles/*.csv, checks them and merges them into one record per species. */
import { sortByCommonName } from '../../src/domain/species/nameOrder';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { readCsvDirectory } from '../content/readCsvDirectory';
import { readCsvTable } from '../content/readCsvTable';
import {
  checkLinkedColumn,
  checkUniqueColumn,
  createRowIssue,
} from '../content/rowIssues';
import {
  checkProfileAgreement,
  checkProfileFigures,
  checkSpeciesFigures,
} from './checkFigures';
import { checkWeightPlausibility } from './checkWeightPlausibility';
import { mergeSpeciesRecord, type SpeciesRecord } from './mergeSpeciesRecord';
import {
  profileRowSchema,
  speciesRowSchema,
  type ProfileRow,
} from './speciesRowSchemas';

export type { SpeciesRecord };

interface SpeciesContent {
  /** In index order: full profiles first, then the rest, each sorted by common name. */
  species: readonly SpeciesRecord[];
  speciesByScientificName: ReadonlyMap<string, SpeciesRecord>;
}

export const SPECIES_FILE_NAME = 'species.csv';

export function loadProfileRows(source: ContentSource): ProfileRow[] {
  return readCsvDirectory(source, 'profiles', profileRowSchema);
}

export function loadSpecies(source: ContentSource): SpeciesContent {
  const speciesRows = readCsvTable(source, SPECIES_FILE_NAME, speciesRowSchema);
  const profileRows = source.loadOnce(loadProfileRows);
  const profilesByName = new Map(
    profileRows.map(row => [row.scientificName, row]),
  );
  const records = speciesRows.map(row =>
    mergeSpeciesRecord(row, profilesByName.get(row.scientificName)),
  );
  const speciesByScientificName = new Map(
    records.map(record => [record.scientificName, record]),
  );

  assertNoIssues([
    ...checkUniqueColumn(speciesRows, 'id'),
    ...checkUniqueColumn(speciesRows, 'scientificName'),
    ...checkUniqueColumn(profileRows, 'scientificName'),
    ...checkLinkedColumn(
      profileRows,
      'scientificName',
      speciesByScientificName,
      SPECIES_FILE_NAME,
    ),
    ...speciesRows.flatMap(checkSpeciesFigures),
    ...profileRows.flatMap(checkProfileFigures),
    ...records
      .filter(record => !record.isDomestic && record.continents.length === 0)
      .map(record =>
        createRowIssue(
          record,
          'continents is required unless isDomestic is true',
        ),
      ),
  ]);
  assertNoIssues([
    ...checkUniqueColumn(
      speciesRows.flatMap(({ scientificName, synonyms, fileName, rowNumber }) =>
        [scientificName, ...synonyms].map(name => ({
          name,
          fileName,
          rowNumber,
        })),
      ),
      'name',
    ),
    ...speciesRows.flatMap(row => {
      const profile = profilesByName.get(row.scientificName);
      return profile ? checkProfileAgreement(profile, row) : [];
    }),
    ...checkWeightPlausibility(records),
  ]);

  const sortedRecords = sortByCommonName(records);
  return {
    species: [
      ...sortedRecords.filter(record => record.hasFullProfile),
      ...sortedRecords.filter(record => !record.hasFullProfile),
    ],
    speciesByScientificName,
  };
}
