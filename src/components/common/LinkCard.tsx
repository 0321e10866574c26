/** An ActionRow on a card with a brown left edge. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import ActionRow, { type ActionRowProps } from './ActionRow';

export default function LinkCard({
  style,
  ...rowProps
}: ActionRowProps): ReactElement {
  const styles = useStyles();
  return <ActionRow {...rowProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.card,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      borderLeftWidth: 3,
      borderLeftColor: colors.controlBorder,
      backgroundColor: colors.card,
    },
  }),
);
