/** Ranks species for a footprint query at the selected location. */
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  rankSpeciesByFootprint,
  type FootprintRankingOptions,
} from '../domain/tracks/rankSpeciesByFootprint';
import type { FootprintMatch, FootprintQuery } from '../types/footprint';
import { useFootprintCandidates } from './useFootprintCandidates';
import { useSpeciesPresence } from './useSpeciesPresence';

interface FootprintRanking {
  /** Empty until `catalogQuery` succeeds. */
  matches: FootprintMatch[];
  /** The catalog load that is pending or has failed, for a QueryBoundary. */
  catalogQuery: UseQueryResult<unknown>;
}

/** Ranks again whenever `query` or `priorConfidences` is a new object. */
export function useFootprintRanking(
  query: FootprintQuery,
  { maxResults, priorConfidences }: Omit<FootprintRankingOptions, 'presence'>,
): FootprintRanking {
  const candidatesQuery = useFootprintCandidates();
  const presenceQuery = useSpeciesPresence();
  const candidates = candidatesQuery.data;
  const presence = presenceQuery.data;

  const matches = useMemo(() => {
    if (candidates === undefined || presence === undefined) {
      return [];
    }
    return rankSpeciesByFootprint(candidates, query, {
      maxResults,
      presence,
      priorConfidences,
    });
  }, [candidates, maxResults, presence, priorConfidences, query]);

  return {
    matches,
    catalogQuery: candidatesQuery.isSuccess ? presenceQuery : candidatesQuery,
  };
}
