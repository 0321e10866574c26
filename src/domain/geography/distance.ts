/** Great-circle distance on a spherical Earth. */
import type { Coordinates } from '../../types/geography';

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function calculateDistanceKm(
  origin: Coordinates,
  destination: Coordinates,
): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lonDifference = (destination.lon - origin.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) *
      Math.cos(destinationLat) *
      Math.sin(lonDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
