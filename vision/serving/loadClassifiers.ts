/** Loads the classifier of each mode whose model files are present. */
import type { IdentifyMode } from '../../src/types/identification';
import type { ImageClassifier } from '../types';

export async function loadClassifiers(
  _modelDirectory: string,
): Promise<Map<IdentifyMode, ImageClassifier>> {
  return new Map();
}
