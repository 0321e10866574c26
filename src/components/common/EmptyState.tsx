/** A picture, a title, a hint and the next actions, for a screen with nothing to list. */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** It scrolls, so that its actions stay reachable at large text sizes. */
export default function EmptyState({
  icon,
  title,
  hint,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.iconDisc}>
        <Icon name={icon} size={44} color="artwork" />
      </View>
      <AppText role="heading" variant="header" isCentered>
        {title}
      </AppText>
      {hint ? (
        <AppText color="secondaryText" isCentered>
          {hint}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 400,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: 40,
    },
    iconDisc: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      width: 88,
      height: 88,
      marginBottom: SPACING.sm,
      borderRadius: 44,
      backgroundColor: colors.keyFigurePanel,
    },
    actions: { gap: SPACING.cardGap, marginTop: SPACING.card },
  }),
);
