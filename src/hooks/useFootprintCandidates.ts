/** Every species that has a footprint record, with that record. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadFootprintCandidates } from '../services/trackService';
import type { FootprintCandidate } from '../types/footprint';
import { useCatalogQuery } from './useCatalogQuery';

export function useFootprintCandidates(): UseQueryResult<FootprintCandidate[]> {
  return useCatalogQuery(['footprintCandidates'], loadFootprintCandidates);
}
