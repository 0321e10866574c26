/** Whether the system text size is too large for fixed-height or side-by-side layouts. */
import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.15;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
