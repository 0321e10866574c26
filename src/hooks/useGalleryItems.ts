/** The drawings and photos of the footprint gallery, optionally limited to some species. */
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  createDrawingItems,
  createJournalPhotoItems,
  restrictGalleryItems,
  type GalleryItem,
} from '../domain/tracks/gallery';
import { useAppSelector } from '../store/hooks';
import { selectJournalEntries } from '../store/journal/journalSelectors';
import { useFootprintCandidates } from './useFootprintCandidates';
import { useSpeciesIndex } from './useSpeciesIndex';

interface GalleryItems {
  items: GalleryItem[];
  catalogQuery: UseQueryResult<unknown>;
}

export function useGalleryItems(speciesIds?: readonly string[]): GalleryItems {
  const catalogQuery = useFootprintCandidates();
  const candidates = catalogQuery.data;
  const speciesById = useSpeciesIndex().data?.speciesById;
  const entries = useAppSelector(selectJournalEntries);

  const items = useMemo(() => {
    if (!candidates || !speciesById) {
      return [];
    }
    const allItems = [
      ...createJournalPhotoItems(entries, speciesById),
      ...createDrawingItems(candidates),
    ];
    return speciesIds ? restrictGalleryItems(allItems, speciesIds) : allItems;
  }, [candidates, entries, speciesById, speciesIds]);

  return { items, catalogQuery };
}
