/** The Range section of a species page. Domestic animals have none. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSpeciesRange } from '../../hooks/useRangeQueries';
import { SPACING } from '../../theme/metrics';
import type { SpeciesProfile } from '../../types/speciesProfile';
import IconButton from '../common/IconButton';
import QueryBoundary from '../common/QueryBoundary';
import Section from '../common/Section';
import MapPanel from './MapPanel';
import RangeLegend from './RangeLegend';

interface RangeSectionProps {
  species: SpeciesProfile;
}

export default function RangeSection({
  species,
}: RangeSectionProps): ReactElement | null {
  const { id: speciesId, commonName } = species;
  const navigation = useAppNavigation();
  const rangeQuery = useSpeciesRange(speciesId);
  if (species.rangeGeoJsonKey === null) {
    return null;
  }
  return (
    <Section title="Range">
      <QueryBoundary query={rangeQuery}>
        {range =>
          range && (
            <>
              <MapPanel
                accessibilityLabel={`Range map: ${commonName}`}
                bounds={range.bounds}
                rangeGeometry={range.geometry}
              />
              <View style={styles.legendRow}>
                <RangeLegend range={range} />
                <IconButton
                  icon="arrow-expand"
                  label="Open full-screen map"
                  onPress={() =>
                    navigation.push('RangeMap', { speciesId, commonName })
                  }
                />
              </View>
            </>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  legendRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
});
