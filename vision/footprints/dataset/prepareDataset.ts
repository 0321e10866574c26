/** Writes the shards that the training loop reads. Existing shards are kept, so an interrupted run resumes. */
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { decodePhoto, type FootprintPhoto } from '../footprintPhotos';
import {
  listClassNames,
  listCorrectClasses,
  type FootprintLabel,
} from '../modelMetadata';
import { createRandom, type Random } from '../../statistics/random';
import {
  createPhotoCrops,
  createPhotoScene,
  extractSubstratePatches,
  type SourcePhoto,
} from './photoSamples';
import {
  loadRenderClasses,
  renderCrop,
  renderLocatorScene,
  sampleRenderClass,
} from './renderedSamples';
import { hasShard, writeShard, type Sample } from './shards';

/** A photo of no footprint has a null `box`. */
export interface TrainingPhoto extends FootprintPhoto {
  fold: number;
}

interface DatasetOptions {
  directory: string;
  contentDirectory: string;
  labels: readonly FootprintLabel[];
  photos: readonly TrainingPhoto[];
  seed: number;
  renderedCropCount: number;
  renderedSceneCount: number;
  photoSceneCount: number;
  reportProgress(message: string): void;
}

const SHARD_SAMPLE_COUNT = 5000;
const SUBSTRATE_PATCHES_PER_PHOTO = 10;
const BACKGROUND_CROPS_PER_FOOTPRINT_PHOTO = 2;
const BACKGROUND_CROPS_PER_NEGATIVE_PHOTO = 12;

async function loadSourcePhotos({
  labels,
  photos,
}: DatasetOptions): Promise<SourcePhoto[]> {
  const sourcePhotos: SourcePhoto[] = [];
  for (const photo of photos) {
    sourcePhotos.push({
      ...(await decodePhoto(photo)),
      classNames: listCorrectClasses(labels, photo.label),
      fold: photo.fold,
    });
  }
  return sourcePhotos;
}

/** Each shard has its own seed, so its samples do not depend on which other shards exist. */
function ensureShard(
  options: DatasetOptions,
  shardName: string,
  createSamples: (random: Random) => Sample[],
): void {
  const shardPath = path.join(options.directory, shardName);
  if (!hasShard(shardPath)) {
    const seed = createHash('sha256')
      .update(`${options.seed}/${shardName}`)
      .digest()
      .readInt32LE();
    writeShard(shardPath, createSamples(createRandom(seed)));
  }
}

function ensureShards(
  options: DatasetOptions,
  prefix: string,
  sampleCount: number,
  createSample: (random: Random) => Sample,
): void {
  for (let start = 0; start < sampleCount; start += SHARD_SAMPLE_COUNT) {
    const length = Math.min(SHARD_SAMPLE_COUNT, sampleCount - start);
    ensureShard(options, `${prefix}-${start}`, random =>
      Array.from({ length }, () => createSample(random)),
    );
    options.reportProgress(`${prefix}: ${start + length} of ${sampleCount}`);
  }
}

export async function prepareDataset(options: DatasetOptions): Promise<void> {
  const { directory, labels, reportProgress } = options;
  mkdirSync(directory, { recursive: true });
  writeFileSync(
    path.join(directory, 'classes.json'),
    JSON.stringify(listClassNames(labels)),
  );

  reportProgress(`Cropping ${options.photos.length} photos`);
  const photos = await loadSourcePhotos(options);
  ensureShard(options, 'photo-crops-0', random =>
    photos.flatMap(photo =>
      createPhotoCrops(
        random,
        photo,
        photo.footprint
          ? BACKGROUND_CROPS_PER_FOOTPRINT_PHOTO
          : BACKGROUND_CROPS_PER_NEGATIVE_PHOTO,
      ),
    ),
  );

  const patchRandom = createRandom(options.seed);
  const patches = photos
    .filter(photo => photo.footprint !== null)
    .flatMap(photo =>
      extractSubstratePatches(patchRandom, photo, SUBSTRATE_PATCHES_PER_PHOTO),
    );
  const classes = loadRenderClasses(options.contentDirectory, labels);
  ensureShards(options, 'rendered-crops', options.renderedCropCount, random =>
    renderCrop(random, sampleRenderClass(random, classes), patches),
  );
  ensureShards(options, 'rendered-scenes', options.renderedSceneCount, random =>
    renderLocatorScene(random, sampleRenderClass(random, classes), patches),
  );
  ensureShards(options, 'photo-scenes', options.photoSceneCount, random =>
    createPhotoScene(random, random.sampleItem(photos)),
  );
}
