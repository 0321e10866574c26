/** A modal sheet with a title, scrolling content and an optional footer. */
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CONTENT_COLUMN, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import KeyboardAwareScrollView from './KeyboardAwareScrollView';
import ModalHeader from './ModalHeader';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Fixed, except at large text sizes, where it would cover most of the sheet. */
  footer?: ReactNode;
}

export default function BottomSheet({
  title,
  isVisible,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isLargeText = useIsLargeText();
  const footerView = footer ? (
    <View style={styles.footer}>{footer}</View>
  ) : null;
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          accessibilityLabel="Dismiss"
          onPress={onClose}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <ModalHeader title={title} onClose={onClose} />
          <KeyboardAwareScrollView>
            <View style={styles.content}>{children}</View>
            {isLargeText && footerView}
          </KeyboardAwareScrollView>
          {!isLargeText && footerView}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    dismissArea: { flex: 1 },
    sheet: {
      ...CONTENT_COLUMN,
      maxHeight: '88%',
      borderTopLeftRadius: RADII.large,
      borderTopRightRadius: RADII.large,
      backgroundColor: colors.raised,
    },
    content: {
      gap: SPACING.cardGap,
      paddingHorizontal: SPACING.gutter,
      paddingBottom: SPACING.gutter,
    },
    footer: {
      gap: SPACING.sm,
      padding: SPACING.gutter,
      borderTopWidth: 1,
      borderTopColor: colors.controlBorder,
    },
  }),
);
