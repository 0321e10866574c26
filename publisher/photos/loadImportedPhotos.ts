/** Joins the photo table to the imported images. Rows that are not imported are omitted. */
import { readFile } from 'node:fs/promises';
import type { CatalogPhoto } from '../../src/types/photo';
import type { ContentSource } from '../content/contentSource';
import type { MediaAsset } from '../media/mediaAsset';
import { getMediaPath } from '../publishing/writeMediaAssets';
import { loadPhotoRows } from './loadPhotoRows';
import {
  getPhotoCacheDirectory,
  readPhotoRecord,
  type PhotoRecord,
} from './photoCache';
import type { PhotoRow } from './readPhotoTable';

export type ImportedPhoto = CatalogPhoto & PhotoRow & PhotoRecord;

/** In table order. */
export function loadImportedPhotos(source: ContentSource): ImportedPhoto[] {
  return source.loadOnce(loadPhotoRows).flatMap(row => {
    const record = readPhotoRecord(source, row);
    return record ? { ...row, ...record, sourcePageUrl: row.sourcePage } : [];
  });
}

export function listPhotoAssets(source: ContentSource): MediaAsset[] {
  const photos = source.loadOnce(loadImportedPhotos);
  return [...new Set(photos.map(photo => photo.imageKey))].map(key => ({
    key,
    render: () => readFile(getMediaPath(getPhotoCacheDirectory(source), key)),
  }));
}
