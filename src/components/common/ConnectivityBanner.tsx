/** An amber banner above the navigator while the device has no connection. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

export default function ConnectivityBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.banner, { marginTop: insets.top }]}>
      <Icon name="cloud-off-outline" size={16} color="onWarningFill" />
      <AppText
        variant="detail"
        color="onWarningFill"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        Offline. The guide still works.
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.xs,
      backgroundColor: colors.warningFill,
    },
    message: { flexShrink: 1 },
  }),
);
