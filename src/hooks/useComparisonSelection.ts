/** Which of the listed species the user has selected for a comparison. */
import { useState } from 'react';
import {
  chooseComparedSpecies,
  MAX_COMPARED_COUNT,
} from '../domain/tracks/comparison';
import type { SpeciesSummary } from '../types/species';

interface ComparisonSelection {
  selectedIds: readonly string[];
  comparedSpecies: SpeciesSummary[];
  /** Selecting more than `MAX_COMPARED_COUNT` species deselects the earliest. */
  toggleSelection: (speciesId: string) => void;
}

export function useComparisonSelection(
  rankedSpecies: readonly SpeciesSummary[],
): ComparisonSelection {
  const [storedIds, setStoredIds] = useState<string[]>([]);
  const selectedIds = storedIds.filter(speciesId =>
    rankedSpecies.some(species => species.id === speciesId),
  );

  function toggleSelection(speciesId: string): void {
    setStoredIds(
      selectedIds.includes(speciesId)
        ? selectedIds.filter(selectedId => selectedId !== speciesId)
        : [...selectedIds, speciesId].slice(-MAX_COMPARED_COUNT),
    );
  }

  return {
    selectedIds,
    comparedSpecies: chooseComparedSpecies(rankedSpecies, selectedIds),
    toggleSelection,
  };
}
