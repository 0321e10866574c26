/** One species' full record. The data is null for an unknown id. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadSpeciesProfile } from '../services/speciesService';
import type { SpeciesProfile } from '../types/speciesProfile';
import { useCatalogQuery } from './useCatalogQuery';

export function useSpeciesProfile(
  speciesId: string,
): UseQueryResult<SpeciesProfile | null> {
  return useCatalogQuery(['speciesProfile', speciesId], catalog =>
    loadSpeciesProfile(catalog, speciesId),
  );
}
