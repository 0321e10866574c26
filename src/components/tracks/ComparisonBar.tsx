/** The footer of the footprint key: the leading or selected species, and Compare. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { SpeciesSummary } from '../../types/species';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';

interface ComparisonBarProps {
  title: string;
  species: readonly SpeciesSummary[];
  onShowMatches: () => void;
  onCompare: () => void;
}

export default function ComparisonBar({
  title,
  species,
  onShowMatches,
  onCompare,
}: ComparisonBarProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const names = species.map(({ commonName }) => commonName).join(', ');
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={`${title}: ${names}. Show matches`}
        onPress={onShowMatches}
        style={styles.summary}
      >
        <AppText variant="label" color="heading">
          {title}
        </AppText>
        <AppText variant="detail" numberOfLines={isLargeText ? 1 : 2}>
          {names}
        </AppText>
      </Touchable>
      {isLargeText ? (
        <IconButton
          icon="compare-horizontal"
          color="onPrimary"
          style={styles.iconButton}
          label="Compare"
          onPress={onCompare}
        />
      ) : (
        <Button label="Compare" onPress={onCompare} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
    summary: { flex: 1, justifyContent: 'center' },
    iconButton: { borderRadius: RADII.medium, backgroundColor: colors.primary },
  }),
);
