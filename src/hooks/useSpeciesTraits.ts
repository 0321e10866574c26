/** The name-ordered trait table of every species. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadSpeciesTraits } from '../services/trackService';
import type { SpeciesTraits } from '../types/traitQuery';
import { useCatalogQuery } from './useCatalogQuery';

export function useSpeciesTraits(): UseQueryResult<SpeciesTraits[]> {
  return useCatalogQuery(['speciesTraits'], loadSpeciesTraits);
}
