/** Searches towns and parks offline. The result is undefined for an empty query. */
import { useMemo } from 'react';
import { searchTowns } from '../domain/geography/towns';
import { createParkLocation } from '../domain/parks/parkLocation';
import { normalizeText } from '../domain/search/normalizeText';
import { searchRecords } from '../domain/search/searchRecords';
import { loadParkIndex, loadParkSearchIndex } from '../services/parkService';
import { loadTownIndex } from '../services/searchService';
import type { SelectedLocation } from '../types/geography';
import { useCatalogQuery } from './useCatalogQuery';

interface LocationResult {
  location: SelectedLocation;
  description: string;
}

const MAX_RESULTS_PER_KIND = 8;

/** Orders towns and parks together: whole name, then whole words, then prefix, then fuzzy matches. */
function scoreName({ location }: LocationResult, phrase: string): number {
  const name = ` ${normalizeText(location.name)} `;
  return [
    name === ` ${phrase} `,
    name.includes(` ${phrase} `),
    name.includes(` ${phrase}`),
  ].filter(Boolean).length;
}

export function useLocationSearch(query: string): LocationResult[] | undefined {
  const indexes = useCatalogQuery(['locationIndexes'], catalog =>
    Promise.all([
      loadTownIndex(catalog),
      loadParkIndex(catalog),
      loadParkSearchIndex(catalog),
    ]),
  ).data;

  return useMemo(() => {
    // A region after a comma, as in "Boulder, Colorado", is ignored: each result names its region.
    const phrase = normalizeText(query.split(',')[0]);
    if (!indexes || phrase === '') {
      return undefined;
    }
    const [townIndex, { parks }, parkSearchIndex] = indexes;
    const townResults = searchTowns(
      townIndex,
      phrase,
      MAX_RESULTS_PER_KIND,
    ).map(
      ({ name, regionName, coordinates }): LocationResult => ({
        location: { source: 'town', name, coordinates, parkId: null },
        description: regionName,
      }),
    );
    const parkResults = searchRecords(parks, parkSearchIndex, phrase)
      .slice(0, MAX_RESULTS_PER_KIND)
      .map(
        (park): LocationResult => ({
          location: createParkLocation(park),
          description: park.country,
        }),
      );
    return [...townResults, ...parkResults].sort(
      (left, right) => scoreName(right, phrase) - scoreName(left, phrase),
    );
  }, [indexes, query]);
}
