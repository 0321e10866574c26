/** The outline map's SVG layers for markers and the user's position. */
import { useMemo, type ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import {
  projectCoordinates,
  type MapViewport,
} from '../../domain/map/mapViewport';
import { MAP_SIZES, type MapColors } from '../../theme/mapColors';
import type { MapContent } from '../../types/deviceViews';
import type { Coordinates } from '../../types/geography';

interface MarkerLayerProps {
  viewport: MapViewport;
  colors: MapColors;
  content: MapContent;
}

const HALO_RADIUS = 15;
const HALO_OPACITY = 0.25;

function getCenterProps(
  coordinates: Coordinates,
  viewport: MapViewport,
): { cx: number; cy: number } {
  const { x, y } = projectCoordinates(coordinates, viewport);
  return { cx: x, cy: y };
}

export default function MarkerLayer({
  viewport,
  colors,
  content: { markers, selectedMarkerId, userCoordinates },
}: MarkerLayerProps): ReactElement {
  // Selecting one of hundreds of markers does not render the others again.
  const markerCircles = useMemo(
    () =>
      markers?.map(({ id, coordinates }) => (
        <Circle
          key={id}
          {...getCenterProps(coordinates, viewport)}
          r={MAP_SIZES.markerRadius}
        />
      )),
    [markers, viewport],
  );
  const selectedMarker = markers?.find(({ id }) => id === selectedMarkerId);
  const userCenter =
    userCoordinates && getCenterProps(userCoordinates, viewport);
  return (
    <G stroke={colors.markerStroke} strokeWidth={MAP_SIZES.markerStrokeWidth}>
      <G fill={colors.marker}>{markerCircles}</G>
      {userCenter && (
        <G fill={colors.userPosition}>
          <Circle
            {...userCenter}
            r={HALO_RADIUS}
            fillOpacity={HALO_OPACITY}
            stroke="none"
          />
          <Circle {...userCenter} r={MAP_SIZES.userPositionRadius} />
        </G>
      )}
      {selectedMarker && (
        <Circle
          {...getCenterProps(selectedMarker.coordinates, viewport)}
          r={MAP_SIZES.selectedMarkerRadius}
          fill={colors.selectedMarker}
        />
      )}
    </G>
  );
}
