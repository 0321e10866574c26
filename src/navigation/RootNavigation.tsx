/** The navigation container, themed and connected to deep links. */
import {
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import type { Theme } from '../theme/themes';
import { FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { LINKING_OPTIONS } from './linking';
import TabNavigator from './TabNavigator';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.heading,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.warningFill,
    },
    // Each font file has one weight, so a numeric fontWeight would make Android synthesize another.
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.display, fontWeight: 'normal' },
    },
  };
}

export default function RootNavigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} linking={LINKING_OPTIONS}>
      <TabNavigator />
    </NavigationContainer>
  );
}
