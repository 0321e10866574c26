/** Which species occur at the selected location. The data is null without a location. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadSpeciesPresence } from '../services/rangeService';
import type { SpeciesPresence } from '../types/species';
import { useCatalogQuery } from './useCatalogQuery';
import { useSelectedLocation } from './useSelectedLocation';

export function useSpeciesPresence(
  enabled: boolean = true,
): UseQueryResult<SpeciesPresence | null> {
  const coordinates = useSelectedLocation()?.coordinates;
  return useCatalogQuery(
    ['speciesPresence', coordinates],
    async catalog =>
      coordinates ? loadSpeciesPresence(catalog, coordinates) : null,
    { enabled },
  );
}
