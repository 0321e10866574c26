/** Loads data from the active catalog, and again when the catalog is replaced. */
import {
  hashKey,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCatalog } from '../context/CatalogContext';
import type { Catalog } from '../types/catalog';

interface CatalogQueryOptions {
  enabled?: boolean;
}

export function useCatalogQuery<Data>(
  queryKey: QueryKey,
  loadData: (catalog: Catalog) => Promise<Data>,
  { enabled = true }: CatalogQueryOptions = {},
): UseQueryResult<Data> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['catalog', catalog.version, queryKey],
    queryFn: () => loadData(catalog),
    enabled,
    // While a replaced catalog loads, the previous data keeps screens mounted and scrolled.
    placeholderData: (previousData, previousQuery) =>
      enabled &&
      hashKey(previousQuery?.queryKey[2] as QueryKey) === hashKey(queryKey)
        ? previousData
        : undefined,
  });
}
