/** The rows of the Animals list for a query, filters and the "Near me" switch. */
import { useEffect, useMemo, useState } from 'react';
import {
  countActiveFilters,
  filterSpecies,
  type SpeciesFilters,
} from '../domain/species/filterSpecies';
import { loadFirstSpeciesPage } from '../services/speciesService';
import type { SpeciesPresence, SpeciesSummary } from '../types/species';
import { useCatalogQuery } from './useCatalogQuery';
import { useSpeciesPresence } from './useSpeciesPresence';
import { useSpeciesSearch } from './useSpeciesSearch';

/** The divider precedes the species whose range is known only roughly. */
export type AnimalListRow = SpeciesSummary | 'divider';

interface AnimalList {
  rows: readonly AnimalListRow[];
  matchCount: number;
  totalCount: number;
}

/** Lets the first page paint before the full index is parsed. */
const INDEX_LOAD_DELAY_MS = 200;

function groupByPresence(
  species: readonly SpeciesSummary[],
  presence: SpeciesPresence,
  totalCount: number,
): AnimalList {
  const inRange = species.filter(item => presence.getLevel(item) === 'inRange');
  const sameContinent = species.filter(
    item => presence.getLevel(item) === 'sameContinent',
  );
  return {
    rows:
      sameContinent.length > 0
        ? [...inRange, 'divider', ...sameContinent]
        : inRange,
    matchCount: inRange.length + sameContinent.length,
    totalCount,
  };
}

export function useAnimalList(
  query: string,
  filters: SpeciesFilters,
  isNearbyOnly: boolean,
): AnimalList | undefined {
  const firstPage = useCatalogQuery(
    ['firstSpeciesPage'],
    loadFirstSpeciesPage,
  ).data;
  const [hasFirstPagePainted, setHasFirstPagePainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setHasFirstPagePainted(firstPage !== undefined),
      INDEX_LOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [firstPage]);

  const isFiltered =
    query !== '' || isNearbyOnly || countActiveFilters(filters) > 0;
  const searchResults = useSpeciesSearch(
    query,
    hasFirstPagePainted || isFiltered,
  );
  const presence = useSpeciesPresence(isNearbyOnly).data;

  return useMemo(() => {
    if (!firstPage) {
      return undefined;
    }
    const { totalCount } = firstPage;
    if (!isFiltered) {
      return {
        rows: searchResults ?? firstPage.species,
        matchCount: totalCount,
        totalCount,
      };
    }
    if (!searchResults) {
      return undefined;
    }
    const species = filterSpecies(searchResults, filters);
    if (!isNearbyOnly) {
      return { rows: species, matchCount: species.length, totalCount };
    }
    return presence
      ? groupByPresence(species, presence, totalCount)
      : undefined;
  }, [filters, firstPage, isFiltered, isNearbyOnly, presence, searchResults]);
}
