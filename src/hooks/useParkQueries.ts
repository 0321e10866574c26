/** Catalog queries for the park index, one park, its species, and a species' parks. */
import type { UseQueryResult } from '@tanstack/react-query';
import { loadPark, loadParkIndex } from '../services/parkService';
import {
  loadParkSpecies,
  loadSpeciesParks,
} from '../services/parkSpeciesService';
import type {
  Park,
  ParkIndex,
  ParkOccurrence,
  ParkSpecies,
} from '../types/park';
import { useCatalogQuery } from './useCatalogQuery';

export function useParkIndex(): UseQueryResult<ParkIndex> {
  return useCatalogQuery(['parkIndex'], loadParkIndex);
}

export function usePark(parkId: string): UseQueryResult<Park | null> {
  return useCatalogQuery(['park', parkId], catalog =>
    loadPark(catalog, parkId),
  );
}

export function useParkSpecies(parkId: string): UseQueryResult<ParkSpecies[]> {
  return useCatalogQuery(['parkSpecies', parkId], catalog =>
    loadParkSpecies(catalog, parkId),
  );
}

export function useSpeciesParks(
  speciesId: string,
): UseQueryResult<ParkOccurrence[]> {
  return useCatalogQuery(['speciesParks', speciesId], catalog =>
    loadSpeciesParks(catalog, speciesId),
  );
}
