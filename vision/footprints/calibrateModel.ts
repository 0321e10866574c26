/** Fits the softmax temperature on photos that each classifier held out, scored as the server scores them. */
import { fitTemperature, type LabeledLogits } from '../statistics/softmax';
import type { TrainingPhoto } from './dataset/prepareDataset';
import { decodePhoto, frameFootprint } from './footprintPhotos';
import { calculateLabelLogits } from './labelLogits';
import type { FootprintLabel } from './modelMetadata';
import { loadNetworks, scoreImage } from './scoreFootprint';

/** `classifierFileNames[n]` must have held out fold `n`. */
export async function calibrateModel(
  modelDirectory: string,
  classifierFileNames: readonly string[],
  labels: readonly FootprintLabel[],
  photos: readonly TrainingPhoto[],
): Promise<number> {
  const samples: LabeledLogits[] = [];
  for (const [fold, fileName] of classifierFileNames.entries()) {
    const networks = await loadNetworks(modelDirectory, [fileName]);
    for (const photo of photos.filter(candidate => candidate.fold === fold)) {
      const image = await frameFootprint(await decodePhoto(photo));
      samples.push({
        logits: calculateLabelLogits(labels, await scoreImage(networks, image)),
        labelIndex: photo.box
          ? labels.findIndex(label => label.scientificName === photo.label)
          : labels.length,
      });
    }
  }
  return fitTemperature(samples);
}
