/** The sizes, toes, claws and gait of the compared species. Large text stacks the columns. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createComparisonRows } from '../../domain/tracks/comparisonRows';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { FootprintCandidate } from '../../types/footprint';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ComparisonHeader from './ComparisonHeader';

interface ComparisonTableProps {
  candidates: readonly FootprintCandidate[];
}

export default function ComparisonTable({
  candidates,
}: ComparisonTableProps): ReactElement {
  const styles = useStyles();
  const unitSystem = useSetting('unitSystem');
  const isLargeText = useIsLargeText();
  const species = candidates.map(candidate => candidate.species);
  const rows = createComparisonRows(
    candidates.map(({ record }) => record),
    unitSystem,
  );

  return (
    <Card>
      {!isLargeText && <ComparisonHeader species={species} />}
      {rows.map(({ label, values }) => {
        const namedValues = values.map(
          (value, index) => `${species[index].commonName}: ${value}`,
        );
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}. ${namedValues.join('. ')}`}
            style={!isLargeText && styles.row}
          >
            <AppText variant="label" color="secondaryText">
              {label}
            </AppText>
            {isLargeText ? (
              <AppText variant="detail">{namedValues.join('\n')}</AppText>
            ) : (
              <View style={styles.values}>
                {values.map((value, index) => (
                  <AppText
                    key={species[index].id}
                    variant="detail"
                    isCentered
                    style={styles.value}
                  >
                    {value}
                  </AppText>
                ))}
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      gap: 2,
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
    values: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    value: { flex: 1 },
  }),
);
