/** Reads thumbnails and photo credits from the catalog. */
import {
  creditChunkSchema,
  footprintPhotosChunkSchema,
  getCreditChunkName,
  getThumbnailChunkName,
  PHOTO_CHUNK_NAMES,
  thumbnailChunkSchema,
  thumbnailIndexChunkSchema,
} from '../domain/photos/photoChunks';
import type { Catalog } from '../types/catalog';
import type {
  CatalogPhoto,
  FootprintPhoto,
  PhotoSubjectKey,
} from '../types/photo';

export function loadThumbnailIndex(
  catalog: Catalog,
): Promise<ReadonlyMap<string, number>> {
  return catalog.loadChunk(
    PHOTO_CHUNK_NAMES.thumbnailIndex,
    thumbnailIndexChunkSchema,
  );
}

/** Returns a data URI, or null when `thumbnailKey` has no thumbnail. */
export async function loadThumbnailUri(
  catalog: Catalog,
  thumbnailKey: string,
): Promise<string | null> {
  const thumbnailIndex = (await loadThumbnailIndex(catalog)).get(thumbnailKey);
  if (thumbnailIndex === undefined) {
    return null;
  }
  const thumbnails = await catalog.loadChunk(
    getThumbnailChunkName(thumbnailIndex),
    thumbnailChunkSchema,
  );
  return `data:image/jpeg;base64,${thumbnails[thumbnailKey]}`;
}

export async function loadSubjectPhotos(
  catalog: Catalog,
  subjectKey: PhotoSubjectKey,
): Promise<CatalogPhoto[]> {
  const photosBySubject = await catalog.loadChunk(
    getCreditChunkName(subjectKey),
    creditChunkSchema,
  );
  return photosBySubject[subjectKey] ?? [];
}

export function loadFootprintPhotos(
  catalog: Catalog,
): Promise<FootprintPhoto[]> {
  return catalog.loadChunk(
    PHOTO_CHUNK_NAMES.footprints,
    footprintPhotosChunkSchema,
  );
}
