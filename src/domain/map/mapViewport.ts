/** The outline map's equirectangular projection, with its scale fitted to the framed latitudes. */
import type { DrawingPoint, DrawingSize } from '../../types/drawing';
import type { Coordinates, GeoBounds } from '../../types/geography';
import { calculateFitScale } from '../drawing/box';
import { RADIANS_PER_DEGREE } from '../geography/distance';

export interface MapViewport extends DrawingSize {
  /** `lon` is not wrapped, so it can lie outside ±180. */
  center: Coordinates;
  pointsPerLon: number;
  pointsPerLat: number;
}

export const WORLD_SPAN_DEGREES = 360;

/** Keeps polar maps from becoming too narrow. */
const MIN_LON_SCALE = 0.35;
/** Wider bounds get the proportions of a whole world map. */
const MIN_WORLD_MAP_SPAN_DEGREES = 240;
/** A small range is shown with this much of its surroundings. */
const MIN_RANGE_SPAN_DEGREES = 14;

/** The mean cosine of the latitudes from `south` to `north`. */
function calculateLonScale(south: number, north: number): number {
  const southRadians = south * RADIANS_PER_DEGREE;
  const northRadians = north * RADIANS_PER_DEGREE;
  const meanCosine =
    (Math.sin(northRadians) - Math.sin(southRadians)) /
    (northRadians - southRadians);
  return Math.max(meanCosine, MIN_LON_SCALE);
}

export function fitViewport(
  bounds: GeoBounds,
  { width, height }: DrawingSize,
  padding: number,
): MapViewport {
  const { west, south, east, north } = bounds;
  if (!(east > west && north > south)) {
    throw new RangeError(
      `bounds must have a positive area, received ${JSON.stringify(bounds)}`,
    );
  }
  const lonScale =
    east - west > MIN_WORLD_MAP_SPAN_DEGREES
      ? calculateLonScale(-90, 90)
      : calculateLonScale(south, north);
  const pointsPerLat = calculateFitScale(
    { width: (east - west) * lonScale, height: north - south },
    {
      width: Math.max(width - 2 * padding, 1),
      height: Math.max(height - 2 * padding, 1),
    },
  );
  // Keeps the space beyond a pole out of view.
  const maxCenterLat = Math.max(90 - height / 2 / pointsPerLat, 0);
  return {
    width,
    height,
    center: {
      lon: (west + east) / 2,
      lat: Math.max(-maxCenterLat, Math.min((south + north) / 2, maxCenterLat)),
    },
    pointsPerLon: pointsPerLat * lonScale,
    pointsPerLat,
  };
}

/** Widens the bounds of a small range, so that its surroundings are recognizable. */
export function frameRangeBounds({
  west,
  south,
  east,
  north,
}: GeoBounds): GeoBounds {
  const lonMargin = Math.max(MIN_RANGE_SPAN_DEGREES - (east - west), 0) / 2;
  const latMargin = Math.max(MIN_RANGE_SPAN_DEGREES - (north - south), 0) / 2;
  const lonOffset = west - lonMargin < -180 ? WORLD_SPAN_DEGREES : 0;
  return {
    west: west - lonMargin + lonOffset,
    south: Math.max(south - latMargin, -90),
    east: east + lonMargin + lonOffset,
    north: Math.min(north + latMargin, 90),
  };
}

/** The result is neither wrapped at the antimeridian nor limited to the poles. */
export function calculateVisibleBounds(viewport: MapViewport): GeoBounds {
  const lonRadius = viewport.width / 2 / viewport.pointsPerLon;
  const latRadius = viewport.height / 2 / viewport.pointsPerLat;
  const { lon, lat } = viewport.center;
  return {
    west: lon - lonRadius,
    south: lat - latRadius,
    east: lon + lonRadius,
    north: lat + latRadius,
  };
}

/** Returns the equivalent longitude from -180 up to 180. */
export function wrapLongitude(lon: number): number {
  return lon - WORLD_SPAN_DEGREES * Math.round(lon / WORLD_SPAN_DEGREES);
}

export function projectLongitude(lon: number, viewport: MapViewport): number {
  return (
    viewport.width / 2 + (lon - viewport.center.lon) * viewport.pointsPerLon
  );
}

export function projectLatitude(lat: number, viewport: MapViewport): number {
  return (
    viewport.height / 2 - (lat - viewport.center.lat) * viewport.pointsPerLat
  );
}

/** Projects onto the copy of the world that is nearest to the viewport's center. */
export function projectCoordinates(
  { lon, lat }: Coordinates,
  viewport: MapViewport,
): DrawingPoint {
  const nearestLon =
    viewport.center.lon + wrapLongitude(lon - viewport.center.lon);
  return {
    x: projectLongitude(nearestLon, viewport),
    y: projectLatitude(lat, viewport),
  };
}
