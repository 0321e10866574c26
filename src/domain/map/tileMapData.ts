/** The points and bounds that a Web Mercator tile map draws. */
import type { Feature, Point } from 'geojson';
import type { MapContent } from '../../types/deviceViews';
import type { Coordinates, GeoBounds } from '../../types/geography';

export type PointKind = 'marker' | 'selectedMarker' | 'userPosition';

type PointFeature = Feature<Point, { kind: PointKind; markerId?: string }>;
type PointContent = Pick<
  MapContent,
  'markers' | 'selectedMarkerId' | 'userCoordinates'
>;

const MAX_MERCATOR_LAT = 85;

function createPointFeature(
  kind: PointKind,
  { lon, lat }: Coordinates,
  markerId?: string,
): PointFeature {
  return {
    type: 'Feature',
    properties: { kind, markerId },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

export function createPointFeatures({
  markers = [],
  selectedMarkerId,
  userCoordinates,
}: PointContent): PointFeature[] {
  const features = markers.map(({ id, coordinates }) =>
    createPointFeature(
      id === selectedMarkerId ? 'selectedMarker' : 'marker',
      coordinates,
      id,
    ),
  );
  if (userCoordinates) {
    features.push(createPointFeature('userPosition', userCoordinates));
  }
  return features;
}

export function clampMercatorBounds(bounds: GeoBounds): GeoBounds {
  return {
    ...bounds,
    south: Math.max(bounds.south, -MAX_MERCATOR_LAT),
    north: Math.min(bounds.north, MAX_MERCATOR_LAT),
  };
}
