/** Builds the name-ordered trait table that Quick identify scores. It runs at publish time. */
import type {
  ClawFrequency,
  FootprintRecord,
  TaxonFootprint,
  TaxonFootprintTable,
} from '../../types/footprint';
import type { SpeciesSummary } from '../../types/species';
import type { ClawAnswer, SpeciesTraits } from '../../types/traitQuery';
import { sortByCommonName } from '../species/nameOrder';
import { findTaxonFootprint } from './taxonFootprint';

const MATCHING_CLAW_ANSWERS: Record<ClawFrequency, ClawAnswer[]> = {
  usually: ['yes'],
  sometimes: ['yes', 'no'],
  rarely: ['no'],
  never: ['no'],
};

function createRecordTraits(
  species: SpeciesSummary,
  { feet }: FootprintRecord,
): SpeciesTraits {
  return {
    species,
    toeCounts: feet.map(foot => foot.toeCount),
    clawAnswers: feet.flatMap(foot => MATCHING_CLAW_ANSWERS[foot.claws]),
  };
}

function createInheritedTraits(
  species: SpeciesSummary,
  taxonFootprint: TaxonFootprint | null,
): SpeciesTraits {
  if (!taxonFootprint) {
    return { species, toeCounts: [], clawAnswers: [] };
  }
  const { frontToeCount, hindToeCount, claws } = taxonFootprint;
  return {
    species,
    toeCounts: [frontToeCount ?? hindToeCount, hindToeCount],
    clawAnswers: MATCHING_CLAW_ANSWERS[claws],
  };
}

export function createSpeciesTraits(
  allSpecies: readonly SpeciesSummary[],
  records: readonly FootprintRecord[],
  taxonFootprints: TaxonFootprintTable,
): SpeciesTraits[] {
  const recordsById = new Map(
    records.map(record => [record.speciesId, record]),
  );
  return sortByCommonName(allSpecies).map(species => {
    const record = recordsById.get(species.id);
    return record
      ? createRecordTraits(species, record)
      : createInheritedTraits(
          species,
          findTaxonFootprint(taxonFootprints, species),
        );
  });
}
