/** Runs the locator and the classifiers on a photo and pools their outputs into one set of class logits. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { createSession } from '../createSession';
import { calculateMeanVector } from '../statistics/vectors';
import type { DecodedImage } from '../types';
import {
  CROP_SIZE,
  cropFootprint,
  FRAME_MARGIN_RATIO,
  type Square,
} from './crops';
import { locateFootprints, type Detection } from './locateFootprints';
import { LOCATOR_FILE_NAME } from './modelMetadata';

interface FootprintNetworks {
  locator: InferenceSession;
  classifiers: InferenceSession[];
}

interface WeightedSquare extends Square {
  weight: number;
}

const MAX_DETECTION_COUNT = 3;
/** Weight of the square that a framed print would fill, on the scale of `createWeightedSquare`. */
const FRAME_WEIGHT = 0.2;
const OFF_CENTER_PENALTY = 12;
/** Squares below this fraction of the largest weight are not classified. */
const MIN_RELATIVE_WEIGHT = 0.3;

export async function loadNetworks(
  modelDirectory: string,
  classifierFileNames: readonly string[],
): Promise<FootprintNetworks> {
  const [locator, ...classifiers] = await Promise.all(
    [LOCATOR_FILE_NAME, ...classifierFileNames].map(fileName =>
      createSession(readFileSync(path.join(modelDirectory, fileName))),
    ),
  );
  return { locator, classifiers };
}

/** The subject of a photo tends to be near its center. */
function createWeightedSquare(
  { width, height }: DecodedImage,
  { x, y, side, score }: Detection,
): WeightedSquare {
  const squaredOffset = (x / width - 0.5) ** 2 + (y / height - 0.5) ** 2;
  return {
    x,
    y,
    side,
    weight: score ** 2 * Math.exp(-OFF_CENTER_PENALTY * squaredOffset),
  };
}

export async function selectSquares(
  locator: InferenceSession,
  image: DecodedImage,
): Promise<WeightedSquare[]> {
  const { width, height } = image;
  const detections = await locateFootprints(
    locator,
    image,
    MAX_DETECTION_COUNT,
  );
  const squares = [
    ...detections.map(detection => createWeightedSquare(image, detection)),
    {
      x: width / 2,
      y: height / 2,
      side: Math.min(width, height) / FRAME_MARGIN_RATIO,
      weight: FRAME_WEIGHT,
    },
  ];
  const maxWeight = Math.max(...squares.map(({ weight }) => weight));
  return squares.filter(
    ({ weight }) => weight >= maxWeight * MIN_RELATIVE_WEIGHT,
  );
}

export async function scoreImage(
  { locator, classifiers }: FootprintNetworks,
  image: DecodedImage,
): Promise<Float32Array> {
  const logitRows: Float32Array[] = [];
  const weights: number[] = [];
  for (const square of await selectSquares(locator, image)) {
    const pixels = new Tensor(cropFootprint(image, square), [
      1,
      CROP_SIZE,
      CROP_SIZE,
      3,
    ]);
    for (const classifier of classifiers) {
      const { logits } = await classifier.run({ pixels });
      logitRows.push(logits.data as Float32Array);
      weights.push(square.weight);
    }
  }
  return calculateMeanVector(logitRows, weights);
}
