/** Which species occur at the selected location. The data is null without a location. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadLocationPresence } from '../services/parkSpeciesService';
import type { SpeciesPresence } from '../types/species';
import { useCatalogQuery } from './useCatalogQuery';
import { useSelectedLocation } from './useSelectedLocation';

export function useSpeciesPresence(
  enabled: boolean = true,
): UseQueryResult<SpeciesPresence | null> {
  const location = useSelectedLocation();
  return useCatalogQuery(
    ['speciesPresence', location],
    async catalog =>
      location ? loadLocationPresence(catalog, location) : null,
    { enabled },
  );
}
