/** A number on a green disc that grows with the text size. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';

interface NumberDiscProps {
  value: number;
}

const DIAMETER = 22;

export default function NumberDisc({ value }: NumberDiscProps): ReactElement {
  const styles = useStyles();
  const size = DIAMETER * useWindowDimensions().fontScale;
  return (
    <View style={[styles.disc, { minWidth: size, minHeight: size }]}>
      <AppText variant="detail" color="onPrimary" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
    value: { fontFamily: FONTS.bold },
  }),
);
