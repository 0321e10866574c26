/** Finds a species or a group by scientific name, in any letter case. */
import type { SpeciesIndex, SpeciesSummary } from '../../types/species';
import type { TaxonGroup } from '../../types/speciesProfile';
import type { TaxaChunk } from './speciesChunks';

const OPEN_NOMENCLATURE_PATTERN = /^(spp?|ssp|subsp)\.?$/;
const HYBRID_MARKERS = ['x', '×'];

export function getGenus(scientificName: string): string {
  return scientificName.split(' ')[0];
}

/** Splits "canis_LUPUS" to ["Canis", "lupus"], and "Canis sp." to ["Canis"]. */
export function parseScientificName(scientificName: string): string[] {
  return scientificName
    .toLowerCase()
    .split(/[\s_]+/)
    .filter(word => word !== '' && !OPEN_NOMENCLATURE_PATTERN.test(word))
    .map((word, index) =>
      index === 0 ? word[0].toUpperCase() + word.slice(1) : word,
    );
}

/**
 * A subspecies resolves to itself if the catalog ranks it as a species
 * (Canis lupus familiaris is Canis familiaris), and otherwise to its parent.
 */
export function findSpeciesByName(
  nameParts: readonly string[],
  index: SpeciesIndex,
  synonyms: TaxaChunk['synonyms'],
): SpeciesSummary | null {
  if (nameParts.some(part => HYBRID_MARKERS.includes(part))) {
    return null;
  }
  const [genus, epithet, subspecies] = nameParts;
  const binomial = `${genus} ${epithet}`;
  const candidateNames = subspecies
    ? [`${binomial} ${subspecies}`, `${genus} ${subspecies}`, binomial]
    : [binomial];
  for (const name of candidateNames) {
    const species =
      index.species.find(summary => summary.scientificName === name) ??
      index.speciesById.get(synonyms.speciesId[synonyms.synonym.indexOf(name)]);
    if (species) {
      return species;
    }
  }
  return null;
}

export function findGroupMembers(
  taxonName: string,
  species: readonly SpeciesSummary[],
): Pick<TaxonGroup, 'rank' | 'members'> | null {
  const genusPrefix = `${taxonName} `;
  const members = species.filter(
    ({ order, family, scientificName }) =>
      order === taxonName ||
      family === taxonName ||
      scientificName.startsWith(genusPrefix),
  );
  if (members.length === 0) {
    return null;
  }
  if (members[0].order === taxonName) {
    return { rank: 'order', members };
  }
  return {
    rank: members[0].family === taxonName ? 'family' : 'genus',
    members,
  };
}
