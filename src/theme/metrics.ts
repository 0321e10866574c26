/** Spacing, corner radii and size limits, in points. */
import type { ViewStyle } from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  cardGap: 10,
  card: 14,
  gutter: 16,
  section: 24,
};
export const RADII = { small: 6, medium: 10, large: 14, pill: 28 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;

/** Keeps a column of content readable on a tablet. */
export const CONTENT_COLUMN: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
};
