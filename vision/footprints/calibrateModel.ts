/** Fits the softmax temperature on photos that each classifier held out, scored as the server scores them. */
import { fitTemperature, type LabeledLogits } from '../statistics/softmax';
import type { TrainingPhoto } from './dataset/prepareDataset';
import { decodePhoto, frameFootprint } from './footprintPhotos';
import {
  listClassNames,
  NEGATIVE_CLASSES,
  type FootprintLabel,
} from './modelMetadata';
import { loadNetworks, scoreImage } from './scoreFootprint';

/** `classifierFileNames[n]` must have held out fold `n`. */
export async function calibrateModel(
  modelDirectory: string,
  classifierFileNames: readonly string[],
  labels: readonly FootprintLabel[],
  photos: readonly TrainingPhoto[],
): Promise<number> {
  const classNames = listClassNames(labels);
  const samples: LabeledLogits[] = [];
  for (const [fold, fileName] of classifierFileNames.entries()) {
    const networks = await loadNetworks(modelDirectory, [fileName]);
    for (const photo of photos.filter(candidate => candidate.fold === fold)) {
      const correctNames =
        labels.find(label => label.scientificName === photo.label)?.forms ??
        NEGATIVE_CLASSES;
      const logits = await scoreImage(
        networks,
        await frameFootprint(await decodePhoto(photo)),
      );
      const [labelIndex] = correctNames
        .map(name => classNames.indexOf(name))
        .sort((first, second) => logits[second] - logits[first]);
      samples.push({ logits, labelIndex });
    }
  }
  return fitTemperature(samples);
}
