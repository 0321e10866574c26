/** A modal page with a title and a Close button. It is visible while mounted. */
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/useTheme';
import ModalHeader from './ModalHeader';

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
      {/* A modal has its own window, which needs its own gesture root and insets. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SafeAreaView style={styles.page}>
            <ModalHeader title={title} onClose={onClose} />
            {children}
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
  }),
);
