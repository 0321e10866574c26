/** Hit-tests the outline map's markers. */
import { least } from 'd3-array';
import type { MapMarker } from '../../types/deviceViews';
import type { DrawingPoint } from '../../types/drawing';
import { projectCoordinates, type MapViewport } from './mapViewport';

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
