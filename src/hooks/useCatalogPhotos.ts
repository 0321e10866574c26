/** Thumbnails and credited photos from the catalog. */
import {
  loadSubjectPhotos,
  loadThumbnailIndex,
  loadThumbnailUri,
} from '../services/catalogPhotoService';
import type { CatalogPhoto, PhotoSubjectKey } from '../types/photo';
import { useCatalogQuery } from './useCatalogQuery';

interface Thumbnail {
  /** Known before `uri` is, so that a row with a photo never draws its placeholder. */
  hasThumbnail: boolean;
  uri: string | null;
}

export function useThumbnail(thumbnailKey: string): Thumbnail {
  const index = useCatalogQuery(['thumbnailIndex'], loadThumbnailIndex).data;
  const hasThumbnail = index?.has(thumbnailKey) ?? false;
  const { data: uri = null } = useCatalogQuery(
    ['thumbnail', thumbnailKey],
    catalog => loadThumbnailUri(catalog, thumbnailKey),
    { enabled: hasThumbnail },
  );
  return { hasThumbnail, uri };
}

/** Empty while loading. */
export function useSubjectPhotos(subjectKey: PhotoSubjectKey): CatalogPhoto[] {
  const { data: photos = [] } = useCatalogQuery(
    ['subjectPhotos', subjectKey],
    catalog => loadSubjectPhotos(catalog, subjectKey),
  );
  return photos;
}
