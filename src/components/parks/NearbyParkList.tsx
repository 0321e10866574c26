/** The parks around a location, nearest first, under a map that scrolls with them. */
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import {
  findNearbyParks,
  findNearestPark,
  NEARBY_RADIUS_KM,
  type NearbyPark,
} from '../../domain/parks/nearbyParks';
import { formatParkDistance } from '../../domain/parks/parkLabels';
import { formatMeasurement } from '../../domain/units/formatMeasurement';
import { formatCount } from '../../domain/units/formatNumber';
import { useSetting } from '../../hooks/useSettings';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import type { Coordinates } from '../../types/geography';
import type { ParkSummary } from '../../types/park';
import AppText from '../common/AppText';
import NearbyMap from './NearbyMap';
import ParkRow from './ParkRow';

interface NearbyParkListProps {
  parks: readonly ParkSummary[];
  center: Coordinates;
  /** The park at `center`, which is not listed as its own neighbor. */
  centerParkId?: string;
  header: ReactNode;
}

function getParkId({ park }: NearbyPark): string {
  return park.id;
}

export default function NearbyParkList({
  parks,
  center,
  centerParkId,
  header,
}: NearbyParkListProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const candidates = useMemo(
    () => parks.filter(park => park.id !== centerParkId),
    [parks, centerParkId],
  );
  const nearbyParks = useMemo(
    () => findNearbyParks(candidates, center),
    [candidates, center],
  );
  const nearestPark =
    nearbyParks.length === 0 ? findNearestPark(candidates, center) : null;
  const countLabel =
    nearbyParks.length === 0
      ? 'No parks'
      : formatCount(nearbyParks.length, 'park');

  const renderItem = useCallback<ListRenderItem<NearbyPark>>(
    ({ item }) => (
      <View style={styles.cell}>
        <ParkRow
          park={item.park}
          detail={formatParkDistance(item, unitSystem)}
        />
      </View>
    ),
    [unitSystem],
  );

  return (
    <FlatList
      data={nearestPark ? [nearestPark] : nearbyParks}
      keyExtractor={getParkId}
      renderItem={renderItem}
      initialNumToRender={5}
      windowSize={9}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <NearbyMap
            parks={parks}
            center={center}
            centerParkId={centerParkId}
          />
          <AppText role="heading" variant="header">
            {countLabel} within{' '}
            {formatMeasurement(NEARBY_RADIUS_KM, 'distanceKm', unitSystem)}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {nearestPark
              ? 'This is the nearest one in the guide.'
              : 'Nearest first, in a straight line to the middle of each.'}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    padding: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  header: { gap: SPACING.sm },
  cell: { paddingTop: SPACING.sm },
});
