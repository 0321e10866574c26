/** Matches candidates to the catalog, and refines them by the selected location and the measured size. */
import type { UseQueryResult } from '@tanstack/react-query';
import {
  refineCandidates,
  type RefinedCandidate,
} from '../domain/identify/refineCandidates';
import { loadLocationPresence } from '../services/parkSpeciesService';
import { findTaxon } from '../services/speciesService';
import { loadFootprintCandidates } from '../services/trackService';
import type { IdentifyAttempt } from '../types/identifyAttempt';
import type { Observation } from '../types/observation';
import { useCatalogQuery } from './useCatalogQuery';
import { useSelectedLocation } from './useSelectedLocation';

export function useRefinedCandidates(
  { id, mode, candidates }: IdentifyAttempt,
  observation: Observation,
): UseQueryResult<RefinedCandidate[]> {
  const location = useSelectedLocation();
  const query = {
    lengthMm: observation.printLengthMm,
    widthMm: observation.printWidthMm,
    uncertaintyMm: observation.printUncertaintyMm,
    substrate: observation.substrate,
  };
  return useCatalogQuery(
    ['refinedCandidates', id, location, query],
    async catalog => {
      const resolvedCandidates = await Promise.all(
        candidates.map(async candidate => ({
          ...candidate,
          taxon: await findTaxon(catalog, candidate.scientificName),
        })),
      );
      const presence = location
        ? await loadLocationPresence(catalog, location)
        : null;
      const footprints = await loadFootprintCandidates(catalog);
      return refineCandidates(resolvedCandidates, {
        mode,
        presence,
        footprints,
        query,
      });
    },
  );
}
