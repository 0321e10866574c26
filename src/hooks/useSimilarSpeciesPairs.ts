/** The table of species whose footprints are easily confused. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadSimilarSpeciesPairs } from '../services/trackService';
import type { SimilarSpeciesPair } from '../types/footprint';
import { useCatalogQuery } from './useCatalogQuery';

export function useSimilarSpeciesPairs(): UseQueryResult<SimilarSpeciesPair[]> {
  return useCatalogQuery(['similarSpeciesPairs'], loadSimilarSpeciesPairs);
}
