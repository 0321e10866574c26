/** Loads the classifier of each mode whose model files are present. */
import type { IdentifyMode } from '../../src/types/identification';
import { loadAnimalClassifier } from '../animals/loadAnimalClassifier';
import { loadFootprintClassifier } from '../footprints/loadFootprintClassifier';
import { findMissingFiles } from '../pretrained/modelFiles';
import type { ImageClassifier } from '../types';

export async function loadClassifiers(
  modelDirectory: string,
): Promise<Map<IdentifyMode, ImageClassifier>> {
  const classifiers = new Map<IdentifyMode, ImageClassifier>();
  classifiers.set('print', await loadFootprintClassifier());
  if (findMissingFiles(modelDirectory).length === 0) {
    classifiers.set('animal', await loadAnimalClassifier(modelDirectory));
  }
  return classifiers;
}
