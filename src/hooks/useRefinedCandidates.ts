/** Matches candidates to the catalog, and refines them by the selected location and the measured size. */
import type { UseQueryResult } from '@tanstack/react-query';
import {
  refineCandidates,
  type RefinedCandidate,
} from '../domain/identify/refineCandidates';
import { loadSpeciesPresence } from '../services/rangeService';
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
  const coordinates = useSelectedLocation()?.coordinates;
  const query = {
    lengthMm: observation.printLengthMm,
    widthMm: observation.printWidthMm,
    substrate: observation.substrate,
  };
  return useCatalogQuery(
    ['refinedCandidates', id, coordinates, query],
    async catalog => {
      const resolvedCandidates = await Promise.all(
        candidates.map(async candidate => ({
          ...candidate,
          taxon: await findTaxon(catalog, candidate.scientificName),
        })),
      );
      const presence = coordinates
        ? await loadSpeciesPresence(catalog, coordinates)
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
