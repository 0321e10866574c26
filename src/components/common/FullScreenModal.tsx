/** A modal page with a title and a Close button. It is visible while mounted. */
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from './AppText';
import IconButton from './IconButton';

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export default function FullScreenModal({
  title,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* A modal has its own window, whose insets differ from the screen's. */}
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="header"
              color="heading"
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.xs,
      paddingVertical: SPACING.xs,
    },
    title: { flex: 1 },
  }),
);
