/** The imported photos in build/photos: one record and one full image for each source image. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { mediaKeySchema } from '../../src/types/media';
import type { ContentSource } from '../content/contentSource';
import { calculateContentHash, createMediaKey } from '../media/mediaAsset';
import { getMediaPath, writeMediaFile } from '../publishing/writeMediaAssets';
import type { PhotoRow } from './readPhotoTable';
import { THUMBNAIL_SIDE_PIXELS, type ResizedPhoto } from './resizePhoto';

const photoRecordSchema = z.object({
  /** The hash of the source image's bytes. */
  sourceHash: z.string(),
  imageKey: mediaKeySchema,
  aspectRatio: z.number(),
  thumbnailBase64: z.string(),
});
export type PhotoRecord = z.infer<typeof photoRecordSchema>;

export function getPhotoCacheDirectory(source: ContentSource): string {
  return path.resolve(source.directory, '../build/photos');
}

/** Rows with the same image share an id, and editing a credit does not change it. */
function getPhotoId({ image, kind }: PhotoRow): string {
  return calculateContentHash([image, THUMBNAIL_SIDE_PIXELS[kind]]);
}

function getRecordKey(row: PhotoRow): string {
  return `records/${getPhotoId(row)}.json`;
}

/** Returns null when the row's image has not been imported. */
export function readPhotoRecord(
  source: ContentSource,
  row: PhotoRow,
): PhotoRecord | null {
  const recordPath = getMediaPath(
    getPhotoCacheDirectory(source),
    getRecordKey(row),
  );
  return existsSync(recordPath)
    ? photoRecordSchema.parse(JSON.parse(readFileSync(recordPath, 'utf8')))
    : null;
}

/** The record is written last, so an interrupted import is repeated. */
export async function writePhotoRecord(
  source: ContentSource,
  row: PhotoRow,
  sourceHash: string,
  { image, thumbnail, aspectRatio }: ResizedPhoto,
): Promise<void> {
  const directory = getPhotoCacheDirectory(source);
  const record: PhotoRecord = {
    sourceHash,
    imageKey: createMediaKey(`images/${getPhotoId(row)}`, image, 'jpg'),
    aspectRatio,
    thumbnailBase64: thumbnail.toString('base64'),
  };
  await writeMediaFile(directory, record.imageKey, image);
  await writeMediaFile(directory, getRecordKey(row), JSON.stringify(record));
}
