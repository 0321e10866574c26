/** Prepares the name-ordered trait table that Quick identify scores. */
import type {
  FootprintRecord,
  TaxonFootprint,
  TaxonFootprintTable,
} from '../../types/footprint';
import type { SpeciesSummary } from '../../types/species';
import type { SpeciesTraits } from '../../types/traitQuery';
import { sortByCommonName } from '../species/nameOrder';
import { findTaxonFootprint } from './taxonFootprint';

function listTaxonFeet(
  footprint: TaxonFootprint | null,
): SpeciesTraits['feet'] {
  if (!footprint) {
    return [];
  }
  const { frontToeCount, hindToeCount, claws } = footprint;
  return [
    { toeCount: frontToeCount ?? hindToeCount, claws },
    { toeCount: hindToeCount, claws },
  ];
}

export function createSpeciesTraits(
  allSpecies: readonly SpeciesSummary[],
  records: readonly FootprintRecord[],
  taxonFootprints: TaxonFootprintTable,
): SpeciesTraits[] {
  const feetBySpeciesId = new Map(
    records.map(record => [record.speciesId, record.feet]),
  );
  return sortByCommonName(allSpecies).map(species => ({
    species,
    feet:
      feetBySpeciesId.get(species.id) ??
      listTaxonFeet(findTaxonFootprint(taxonFootprints, species)),
  }));
}
