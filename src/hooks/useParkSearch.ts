/** Searches parks by name or country. An empty query returns every park. */
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { searchRecords } from '../domain/search/searchRecords';
import { loadParkIndex, loadParkSearchIndex } from '../services/parkService';
import type { ParkSummary } from '../types/park';
import { useCatalogQuery } from './useCatalogQuery';

export interface ParkSearch {
  /** Undefined until `catalogQuery` succeeds. */
  parks: readonly ParkSummary[] | undefined;
  catalogQuery: UseQueryResult;
}

export function useParkSearch(query: string): ParkSearch {
  const catalogQuery = useCatalogQuery(['parkSearch'], async catalog => ({
    index: await loadParkIndex(catalog),
    searchIndex: await loadParkSearchIndex(catalog),
  }));
  const { data } = catalogQuery;
  const parks = useMemo(
    () => data && searchRecords(data.index.parks, data.searchIndex, query),
    [data, query],
  );
  return { parks, catalogQuery };
}
