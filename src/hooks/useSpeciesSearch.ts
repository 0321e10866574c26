/** Searches species by name. An empty query returns every species; undefined means not loaded yet. */
import { useMemo } from 'react';
import { searchRecords } from '../domain/search/searchRecords';
import { loadSpeciesSearchIndex } from '../services/searchService';
import type { SpeciesSummary } from '../types/species';
import { useCatalogQuery } from './useCatalogQuery';
import { useSpeciesIndex } from './useSpeciesIndex';

export function useSpeciesSearch(
  query: string,
  enabled: boolean = true,
): readonly SpeciesSummary[] | undefined {
  const species = useSpeciesIndex(enabled).data?.species;
  // Loading the two chunks in separate tasks keeps the JavaScript thread responsive.
  const searchIndex = useCatalogQuery(
    ['speciesSearchIndex'],
    loadSpeciesSearchIndex,
    { enabled: species !== undefined },
  ).data;
  return useMemo(
    () => species && searchIndex && searchRecords(species, searchIndex, query),
    [species, searchIndex, query],
  );
}
