/** The classifier of animal mode. */
import type { IdentifierCandidate } from '../../src/types/identification';
import type { ImageClassifier } from '../types';
import { type AnimalModel, readAnimalModel } from './animalModel';
import { calculateConfidence, type Calibrator } from './calibrator';
import { createEvidenceCollector, type TaxonEvidence } from './collectEvidence';
import {
  extractFeatures,
  loadAnimalNetworks,
  MAX_IMAGE_SIDE,
} from './extractFeatures';
import { selectCandidates } from './selectCandidates';

export function convertEvidenceToCandidates(
  calibrator: Calibrator,
  taxonEvidence: readonly TaxonEvidence[],
): IdentifierCandidate[] {
  return selectCandidates(
    taxonEvidence.map(({ taxon, evidence }) => ({
      taxon,
      confidence: calculateConfidence(calibrator, evidence),
    })),
  );
}

/** `modelDirectory` holds Google's files. */
export async function loadAnimalClassifier(
  modelDirectory: string,
  { taxonomy, head, calibrator }: AnimalModel = readAnimalModel(),
): Promise<ImageClassifier> {
  const networks = await loadAnimalNetworks(modelDirectory);
  const collectEvidence = createEvidenceCollector(taxonomy, head);
  return {
    maxImageSide: MAX_IMAGE_SIDE,
    async classifyImage(image) {
      const features = await extractFeatures(networks, image);
      return convertEvidenceToCandidates(calibrator, collectEvidence(features));
    },
  };
}
