/** The footprint drawings and photos of a pocket guide's species. */
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryItem } from '../../domain/tracks/gallery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGalleryItems } from '../../hooks/useGalleryItems';
import { GRID_GAP, useGridLayout } from '../../hooks/useGridLayout';
import QueryBoundary from '../common/QueryBoundary';
import Section from '../common/Section';
import GalleryTile from '../tracks/GalleryTile';

interface PocketGuideGalleryProps {
  speciesIds: readonly string[];
}

const MIN_TILE_WIDTH = 104;

export default function PocketGuideGallery({
  speciesIds,
}: PocketGuideGalleryProps): ReactElement {
  const navigation = useAppNavigation();
  const { tileWidth } = useGridLayout(MIN_TILE_WIDTH);
  const { items, catalogQuery } = useGalleryItems(speciesIds);
  // The grid is not virtualized, and the number of journal photos is unbounded.
  const catalogItems = items.filter(({ kind }) => kind !== 'journalPhoto');

  const handleItemPress = useCallback(
    ({ species }: GalleryItem) => {
      if (species) {
        navigation.push('SpeciesDetail', { speciesId: species.id });
      }
    },
    [navigation],
  );

  return (
    <Section title="Print gallery">
      <QueryBoundary query={catalogQuery}>
        {() => (
          <View style={styles.grid}>
            {catalogItems.map(item => (
              <GalleryTile
                key={item.key}
                item={item}
                width={tileWidth}
                onPress={handleItemPress}
              />
            ))}
          </View>
        )}
      </QueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});
