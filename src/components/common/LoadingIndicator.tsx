/** A centered spinner with an optional visible message. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';

interface LoadingIndicatorProps {
  message?: string;
}

export default function LoadingIndicator({
  message,
}: LoadingIndicatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? 'Loading'}
        color={colors.heading}
      />
      {message ? (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.section,
  },
});
