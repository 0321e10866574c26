/** Runs the locator and the classifiers on a photo and pools their outputs into one set of class logits. */
import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { calculateSoftmax } from '../statistics/softmax';
import { calculateMeanVector, calculateSum } from '../statistics/vectors';
import type { DecodedImage } from '../types';
import { CROP_SIZE, cropFootprint } from './crops';
import { locateFootprints } from './locateFootprints';
import { LOCATOR_FILE_NAME, NEGATIVE_CLASSES } from './modelMetadata';

export interface FootprintNetworks {
  locator: InferenceSession;
  classifiers: InferenceSession[];
}

const MAX_DETECTION_COUNT = 3;
/** Detections that score below this fraction of the best one are not classified. */
const MIN_RELATIVE_SCORE = 0.4;

export async function loadNetworks(
  modelDirectory: string,
  classifierFileNames: readonly string[],
): Promise<FootprintNetworks> {
  const [locator, ...classifiers] = await Promise.all(
    [LOCATOR_FILE_NAME, ...classifierFileNames].map(fileName =>
      InferenceSession.create(path.join(modelDirectory, fileName), {
        intraOpNumThreads: 1,
      }),
    ),
  );
  return { locator, classifiers };
}

/** Averages the logits of every classifier and rotation, weighted by the probability that the toes point up. */
async function scoreCrop(
  classifiers: readonly InferenceSession[],
  crop: Uint8Array,
): Promise<Float32Array> {
  const pixels = new Tensor(crop, [1, CROP_SIZE, CROP_SIZE, 3]);
  const rows: Float32Array[] = [];
  const logWeights: number[] = [];
  for (const classifier of classifiers) {
    const { classLogits, uprightLogits } = await classifier.run({ pixels });
    const [, classCount] = classLogits.dims;
    (uprightLogits.data as Float32Array).forEach((uprightLogit, viewIndex) => {
      rows.push(
        (classLogits.data as Float32Array).subarray(
          viewIndex * classCount,
          (viewIndex + 1) * classCount,
        ),
      );
      logWeights.push(-Math.log1p(Math.exp(-uprightLogit)));
    });
  }
  return calculateMeanVector(rows, calculateSoftmax(logWeights));
}

export async function scoreImage(
  { locator, classifiers }: FootprintNetworks,
  image: DecodedImage,
): Promise<Float32Array> {
  const detections = await locateFootprints(
    locator,
    image,
    MAX_DETECTION_COUNT,
  );
  const rows: Float32Array[] = [];
  const logWeights: number[] = [];
  for (const detection of detections.filter(
    ({ score }) => score >= detections[0].score * MIN_RELATIVE_SCORE,
  )) {
    const logits = await scoreCrop(
      classifiers,
      cropFootprint(image, detection),
    );
    const footprintProbability = calculateSum(
      calculateSoftmax(logits).slice(0, -NEGATIVE_CLASSES.length),
    );
    rows.push(logits);
    logWeights.push(
      Math.log(detection.score ** 2 * footprintProbability + Number.MIN_VALUE),
    );
  }
  return calculateMeanVector(rows, calculateSoftmax(logWeights));
}
