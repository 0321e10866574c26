/** A species' range on a full-screen map that pans and zooms. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import QueryBoundary from '../components/common/QueryBoundary';
import MapPanel from '../components/map/MapPanel';
import RangeLegend from '../components/map/RangeLegend';
import { useSpeciesRange } from '../hooks/useRangeQueries';
import type { ScreenProps } from '../navigation/types';
import { SPACING } from '../theme/metrics';

export default function RangeMapScreen({
  route,
}: ScreenProps<'RangeMap'>): ReactElement {
  const { speciesId, commonName } = route.params;
  const rangeQuery = useSpeciesRange(speciesId);
  return (
    <QueryBoundary query={rangeQuery}>
      {range =>
        range && (
          <>
            <MapPanel
              accessibilityLabel={`Range map: ${commonName}`}
              bounds={range.bounds}
              rangeGeometry={range.geometry}
              isInteractive
              isFullScreen
            />
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.legendPanel}
              contentContainerStyle={styles.legend}
            >
              <RangeLegend range={range} />
            </ScrollView>
          </>
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  legendPanel: { flexGrow: 0, maxHeight: '25%' },
  legend: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.card },
});
