/** Species for the journal's picker. With no query, those of the latest entries come first. */
import { useMemo } from 'react';
import type { SpeciesSummary } from '../types/species';
import { useJournalEntries } from './useJournalEntries';
import { useSpeciesIndex } from './useSpeciesIndex';
import { useSpeciesSearch } from './useSpeciesSearch';

export function useSpeciesChoices(
  query: string,
): readonly SpeciesSummary[] | undefined {
  const entries = useJournalEntries();
  const speciesIndex = useSpeciesIndex().data;
  const matches = useSpeciesSearch(query);
  const defaultChoices = useMemo(() => {
    if (!speciesIndex) {
      return undefined;
    }
    const recordedSpecies = entries.flatMap(
      entry => speciesIndex.speciesById.get(entry.speciesId) ?? [],
    );
    return [...new Set([...recordedSpecies, ...speciesIndex.species])];
  }, [entries, speciesIndex]);
  return query.trim() === '' ? defaultChoices : matches;
}
