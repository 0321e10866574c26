/** Chooses the species of a comparison and lists their diagnostic traits. */
import type {
  DiagnosticTrait,
  SimilarSpeciesPair,
} from '../../types/footprint';
import type { SpeciesSummary } from '../../types/species';
import { findDiagnosticTrait } from './similarSpecies';

const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

/** Without a selection, returns the top-ranked species. A single selection is paired with the first. */
export function chooseComparedSpecies(
  rankedSpecies: readonly SpeciesSummary[],
  selectedIds: readonly string[],
): SpeciesSummary[] {
  const selectedSpecies = rankedSpecies.filter(({ id }) =>
    selectedIds.includes(id),
  );
  const otherSpecies = rankedSpecies.filter(
    ({ id }) => !selectedIds.includes(id),
  );
  const comparedCount =
    selectedSpecies.length === 0
      ? MAX_COMPARED_COUNT
      : Math.max(MIN_COMPARED_COUNT, selectedSpecies.length);
  return [...selectedSpecies, ...otherSpecies].slice(0, comparedCount);
}

export function listDiagnosticTraits(
  species: readonly SpeciesSummary[],
  pairs: readonly SimilarSpeciesPair[],
): DiagnosticTrait[] {
  return species.flatMap((firstSpecies, index) =>
    species.slice(index + 1).flatMap(secondSpecies => {
      const text = findDiagnosticTrait(
        pairs,
        firstSpecies.id,
        secondSpecies.id,
      );
      return text === null ? [] : { firstSpecies, secondSpecies, text };
    }),
  );
}
