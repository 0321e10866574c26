/** Catalog queries of the Tracks section, Life size and Compare. */
import type { UseQueryResult } from '@tanstack/react-query';
import {
  loadFootprintComparison,
  loadIllustratedRecord,
  loadSimilarCandidates,
  loadSpeciesTracks,
} from '../services/trackPageService';
import type {
  FootprintComparison,
  IllustratedRecord,
  SimilarCandidate,
  SpeciesTracks,
} from '../types/footprint';
import type { SpeciesSummary } from '../types/species';
import { useCatalogQuery } from './useCatalogQuery';

export function useIllustratedRecord(
  speciesId: string,
): UseQueryResult<IllustratedRecord | null> {
  return useCatalogQuery(['illustratedRecord', speciesId], catalog =>
    loadIllustratedRecord(catalog, speciesId),
  );
}

export function useSpeciesTracks(
  species: SpeciesSummary,
): UseQueryResult<SpeciesTracks | null> {
  return useCatalogQuery(
    ['speciesTracks', species.id],
    catalog => loadSpeciesTracks(catalog, species),
    { enabled: species.pawIllustrationKey !== null },
  );
}

export function useSimilarCandidates(
  speciesId: string,
): UseQueryResult<SimilarCandidate[]> {
  return useCatalogQuery(['similarCandidates', speciesId], catalog =>
    loadSimilarCandidates(catalog, speciesId),
  );
}

export function useFootprintComparison(
  speciesIds: readonly string[],
): UseQueryResult<FootprintComparison> {
  return useCatalogQuery(['footprintComparison', speciesIds], catalog =>
    loadFootprintComparison(catalog, speciesIds),
  );
}
