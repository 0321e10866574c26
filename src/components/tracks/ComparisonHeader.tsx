/** The names above the columns of a comparison. Large text lists them in one sentence. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/metrics';
import type { SpeciesSummary } from '../../types/species';
import AppText from '../common/AppText';

interface ComparisonHeaderProps {
  species: readonly SpeciesSummary[];
}

export default function ComparisonHeader({
  species,
}: ComparisonHeaderProps): ReactElement {
  const names = species.map(({ commonName }) => commonName);
  if (useIsLargeText()) {
    return (
      <AppText variant="strong">From the left: {names.join(', ')}</AppText>
    );
  }
  return (
    <View style={styles.row}>
      {names.map(name => (
        <AppText key={name} variant="cardTitle" isCentered style={styles.name}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
