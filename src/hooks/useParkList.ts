/** The rows of the Parks list for a query, a continent and the favorites toggle. */
import { useMemo } from 'react';
import { filterParks } from '../domain/parks/filterParks';
import { selectFavoriteParkIds } from '../store/favoritesSlice';
import { useAppSelector } from '../store/hooks';
import type { Continent } from '../types/geography';
import { useParkSearch, type ParkSearch } from './useParkSearch';

export interface ParkFilters {
  query: string;
  continent: Continent | null;
  isFavoritesOnly: boolean;
}

export const EMPTY_PARK_FILTERS: ParkFilters = {
  query: '',
  continent: null,
  isFavoritesOnly: false,
};

export function useParkList({
  query,
  continent,
  isFavoritesOnly,
}: ParkFilters): ParkSearch {
  const { parks: searchResults, catalogQuery } = useParkSearch(query);
  // Subscribing only while the filter is on keeps a favorite toggle from rendering the whole list.
  const favoriteIds = useAppSelector(state =>
    isFavoritesOnly ? selectFavoriteParkIds(state) : null,
  );
  const parks = useMemo(
    () => searchResults && filterParks(searchResults, continent, favoriteIds),
    [searchResults, continent, favoriteIds],
  );
  return { parks, catalogQuery };
}
