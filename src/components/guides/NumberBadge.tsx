/** A number in a green circle that grows with the text size. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';

interface NumberBadgeProps {
  value: number;
}

const DIAMETER = 22;

export default function NumberBadge({ value }: NumberBadgeProps): ReactElement {
  const styles = useStyles();
  const size = DIAMETER * useWindowDimensions().fontScale;
  return (
    <View style={[styles.badge, { minWidth: size, minHeight: size }]}>
      <AppText variant="detail" color="onPrimary" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
    value: { fontFamily: FONTS.bold },
  }),
);
