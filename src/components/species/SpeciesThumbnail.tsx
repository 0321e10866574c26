/** A species' picture as a rounded square for list rows. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import type { SpeciesSummary } from '../../types/species';
import SpeciesImage from './SpeciesImage';

interface SpeciesThumbnailProps {
  species: SpeciesSummary;
  size?: number;
}

export default function SpeciesThumbnail({
  species,
  size = 56,
}: SpeciesThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <SpeciesImage species={species} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.small },
});
