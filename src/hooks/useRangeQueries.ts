/** Catalog queries for a species' range and the world outline. */
import type { UseQueryResult } from '@tanstack/react-query';
import type { MultiPolygon } from 'geojson';
import { frameRangeBounds } from '../domain/map/mapViewport';
import { loadSpeciesRange, loadWorldOutline } from '../services/rangeService';
import type { SpeciesRange } from '../types/speciesRange';
import { useCatalogQuery } from './useCatalogQuery';

/** The range's `bounds` are those that a map should show. */
export function useSpeciesRange(
  speciesId: string,
): UseQueryResult<SpeciesRange | null> {
  return useCatalogQuery(['speciesRange', speciesId], async catalog => {
    const range = await loadSpeciesRange(catalog, speciesId);
    return range && { ...range, bounds: frameRangeBounds(range.bounds) };
  });
}

export function useWorldOutline(): UseQueryResult<MultiPolygon> {
  return useCatalogQuery(['worldOutline'], loadWorldOutline);
}
