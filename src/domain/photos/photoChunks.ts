/** Names and schemas of the photo chunks, shared by the publisher and the app. */
import { z } from 'zod';
import {
  catalogPhotoSchema,
  footprintPhotoSchema,
  type PhotoSubjectKey,
} from '../../types/photo';
import { isStringArray } from '../catalog/columnarTable';
import { getShardIndex } from '../catalog/sharding';

export const PHOTO_CHUNK_NAMES = {
  thumbnailIndex: 'photos/thumbnail-index',
  footprints: 'photos/footprints',
} as const;

const CREDIT_SHARD_COUNT = 32;
const THUMBNAILS_PER_SHARD = 12;

export const CREDIT_CHUNK_NAMES = Array.from(
  { length: CREDIT_SHARD_COUNT },
  (_value, shardIndex) => `photos/credits-${shardIndex}`,
);

export function getCreditChunkName(subjectKey: PhotoSubjectKey): string {
  return CREDIT_CHUNK_NAMES[getShardIndex(subjectKey, CREDIT_SHARD_COUNT)];
}

/** Thumbnails are stored in list order, so adjacent rows share a shard. */
export function getThumbnailChunkName(thumbnailIndex: number): string {
  const shardIndex = Math.floor(thumbnailIndex / THUMBNAILS_PER_SHARD);
  return `photos/thumbnails-${shardIndex}`;
}

/** A thumbnail key is a subject key, or the `imageKey` of a footprint photo. */
export const thumbnailIndexChunkSchema = z
  .custom<string[]>(isStringArray)
  .transform(
    (thumbnailKeys): ReadonlyMap<string, number> =>
      new Map(thumbnailKeys.map((key, index) => [key, index])),
  );

/** Thumbnail key to base64 JPEG. */
export const thumbnailChunkSchema = z.record(z.string(), z.string());

/** Subject key to its photos, in table order. */
export const creditChunkSchema = z.record(
  z.string(),
  z.array(catalogPhotoSchema),
);

export const footprintPhotosChunkSchema = z.array(footprintPhotoSchema);
