/** A grid of footprint drawings and photos, filtered by species type and medium. */
import { useState, type ReactElement } from 'react';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import GalleryFilters from '../components/tracks/GalleryFilters';
import GalleryGrid from '../components/tracks/GalleryGrid';
import {
  EMPTY_GALLERY_FILTER,
  filterGalleryItems,
} from '../domain/tracks/gallery';
import { useGalleryItems } from '../hooks/useGalleryItems';
import type { ScreenProps } from '../navigation/types';

export default function FootprintGalleryScreen({
  navigation,
  route,
}: ScreenProps<'FootprintGallery'>): ReactElement {
  const { title, speciesIds } = route.params;
  const { items, catalogQuery } = useGalleryItems(speciesIds);
  const [filter, setFilter] = useState(EMPTY_GALLERY_FILTER);

  const emptyState =
    items.length === 0 ? (
      <EmptyState
        icon="paw-off"
        title="No prints for these animals"
        hint="The guide has no print record for any of them."
      >
        <Button
          label="Show all prints"
          onPress={() => navigation.replace('FootprintGallery', {})}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="camera-outline"
        title="No pictures match"
        hint="Photos that you add to your journal show here too."
      >
        <Button
          label="Clear filters"
          onPress={() => setFilter(EMPTY_GALLERY_FILTER)}
        />
      </EmptyState>
    );

  return (
    <QueryBoundary query={catalogQuery}>
      {() => (
        <GalleryGrid
          items={filterGalleryItems(items, filter)}
          header={
            <GalleryFilters
              title={title}
              items={items}
              filter={filter}
              onChange={setFilter}
            />
          }
          emptyState={emptyState}
        />
      )}
    </QueryBoundary>
  );
}
