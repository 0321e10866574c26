/** Shows "Saved" for a few seconds after the editor sets the route's `isSavedNoticeVisible`. */
import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/types';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const VISIBLE_DURATION_MS = 4000;

export default function SavedNotice(): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const route = useRoute<ScreenProps<'Journal' | 'SpeciesJournal'>['route']>();
  const isVisible = route.params?.isSavedNoticeVisible;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const hideNotice = (): void =>
      navigation.setParams({ isSavedNoticeVisible: false });
    AccessibilityInfo.announceForAccessibility('Saved');
    const timer = setTimeout(hideNotice, VISIBLE_DURATION_MS);
    const removeBlurListener = navigation.addListener('blur', hideNotice);
    return () => {
      clearTimeout(timer);
      removeBlurListener();
    };
  }, [isVisible, navigation]);

  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon name="check-circle" size={20} color="successText" />
      <AppText variant="cardTitle">Saved</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: 12,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.successText,
      backgroundColor: colors.keyFigurePanel,
    },
  }),
);
