/** The drawings and photos of the footprint gallery, optionally limited to some species. */
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  createCatalogPhotoItems,
  createDrawingItems,
  createJournalPhotoItems,
  restrictGalleryItems,
  type GalleryItem,
} from '../domain/tracks/gallery';
import { loadFootprintPhotos } from '../services/catalogPhotoService';
import { useAppSelector } from '../store/hooks';
import { selectJournalEntries } from '../store/journal/journalSelectors';
import { useCatalogQuery } from './useCatalogQuery';
import { useFootprintCandidates } from './useFootprintCandidates';
import { useSpeciesIndex } from './useSpeciesIndex';
import { useSpeciesPresence } from './useSpeciesPresence';

interface GalleryItems {
  items: GalleryItem[];
  catalogQuery: UseQueryResult<unknown>;
}

/** Without `speciesIds`, the species at the selected location come first. */
export function useGalleryItems(speciesIds?: readonly string[]): GalleryItems {
  const candidatesQuery = useFootprintCandidates();
  const presenceQuery = useSpeciesPresence();
  const speciesById = useSpeciesIndex().data?.speciesById;
  const photos = useCatalogQuery(['footprintPhotos'], loadFootprintPhotos).data;
  const entries = useAppSelector(selectJournalEntries);
  const candidates = candidatesQuery.data;
  const presence = speciesIds ? null : presenceQuery.data ?? null;

  const items = useMemo(() => {
    if (!candidates || !speciesById) {
      return [];
    }
    const allItems = [
      ...createJournalPhotoItems(entries, speciesById),
      ...createDrawingItems(candidates, presence),
      ...createCatalogPhotoItems(photos ?? [], speciesById),
    ];
    return speciesIds ? restrictGalleryItems(allItems, speciesIds) : allItems;
  }, [candidates, entries, photos, presence, speciesById, speciesIds]);

  return {
    items,
    catalogQuery: presenceQuery.isPending ? presenceQuery : candidatesQuery,
  };
}
