/** The width of the content column, with and without its gutters. */
import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';

interface ContentWidth {
  outerWidth: number;
  innerWidth: number;
}

export function useContentWidth(): ContentWidth {
  const outerWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  return { outerWidth, innerWidth: outerWidth - 2 * SPACING.gutter };
}
