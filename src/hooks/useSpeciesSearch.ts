/** Searches species by name. An empty query returns every species; undefined means not loaded yet. */
import { useMemo } from 'react';
import { searchRecords } from '../domain/search/searchRecords';
import { loadSpeciesSearchIndex } from '../services/searchService';
import { loadSpeciesIndex } from '../services/speciesService';
import type { SpeciesSummary } from '../types/species';
import { useCatalogQuery } from './useCatalogQuery';

export function useSpeciesSearch(
  query: string,
  enabled: boolean = true,
): readonly SpeciesSummary[] | undefined {
  // The search index refers to list positions, so both must come from the same catalog.
  const { data } = useCatalogQuery(
    ['speciesSearchIndex'],
    async catalog => ({
      species: (await loadSpeciesIndex(catalog)).species,
      searchIndex: await loadSpeciesSearchIndex(catalog),
    }),
    { enabled },
  );
  return useMemo(
    () => data && searchRecords(data.species, data.searchIndex, query),
    [data, query],
  );
}
