/** Writes the shards that the training loop reads. Existing shards are kept, so an interrupted run resumes. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { decodePhoto, type FootprintPhoto } from '../footprintPhotos';
import {
  listClassNames,
  NEGATIVE_CLASSES,
  type FootprintLabel,
} from '../modelMetadata';
import { createRandom } from '../../statistics/random';
import {
  createPhotoCrops,
  createPhotoScene,
  extractSubstratePatches,
} from './photoSamples';
import {
  loadRenderClasses,
  renderCrop,
  renderLocatorScene,
  sampleRenderClass,
} from './renderedSamples';
import { hasShard, writeShard, type Sample } from './shards';

/** A photo of no print has a null `box`. */
export interface TrainingPhoto extends FootprintPhoto {
  fold: number;
}

export interface DatasetPlan {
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
const BACKGROUND_CROPS_PER_PRINT_PHOTO = 2;
const BACKGROUND_CROPS_PER_NEGATIVE_PHOTO = 12;

/** Returns the substrate patches found in the photos. */
async function writePhotoShards({
  directory,
  labels,
  photos,
  photoSceneCount,
  seed,
}: DatasetPlan): Promise<Uint8Array[]> {
  const random = createRandom(seed);
  const formsByLabel = new Map(
    labels.map(label => [label.scientificName, label.forms]),
  );
  const substratePatches: Uint8Array[] = [];
  const crops: Sample[] = [];
  const scenes: Sample[] = [];
  for (const photo of photos) {
    const source = {
      ...(await decodePhoto(photo)),
      classNames: formsByLabel.get(photo.label) ?? NEGATIVE_CLASSES,
      fold: photo.fold,
    };
    const backgroundCount = photo.box
      ? BACKGROUND_CROPS_PER_PRINT_PHOTO
      : BACKGROUND_CROPS_PER_NEGATIVE_PHOTO;
    crops.push(...createPhotoCrops(random, source, backgroundCount));
    for (
      let sceneIndex = 0;
      sceneIndex < photoSceneCount / photos.length;
      sceneIndex++
    ) {
      scenes.push(createPhotoScene(random, source));
    }
    if (photo.box) {
      substratePatches.push(
        ...extractSubstratePatches(random, source, SUBSTRATE_PATCHES_PER_PHOTO),
      );
    }
  }
  writeShard(path.join(directory, 'photo-crops-0'), crops);
  writeShard(path.join(directory, 'photo-scenes-0'), scenes);
  return substratePatches;
}

export async function prepareDataset(plan: DatasetPlan): Promise<void> {
  const { directory, labels, reportProgress } = plan;
  mkdirSync(directory, { recursive: true });
  writeFileSync(
    path.join(directory, 'classes.json'),
    JSON.stringify(listClassNames(labels)),
  );
  reportProgress(`Cropping ${plan.photos.length} photos`);
  const substratePatches = await writePhotoShards(plan);
  const renderClasses = loadRenderClasses(plan.contentDirectory, labels);
  const renderJobs = [
    {
      name: 'rendered-crops',
      sampleCount: plan.renderedCropCount,
      renderSample: renderCrop,
    },
    {
      name: 'rendered-scenes',
      sampleCount: plan.renderedSceneCount,
      renderSample: renderLocatorScene,
    },
  ];
  const seedRandom = createRandom(plan.seed);
  for (const { name, sampleCount, renderSample } of renderJobs) {
    for (let start = 0; start < sampleCount; start += SHARD_SAMPLE_COUNT) {
      const shardPath = path.join(directory, `${name}-${start}`);
      const random = createRandom(seedRandom.sampleIndex(2 ** 24));
      if (!hasShard(shardPath)) {
        const length = Math.min(SHARD_SAMPLE_COUNT, sampleCount - start);
        writeShard(
          shardPath,
          Array.from({ length }, () =>
            renderSample(
              random,
              sampleRenderClass(random, renderClasses),
              substratePatches,
            ),
          ),
        );
        reportProgress(`${name}: ${start + length} of ${sampleCount}`);
      }
    }
  }
}
