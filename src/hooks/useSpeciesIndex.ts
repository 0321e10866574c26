/** Every species' summary. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadSpeciesIndex } from '../services/speciesService';
import type { SpeciesIndex } from '../types/species';
import { useCatalogQuery } from './useCatalogQuery';

export function useSpeciesIndex(
  enabled: boolean = true,
): UseQueryResult<SpeciesIndex> {
  return useCatalogQuery(['speciesIndex'], loadSpeciesIndex, { enabled });
}
