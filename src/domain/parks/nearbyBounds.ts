/** Frames the Nearby map without revealing the exact center through its tile requests. */
import type { Coordinates, GeoBounds } from '../../types/geography';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '../geography/distance';
import { NEARBY_RADIUS_KM } from './nearbyParks';

const ROUNDING_STEP_DEGREES = 0.5;
/** Rounding both coordinates by `ROUNDING_STEP_DEGREES` moves a point by less than this. */
const MAX_ROUNDING_ERROR_KM = 40;
const ANGULAR_RADIUS =
  (NEARBY_RADIUS_KM + MAX_ROUNDING_ERROR_KM) / EARTH_RADIUS_KM;

function roundDegrees(degrees: number): number {
  return Math.round(degrees / ROUNDING_STEP_DEGREES) * ROUNDING_STEP_DEGREES;
}

/** The box contains the whole search circle, and depends only on the rounded `center`. */
export function calculateNearbyBounds(center: Coordinates): GeoBounds {
  const lat = roundDegrees(center.lat);
  const lon = roundDegrees(center.lon);
  const latRadius = ANGULAR_RADIUS / RADIANS_PER_DEGREE;
  const south = Math.max(lat - latRadius, -90);
  const north = Math.min(lat + latRadius, 90);
  const containsPole = south === -90 || north === 90;
  if (containsPole) {
    return { west: -180, south, east: 180, north };
  }
  const lonRadius =
    Math.asin(Math.sin(ANGULAR_RADIUS) / Math.cos(lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  const unwrappedLon = lon - lonRadius < -180 ? lon + 360 : lon;
  return {
    west: unwrappedLon - lonRadius,
    south,
    east: unwrappedLon + lonRadius,
    north,
  };
}
