/** Text styles. Each font's file name equals its PostScript name, as both platforms require. */
import type { TextStyle } from 'react-native';

export const FONTS = {
  display: 'Bitter-Bold',
  regular: 'SourceSans3-Regular',
  italic: 'SourceSans3-Italic',
  semiBold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 30 },
  header: { fontFamily: FONTS.display, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  scientific: { fontFamily: FONTS.italic, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
