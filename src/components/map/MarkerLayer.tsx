/** The outline map's SVG layers for markers and the user's position. */
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { MapViewport } from '../../domain/map/mapViewport';
import { buildCirclesPath } from '../../domain/map/markers';
import { MAP_SIZES, type MapColors } from '../../theme/mapColors';
import type { MapContent } from '../../types/deviceViews';

interface MarkerLayerProps {
  viewport: MapViewport;
  colors: MapColors;
  content: MapContent;
}

const HALO_RADIUS = 15;
const HALO_OPACITY = 0.25;

export default function MarkerLayer({
  viewport,
  colors,
  content: { markers = [], selectedMarkerId, userCoordinates },
}: MarkerLayerProps): ReactElement {
  const selectedMarker = markers.find(marker => marker.id === selectedMarkerId);
  return (
    <G stroke={colors.markerStroke} strokeWidth={MAP_SIZES.markerStrokeWidth}>
      {markers.length > 0 && (
        <Path
          d={buildCirclesPath(
            markers.map(marker => marker.coordinates),
            MAP_SIZES.markerRadius,
            viewport,
          )}
          fill={colors.marker}
        />
      )}
      {userCoordinates && (
        <G fill={colors.userPosition}>
          <Path
            d={buildCirclesPath([userCoordinates], HALO_RADIUS, viewport)}
            fillOpacity={HALO_OPACITY}
            stroke="none"
          />
          <Path
            d={buildCirclesPath(
              [userCoordinates],
              MAP_SIZES.userPositionRadius,
              viewport,
            )}
          />
        </G>
      )}
      {selectedMarker && (
        <Path
          d={buildCirclesPath(
            [selectedMarker.coordinates],
            MAP_SIZES.selectedMarkerRadius,
            viewport,
          )}
          fill={colors.selectedMarker}
        />
      )}
    </G>
  );
}
