/** A species' status PDF key and videos. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadSpeciesMedia } from '../services/speciesMediaService';
import type { SpeciesMedia } from '../types/media';
import { useCatalogQuery } from './useCatalogQuery';

export function useSpeciesMedia(
  speciesId: string,
): UseQueryResult<SpeciesMedia | null> {
  return useCatalogQuery(['speciesMedia', speciesId], catalog =>
    loadSpeciesMedia(catalog, speciesId),
  );
}
