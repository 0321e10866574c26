/** The Nearby map: the search area, a marker for each park, and the tapped marker's panel. */
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateNearbyBounds } from '../../domain/parks/nearbyBounds';
import { findNearbyParks } from '../../domain/parks/nearbyParks';
import {
  formatParkDistance,
  formatShortParkName,
} from '../../domain/parks/parkLabels';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSelectedLocation } from '../../hooks/useSelectedLocation';
import { useSetting } from '../../hooks/useSettings';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import type { Coordinates } from '../../types/geography';
import type { ParkSummary } from '../../types/park';
import MapButton from '../map/MapButton';
import MapPanel from '../map/MapPanel';
import MarkerInfoPanel from './MarkerInfoPanel';

interface NearbyMapProps {
  parks: readonly ParkSummary[];
  center: Coordinates;
  /** Its marker is highlighted until another one is tapped. */
  centerParkId?: string;
  isFullScreen?: boolean;
}

/** The panel floats at the top, because the zoom buttons and the attribution are at the bottom. */
const FLOATING_PANEL_TOP = 40;

export default function NearbyMap({
  parks,
  center,
  centerParkId,
  isFullScreen = false,
}: NearbyMapProps): ReactElement {
  const navigation = useAppNavigation();
  const unitSystem = useSetting('unitSystem');
  const userCoordinates = useSelectedLocation()?.coordinates;
  const [selectedParkId, setSelectedParkId] = useState<string>();
  const bounds = useMemo(() => calculateNearbyBounds(center), [center]);
  const nearbyParks = useMemo(
    () => findNearbyParks(parks, center),
    [parks, center],
  );
  const markers = useMemo(
    () =>
      nearbyParks.map(({ park }) => ({
        id: park.id,
        label: formatShortParkName(park),
        coordinates: { lat: park.lat, lon: park.lon },
      })),
    [nearbyParks],
  );
  const selection = nearbyParks.find(({ park }) => park.id === selectedParkId);
  return (
    <>
      <View style={isFullScreen && styles.fullScreenMap}>
        <MapPanel
          accessibilityLabel={`Map of ${formatCount(
            markers.length,
            'nearby park',
          )}`}
          bounds={bounds}
          markers={markers}
          selectedMarkerId={selection?.park.id ?? centerParkId}
          userCoordinates={userCoordinates}
          isInteractive={isFullScreen}
          isFullScreen={isFullScreen}
          onMarkerPress={setSelectedParkId}
        />
        {!isFullScreen && (
          <MapButton
            icon="arrow-expand"
            label="Open full-screen map"
            style={styles.expandButton}
            onPress={() =>
              navigation.push('NearbyMap', { center, centerParkId })
            }
          />
        )}
      </View>
      {selection && (
        <View style={isFullScreen && styles.floatingPanel}>
          <MarkerInfoPanel
            park={selection.park}
            detail={formatParkDistance(selection, unitSystem)}
            onClose={() => setSelectedParkId(undefined)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullScreenMap: { flex: 1 },
  expandButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  floatingPanel: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    top: FLOATING_PANEL_TOP,
    paddingHorizontal: SPACING.sm,
  },
});
