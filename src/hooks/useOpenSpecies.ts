/** A stable callback that opens a species' page, for memoized list rows. */
import { useCallback } from 'react';
import type { SpeciesSummary } from '../types/species';
import { useAppNavigation } from './useAppNavigation';

export function useOpenSpecies(): (species: SpeciesSummary) => void {
  const navigation = useAppNavigation();
  return useCallback(
    species => navigation.push('SpeciesDetail', { speciesId: species.id }),
    [navigation],
  );
}
