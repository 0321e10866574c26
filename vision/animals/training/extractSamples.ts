/** Extracts the features of the training photos and of simulated distant copies, with a disk cache. */
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { createRandom } from '../../statistics/random';
import { decodeImage } from '../../image/decodeImage';
import { decodeImageFile } from '../../image/decodeImageFile';
import { calculateSha256 } from '../../pretrained/modelFiles';
import type { DecodedImage, TrainingOptions } from '../../types';
import {
  type AnimalNetworks,
  extractFeatures,
  FEATURE_VERSION,
  loadAnimalNetworks,
  MAX_IMAGE_SIDE,
  type PhotoFeatures,
} from '../extractFeatures';
import type { AnimalPhoto } from './listAnimalPhotos';
import { simulateDistantPhoto } from './simulateDistantPhoto';

const DISTANT_COPY_PROBABILITY = 0.25;
const PROGRESS_INTERVAL = 250;
const OUTDOOR_NEGATIVE_LABELS = ['landscape', 'plant'];

export interface TrainingSample extends PhotoFeatures {
  /** Empty, like `lineage`, for a photo of no animal. */
  scientificName: string;
  lineage: string[];
  sceneGroup: string;
  isSimulated: boolean;
}

async function extractCachedFeatures(
  networks: AnimalNetworks,
  image: DecodedImage,
  cacheDirectory: string,
): Promise<PhotoFeatures> {
  const cachePath = path.join(
    cacheDirectory,
    `${image.width}-${calculateSha256(image.pixels)}`,
  );
  if (!existsSync(cachePath)) {
    const temporaryPath = `${cachePath}.${process.pid}`;
    await writeFile(
      temporaryPath,
      serialize(await extractFeatures(networks, image)),
    );
    await rename(temporaryPath, cachePath);
  }
  return deserialize(await readFile(cachePath));
}

export async function extractSamples(
  photos: AnimalPhoto[],
  options: TrainingOptions,
): Promise<TrainingSample[]> {
  const networks = await loadAnimalNetworks(options.modelDirectory);
  const cacheDirectory = path.join(
    options.cacheDirectory,
    `features-${FEATURE_VERSION}`,
  );
  await mkdir(cacheDirectory, { recursive: true });
  const random = createRandom(options.seed);
  const negativePhotos = photos.filter(photo => photo.lineage.length === 0);
  const outdoorPhotos = negativePhotos.filter(photo =>
    OUTDOOR_NEGATIVE_LABELS.includes(photo.label),
  );
  const backgrounds = outdoorPhotos.length > 0 ? outdoorPhotos : negativePhotos;

  const samples: TrainingSample[] = [];
  for (const [index, { filePath, lineage, sceneGroup }] of photos.entries()) {
    if (index % PROGRESS_INTERVAL === 0) {
      options.reportProgress(
        `Extracting features: ${index} of ${photos.length} photos`,
      );
    }
    const originalImage = await decodeImageFile(filePath, MAX_IMAGE_SIDE);
    const images = [originalImage];
    if (random.sampleBoolean(DISTANT_COPY_PROBABILITY)) {
      const backgroundPath = random.sampleItem(backgrounds).filePath;
      const distantPhoto = await simulateDistantPhoto(
        filePath,
        backgroundPath,
        random,
      );
      images.push(await decodeImage(distantPhoto, MAX_IMAGE_SIDE));
    }
    for (const image of images) {
      const features = await extractCachedFeatures(
        networks,
        image,
        cacheDirectory,
      );
      samples.push({
        ...features,
        scientificName: lineage[0] ?? '',
        lineage,
        sceneGroup,
        isSimulated: image !== originalImage,
      });
    }
  }
  return samples;
}
