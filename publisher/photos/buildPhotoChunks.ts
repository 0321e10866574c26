/** Builds the photo chunks: credits for every imported photo, and thumbnails up to a size budget. */
import { group, rollup, sort } from 'd3-array';
import { findCoverPhoto } from '../../src/domain/photos/catalogPhotos';
import {
  CREDIT_CHUNK_NAMES,
  creditChunkSchema,
  footprintPhotosChunkSchema,
  getCreditChunkName,
  getThumbnailChunkName,
  PHOTO_CHUNK_NAMES,
} from '../../src/domain/photos/photoChunks';
import type { PhotoSubjectKey } from '../../src/types/photo';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadParks } from '../parks/loadParks';
import { loadSpecies } from '../species/loadSpecies';
import { loadImportedPhotos, type ImportedPhoto } from './loadImportedPhotos';

interface PhotoSubject {
  id: string;
  key: PhotoSubjectKey;
  photos: ImportedPhoto[];
}

interface Thumbnail {
  key: string;
  base64: string;
}

interface ThumbnailSelection {
  thumbnails: Thumbnail[];
  sizeBytes: number;
  omittedCount: number;
}

/** Counted as base64 text, which is how thumbnails ship. */
export const THUMBNAIL_BUDGET_BYTES = 8_000_000;

/** In thumbnail priority order: species with a full profile, parks, then other species. */
function loadPhotoSubjects(source: ContentSource): PhotoSubject[] {
  const photosBySubject = group(
    source.loadOnce(loadImportedPhotos),
    photo => photo.subject,
  );
  const speciesSubjects = source.loadOnce(loadSpecies).species.map(species => ({
    id: species.id,
    key: `species/${species.id}` as const,
    photos: photosBySubject.get(species.scientificName) ?? [],
    rank: species.hasFullProfile ? 0 : 2,
  }));
  const parkSubjects = source.loadOnce(loadParks).map(park => ({
    id: park.id,
    key: `park/${park.id}` as const,
    photos: photosBySubject.get(park.id) ?? [],
    rank: 1,
  }));
  return sort(
    [...speciesSubjects, ...parkSubjects].filter(
      ({ photos }) => photos.length > 0,
    ),
    subject => subject.rank,
  );
}

function listThumbnails({ key, photos }: PhotoSubject): Thumbnail[] {
  const coverPhoto = findCoverPhoto(photos);
  return photos
    .filter(photo => photo === coverPhoto || photo.kind === 'print')
    .map(photo => ({
      key: photo === coverPhoto ? key : photo.imageKey,
      base64: photo.thumbnailBase64,
    }));
}

export function selectThumbnails(
  source: ContentSource,
  budgetBytes: number = THUMBNAIL_BUDGET_BYTES,
): ThumbnailSelection {
  const candidates = source.loadOnce(loadPhotoSubjects).flatMap(listThumbnails);
  const thumbnails: Thumbnail[] = [];
  let sizeBytes = 0;
  for (const thumbnail of candidates) {
    if (sizeBytes + thumbnail.base64.length > budgetBytes) {
      break;
    }
    sizeBytes += thumbnail.base64.length;
    thumbnails.push(thumbnail);
  }
  const omittedCount = candidates.length - thumbnails.length;
  return { thumbnails, sizeBytes, omittedCount };
}

function buildThumbnailChunks(thumbnails: Thumbnail[]): ChunkMap {
  const shards = rollup(
    thumbnails,
    shard => Object.fromEntries(shard.map(({ key, base64 }) => [key, base64])),
    (_thumbnail, index) => getThumbnailChunkName(index),
  );
  return {
    [PHOTO_CHUNK_NAMES.thumbnailIndex]: thumbnails.map(({ key }) => key),
    ...Object.fromEntries(shards),
  };
}

/** Parsing strips the fields that only the publisher needs. */
function buildCreditChunks(subjects: PhotoSubject[]): ChunkMap {
  const shards = rollup(
    subjects,
    shard => Object.fromEntries(shard.map(({ key, photos }) => [key, photos])),
    ({ key }) => getCreditChunkName(key),
  );
  return Object.fromEntries(
    CREDIT_CHUNK_NAMES.map(chunkName => [
      chunkName,
      creditChunkSchema.parse(shards.get(chunkName) ?? {}),
    ]),
  );
}

export function buildPhotoChunks(source: ContentSource): ChunkMap {
  const subjects = source.loadOnce(loadPhotoSubjects);
  const footprintPhotos = subjects.flatMap(({ id, photos }) =>
    photos
      .filter(photo => photo.kind === 'print')
      .map(photo => ({ ...photo, speciesId: id })),
  );
  return {
    ...buildThumbnailChunks(selectThumbnails(source).thumbnails),
    ...buildCreditChunks(subjects),
    [PHOTO_CHUNK_NAMES.footprints]:
      footprintPhotosChunkSchema.parse(footprintPhotos),
  };
}
