/** Runs Google's frozen networks on a photo. The result is independent of the head and the calibrator. */
import { loadMobileNet, type MobileNet } from '../pretrained/loadMobileNet';
import type { NetworkName } from '../pretrained/modelFiles';
import { calculateMeanVector, calculateSum } from '../statistics/vectors';
import type { DecodedImage } from '../types';
import {
  ANIMAL_CLASSES,
  BIRD_CLASSES,
  INSECT_CLASSES,
  isGroupPlausible,
} from './imagenetClasses';
import { searchViews, type View } from './searchViews';

/** Part of the training cache's key. Increment it whenever the features of a photo change. */
export const FEATURE_VERSION = 1;
/** The full size of an upload, so that the crop of a small animal keeps its detail. */
export const MAX_IMAGE_SIDE = 1280;
/** Number of views that the bird and insect networks classify. */
const TOP_VIEW_COUNT = 2;

export type AnimalNetworks = Record<NetworkName, MobileNet>;

/** Each vector is a weighted mean over the photo's views. */
export interface PhotoFeatures {
  embedding: Float32Array;
  imagenetLogits: Float32Array;
  /** Null when the photo is not plausibly of a bird. */
  birdLogits: Float32Array | null;
  /** Null when the photo is not plausibly of an insect. */
  insectLogits: Float32Array | null;
  /** The whole photo's share of the weight: near 0 when the animal is small. */
  wholeViewShare: number;
}

export async function loadAnimalNetworks(
  modelDirectory: string,
): Promise<AnimalNetworks> {
  return {
    imagenet: await loadMobileNet(modelDirectory, 'imagenet', ANIMAL_CLASSES),
    bird: await loadMobileNet(modelDirectory, 'bird'),
    insect: await loadMobileNet(modelDirectory, 'insect'),
  };
}

async function classifyTopViews(
  network: MobileNet,
  views: View[],
): Promise<Float32Array> {
  const topViews = views
    .toSorted((first, second) => second.weight - first.weight)
    .slice(0, TOP_VIEW_COUNT);
  const outputs = await Promise.all(
    topViews.map(view => network.runInference(view.input)),
  );
  return calculateMeanVector(
    outputs.map(output => output.logits),
    topViews.map(view => view.weight),
  );
}

export async function extractFeatures(
  networks: AnimalNetworks,
  image: DecodedImage,
): Promise<PhotoFeatures> {
  const views = await searchViews(networks.imagenet, image);
  const weights = views.map(view => view.weight);
  const imagenetLogits = calculateMeanVector(
    views.map(view => view.logits),
    weights,
  );
  return {
    embedding: calculateMeanVector(
      views.map(view => view.embedding),
      weights,
    ),
    imagenetLogits,
    birdLogits: isGroupPlausible(imagenetLogits, BIRD_CLASSES)
      ? await classifyTopViews(networks.bird, views)
      : null,
    insectLogits: isGroupPlausible(imagenetLogits, INSECT_CLASSES)
      ? await classifyTopViews(networks.insect, views)
      : null,
    wholeViewShare: weights[0] / calculateSum(weights),
  };
}
