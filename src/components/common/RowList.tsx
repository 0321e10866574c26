/** A virtualized list of cards that share one height at the default text size. */
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatListProps,
  type ListRenderItem,
} from 'react-native';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';

interface RowListProps<Item>
  extends Pick<
    FlatListProps<Item>,
    'keyExtractor' | 'ListEmptyComponent' | 'ListFooterComponent'
  > {
  data: readonly Item[];
  /** Must be a stable reference, or every row renders again. */
  renderRow: (item: Item) => ReactElement;
  rowHeight: number;
  /** The list scrolls to the top when this changes, as after a new search. */
  scrollResetKey?: string;
}

const ROW_GAP = SPACING.sm;
const NAVIGATION_BARS_HEIGHT = 100;

export default function RowList<Item>({
  data,
  renderRow,
  rowHeight,
  scrollResetKey,
  ...listProps
}: RowListProps<Item>): ReactElement {
  const isLargeText = useIsLargeText();
  const cellHeight = rowHeight + ROW_GAP;
  const visibleCount = Math.ceil(
    (useWindowDimensions().height - NAVIGATION_BARS_HEIGHT) / cellHeight,
  );
  const rows = useDeferredRows(data, visibleCount, scrollResetKey);
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) => (
      <View style={[styles.cell, !isLargeText && { height: cellHeight }]}>
        {renderRow(item)}
      </View>
    ),
    [cellHeight, isLargeText, renderRow],
  );
  const getItemLayout = useCallback(
    (_data: unknown, index: number) => ({
      index,
      length: cellHeight,
      offset: cellHeight * index,
    }),
    [cellHeight],
  );

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      getItemLayout={isLargeText ? undefined : getItemLayout}
      initialNumToRender={visibleCount}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  cell: { paddingBottom: ROW_GAP },
});
