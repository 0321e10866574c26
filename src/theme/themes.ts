/** The selectable themes. */
import type { ThemeName } from '../types/settings';
import { DARK_COLORS, DAYLIGHT_COLORS, type ThemeColors } from './colors';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', isDark: true, colors: DARK_COLORS },
  daylight: { name: 'daylight', isDark: false, colors: DAYLIGHT_COLORS },
};
