/** Finds the parks around a point by great-circle distance. */
import type { Coordinates } from '../../types/geography';
import type { ParkSummary } from '../../types/park';
import {
  calculateDistanceKm,
  EARTH_RADIUS_KM,
  RADIANS_PER_DEGREE,
} from '../geography/distance';

export const NEARBY_RADIUS_KM = 500;

const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export interface NearbyPark {
  park: ParkSummary;
  distanceKm: number;
}

/** Nearest first. The latitude difference rules out most parks without trigonometry. */
export function findNearbyParks(
  parks: readonly ParkSummary[],
  center: Coordinates,
): NearbyPark[] {
  const minLat = center.lat - NEARBY_RADIUS_KM / KM_PER_LATITUDE_DEGREE;
  const maxLat = center.lat + NEARBY_RADIUS_KM / KM_PER_LATITUDE_DEGREE;
  return parks
    .filter(park => park.lat >= minLat && park.lat <= maxLat)
    .map(park => ({ park, distanceKm: calculateDistanceKm(center, park) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** The nearest park at any distance, or null when `parks` is empty. */
export function findNearestPark(
  parks: readonly ParkSummary[],
  center: Coordinates,
): NearbyPark | null {
  let nearest: NearbyPark | null = null;
  for (const park of parks) {
    const distanceKm = calculateDistanceKm(center, park);
    if (!nearest || distanceKm < nearest.distanceKm) {
      nearest = { park, distanceKm };
    }
  }
  return nearest;
}
