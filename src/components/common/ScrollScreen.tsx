/** A scrolling page with gutters, keyboard avoidance and an optional fixed footer. */
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import KeyboardAvoidingContainer from './KeyboardAvoidingContainer';
import KeyboardAwareScrollView from './KeyboardAwareScrollView';

interface ScrollScreenProps {
  children: ReactNode;
  /** Scrolls with the page, without gutters. */
  hero?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export default function ScrollScreen({
  children,
  hero,
  footer,
  scrollRef,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingContainer>
      <KeyboardAwareScrollView ref={scrollRef} contentStyle={CONTENT_COLUMN}>
        {hero}
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <View style={styles.footer}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    content: {
      gap: SPACING.cardGap,
      padding: SPACING.gutter,
      paddingBottom: SPACING.section,
    },
    footer: {
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
      backgroundColor: colors.page,
    },
    footerContent: {
      ...CONTENT_COLUMN,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.cardGap,
    },
  }),
);
