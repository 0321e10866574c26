/** A green panel of labeled figures in two columns. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from './AppText';

export interface KeyFigure {
  label: string;
  value: string;
  isApproximate?: boolean;
}

interface KeyFigurePanelProps {
  figures: readonly KeyFigure[];
}

export default function KeyFigurePanel({
  figures,
}: KeyFigurePanelProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.panel}>
      {figures.map(({ label, value, isApproximate }) => (
        <View
          key={label}
          accessible
          style={isLargeText ? styles.fullWidthFigure : styles.figure}
        >
          <AppText variant="label" color="highlight">
            {label}
          </AppText>
          <AppText variant="header">{value}</AppText>
          {isApproximate && (
            <AppText variant="caption" color="secondaryText">
              approximate
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: SPACING.card,
      padding: SPACING.card,
      borderRadius: RADII.large,
      backgroundColor: colors.keyFigurePanel,
    },
    figure: { width: '50%', paddingRight: SPACING.sm },
    fullWidthFigure: { width: '100%' },
  }),
);
