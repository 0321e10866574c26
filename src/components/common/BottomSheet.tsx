/** A modal sheet with a title, scrolling content and an optional fixed footer. */
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from './AppText';
import IconButton from './IconButton';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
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
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.xs,
      paddingTop: SPACING.sm,
    },
    title: { flex: 1 },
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
