/** The column count and tile width of a grid that fills the content column. */
import { useWindowDimensions } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useContentWidth } from './useContentWidth';

interface GridLayout {
  columnCount: number;
  tileWidth: number;
}

export const GRID_GAP = SPACING.sm;

/** `minTileWidth` is in points at the default text size, and grows with the text. */
export function useGridLayout(
  minTileWidth: number,
  maxColumnCount: number = Infinity,
): GridLayout {
  const textScale = Math.max(1, useWindowDimensions().fontScale);
  const rowWidth = useContentWidth().innerWidth + GRID_GAP;
  const fittingCount = Math.floor(
    rowWidth / (minTileWidth * textScale + GRID_GAP),
  );
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  return {
    columnCount,
    tileWidth: Math.floor(rowWidth / columnCount) - GRID_GAP,
  };
}
