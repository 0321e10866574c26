/** The virtualized grid of the footprint gallery. */
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import type { GalleryItem } from '../../domain/tracks/gallery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { GRID_GAP, useGridLayout } from '../../hooks/useGridLayout';
import { CONTENT_COLUMN, SPACING } from '../../theme/metrics';
import GalleryTile from './GalleryTile';

interface GalleryGridProps {
  items: readonly GalleryItem[];
  header: ReactElement;
  emptyState: ReactElement;
}

const MIN_TILE_WIDTH = 104;

export default function GalleryGrid({
  items,
  header,
  emptyState,
}: GalleryGridProps): ReactElement {
  const navigation = useAppNavigation();
  const { columnCount, tileWidth } = useGridLayout(MIN_TILE_WIDTH);

  const handleItemPress = useCallback(
    (item: GalleryItem) => {
      if (item.species) {
        navigation.navigate('SpeciesDetail', { speciesId: item.species.id });
      } else if (item.kind === 'journalPhoto') {
        navigation.navigate('JournalEditor', { entryId: item.entryId });
      }
    },
    [navigation],
  );
  const renderItem = useCallback<ListRenderItem<GalleryItem>>(
    ({ item }) => (
      <GalleryTile item={item} width={tileWidth} onPress={handleItemPress} />
    ),
    [handleItemPress, tileWidth],
  );

  return (
    <FlatList
      // FlatList cannot change numColumns without remounting.
      key={columnCount}
      data={items}
      renderItem={renderItem}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      initialNumToRender={4}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    gap: GRID_GAP,
    padding: SPACING.gutter,
    paddingTop: SPACING.cardGap,
  },
  row: { gap: GRID_GAP },
});
