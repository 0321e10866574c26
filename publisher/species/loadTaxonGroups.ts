/** Loads the family profiles and the common names of genera and orders. */
import { getGenus } from '../../src/domain/species/taxonLookup';
import {
  familyProfileSchema,
  type FamilyProfile,
} from '../../src/types/speciesProfile';
import { assertNoIssues } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { readCsvTable } from '../content/readCsvTable';
import { checkLinkedColumn, checkUniqueColumn } from '../content/rowIssues';
import { loadSpecies, SPECIES_FILE_NAME } from './loadSpecies';
import { familyRowSchema, groupRowSchema } from './speciesRowSchemas';

interface TaxonGroups {
  familiesByName: ReadonlyMap<string, FamilyProfile>;
  groupNames: readonly { taxon: string; commonName: string }[];
}

export function loadTaxonGroups(source: ContentSource): TaxonGroups {
  const { species } = source.loadOnce(loadSpecies);
  const familyRows = readCsvTable(source, 'families.csv', familyRowSchema);
  const groupRows = readCsvTable(source, 'groups.csv', groupRowSchema);
  const families = new Set(species.map(record => record.family));
  const generaAndOrders = new Set(
    species.flatMap(record => [getGenus(record.scientificName), record.order]),
  );
  assertNoIssues([
    ...checkUniqueColumn(familyRows, 'family'),
    ...checkLinkedColumn(familyRows, 'family', families, SPECIES_FILE_NAME),
    ...checkUniqueColumn(groupRows, 'taxon'),
    ...checkLinkedColumn(
      groupRows,
      'taxon',
      generaAndOrders,
      SPECIES_FILE_NAME,
    ),
  ]);
  return {
    familiesByName: new Map(
      familyRows.map(row => [row.family, familyProfileSchema.parse(row)]),
    ),
    groupNames: groupRows,
  };
}
