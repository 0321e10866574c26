/** Checks each pairing of a park with a species, from the featured tables or a survey. */
import type { SpeciesSummary } from '../../src/types/species';
import type { ContentIssue } from '../content/ContentError';
import type { CsvRow } from '../content/readCsvTable';
import {
  checkLinkedColumn,
  checkUniqueColumn,
  createRowIssue,
} from '../content/rowIssues';
import { SPECIES_FILE_NAME } from '../species/loadSpecies';
import type { FeaturedRow, ParkRow } from './parkRowSchemas';

type SpeciesPairing = CsvRow<{
  parkId: string;
  scientificName: string;
  isIntroduced: boolean;
}>;
type SpeciesByName = ReadonlyMap<
  string,
  Pick<SpeciesSummary, 'continents' | 'isDomestic'>
>;

export function listSignaturePairings(row: FeaturedRow): SpeciesPairing[] {
  return row.scientificNames.map(scientificName => ({
    ...row,
    scientificName,
    isIntroduced: row.introducedNames.includes(scientificName),
  }));
}

function checkContinent(
  pairing: SpeciesPairing,
  parksById: ReadonlyMap<string, ParkRow>,
  speciesByName: SpeciesByName,
): ContentIssue[] {
  const park = parksById.get(pairing.parkId);
  const species = speciesByName.get(pairing.scientificName);
  if (
    !park ||
    !species ||
    pairing.isIntroduced ||
    species.isDomestic ||
    species.continents.includes(park.continent)
  ) {
    return [];
  }
  const speciesContinents = species.continents.join(', ');
  return [
    createRowIssue(
      pairing,
      `scientificName "${pairing.scientificName}" occurs in ${speciesContinents}, but parkId "${park.id}" is in ${park.continent}; correct the name or mark the species as introduced`,
    ),
  ];
}

export function checkSpeciesPairings(
  pairings: readonly SpeciesPairing[],
  parksById: ReadonlyMap<string, ParkRow>,
  speciesByName: SpeciesByName,
): ContentIssue[] {
  const keyedRows = pairings.map(row => ({
    ...row,
    pairing: `${row.parkId}: ${row.scientificName}`,
  }));
  return [
    ...checkLinkedColumn(
      pairings,
      'scientificName',
      speciesByName,
      SPECIES_FILE_NAME,
    ),
    ...checkUniqueColumn(keyedRows, 'pairing'),
    ...pairings.flatMap(pairing =>
      checkContinent(pairing, parksById, speciesByName),
    ),
  ];
}
