/** The classifier of print mode. */
import { calculateSoftmax } from '../statistics/softmax';
import type { ImageClassifier } from '../types';
import { MAX_IMAGE_SIDE } from './crops';
import { calculateLabelLogits } from './labelLogits';
import { COMMITTED_MODEL_DIRECTORY, readModelMetadata } from './modelMetadata';
import { loadNetworks, scoreImage } from './scoreFootprint';
import { selectCandidates } from './selectCandidates';

export async function loadFootprintClassifier(
  modelDirectory = COMMITTED_MODEL_DIRECTORY,
): Promise<ImageClassifier> {
  const { classifierFileNames, labels, temperature } =
    readModelMetadata(modelDirectory);
  const networks = await loadNetworks(modelDirectory, classifierFileNames);
  return {
    maxImageSide: MAX_IMAGE_SIDE,
    async classifyImage(image) {
      const logits = calculateLabelLogits(
        labels,
        await scoreImage(networks, image),
      );
      return selectCandidates(labels, calculateSoftmax(logits, temperature));
    },
  };
}
