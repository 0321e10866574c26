/** The Range section of a species page. Domestic animals have none. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSpeciesRange } from '../../hooks/useRangeQueries';
import { SPACING } from '../../theme/metrics';
import type { SpeciesProfile } from '../../types/speciesProfile';
import QueryBoundary from '../common/QueryBoundary';
import Section from '../common/Section';
import MapButton from './MapButton';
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
              >
                <MapButton
                  icon="arrow-expand"
                  label="Open full-screen map"
                  style={styles.expandButton}
                  onPress={() =>
                    navigation.push('RangeMap', { speciesId, commonName })
                  }
                />
              </MapPanel>
              <RangeLegend range={range} />
            </>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  expandButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
