/** Draws and hit-tests the outline map's markers. */
import { least } from 'd3-array';
import type { MapMarker } from '../../types/deviceViews';
import type { DrawingPoint } from '../../types/drawing';
import type { Coordinates } from '../../types/geography';
import { formatPathPoint } from './geometryPath';
import { projectCoordinates, type MapViewport } from './mapViewport';

/** One path for all circles, so hundreds of markers cost one native view. */
export function buildCirclesPath(
  centers: readonly Coordinates[],
  radius: number,
  viewport: MapViewport,
): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(center => projectCoordinates(center, viewport))
    .map(
      ({ x, y }) =>
        `M${formatPathPoint(x - radius, y)}${arc} ${2 * radius} 0${arc} ${
          -2 * radius
        } 0Z`,
    )
    .join('');
}

export function findNearestMarker(
  markers: readonly MapMarker[],
  point: DrawingPoint,
  viewport: MapViewport,
  maxDistance: number,
): MapMarker | undefined {
  function calculateDistance({ coordinates }: MapMarker): number {
    const { x, y } = projectCoordinates(coordinates, viewport);
    return Math.hypot(x - point.x, y - point.y);
  }
  return least(
    markers.filter(marker => calculateDistance(marker) <= maxDistance),
    calculateDistance,
  );
}
