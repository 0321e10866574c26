/** Gives components the active theme and style sheets that depend on it. */
import { createContext, useContext } from 'react';
import type { ThemeName } from '../types/settings';
import { THEMES, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the style sheet once per theme. */
export function createThemedStyles<Styles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme[theme.name] ?? buildStyles(theme);
    stylesByTheme[theme.name] = styles;
    return styles;
  };
}
