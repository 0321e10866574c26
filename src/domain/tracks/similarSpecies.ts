/** Lookups in the table of species whose footprints are easily confused. */
import type { SimilarSpeciesPair } from '../../types/footprint';
import type { SpeciesPresence, SpeciesSummary } from '../../types/species';

interface SimilarSpecies {
  speciesId: string;
  diagnosticTrait: string;
}

export function listSimilarSpecies(
  pairs: readonly SimilarSpeciesPair[],
  speciesId: string,
): SimilarSpecies[] {
  return pairs
    .filter(({ speciesIds }) => speciesIds.includes(speciesId))
    .map(({ speciesIds: [firstId, secondId], diagnosticTrait }) => ({
      speciesId: firstId === speciesId ? secondId : firstId,
      diagnosticTrait,
    }));
}

/** The order of the two ids does not matter. Null when the pair is not listed. */
export function findDiagnosticTrait(
  pairs: readonly SimilarSpeciesPair[],
  firstSpeciesId: string,
  secondSpeciesId: string,
): string | null {
  const similarSpecies = listSimilarSpecies(pairs, firstSpeciesId).find(
    ({ speciesId }) => speciesId === secondSpeciesId,
  );
  return similarSpecies?.diagnosticTrait ?? null;
}

export function moveOutOfRangeLast<Item extends { species: SpeciesSummary }>(
  items: readonly Item[],
  presence: SpeciesPresence | null,
): Item[] {
  function isOutOfRange({ species }: Item): boolean {
    return presence?.getLevel(species) === 'outOfRange';
  }
  return [
    ...items.filter(item => !isOutOfRange(item)),
    ...items.filter(isOutOfRange),
  ];
}
