/** Provides the theme chosen in Settings. */
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import { THEMES } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';

interface ThemeProviderProps {
  children: ReactNode;
}

export default function ThemeProvider({
  children,
}: ThemeProviderProps): ReactElement {
  const theme = THEMES[useSetting('themeName')];
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
