/** Scores animal mode on labeled photos, through the decoder and classifier that the server uses. */
import type { Metric } from '../evaluation/metrics';
import { decodeImageFile } from '../image/decodeImageFile';
import { assertModelFiles } from '../pretrained/modelFiles';
import type { EvaluationOptions } from '../types';
import { type AnimalOutcome, calculateAnimalMetrics } from './animalMetrics';
import { readAnimalModel } from './animalModel';
import { loadAnimalClassifier } from './loadAnimalClassifier';
import { listAnimalPhotos } from './training/listAnimalPhotos';
import { loadChecklist } from './training/loadChecklist';

export async function evaluateAnimalModel(
  options: EvaluationOptions,
): Promise<Metric[]> {
  assertModelFiles(options.modelDirectory);
  const photos = listAnimalPhotos(
    options,
    loadChecklist(options.contentDirectory),
  );
  const model = readAnimalModel();
  const classifier = await loadAnimalClassifier(options.modelDirectory, model);
  const trainedNames = new Set(
    model.head.map(headClass => headClass.scientificName),
  );

  options.reportProgress(`Scoring ${photos.length} photos`);
  const outcomes: AnimalOutcome[] = [];
  for (const { filePath, lineage, metadata } of photos) {
    const image = await decodeImageFile(filePath, classifier.maxImageSide);
    outcomes.push({
      lineage,
      candidates: await classifier.classifyImage(image),
      trainedNames,
      isFieldPhoto: metadata.label_basis?.includes('iNaturalist') ?? false,
    });
  }
  return calculateAnimalMetrics(outcomes, model.taxonomy);
}
