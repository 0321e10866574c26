/** Collects the evidence for every training photo from heads that were fitted without it. */
import { assignFolds } from '../../dataset/folds';
import { fitTemperature } from '../../statistics/softmax';
import type { TrainingOptions } from '../../types';
import type { HeadClass } from '../animalModel';
import {
  calculateHeadScores,
  createEvidenceCollector,
  type TaxonEvidence,
} from '../collectEvidence';
import type { Taxonomy } from '../taxonomy';
import type { TrainingSample } from './extractSamples';
import { applyTemperature, fitHead } from './fitHead';

const FOLD_COUNT = 4;

interface Fold {
  head: HeadClass[];
  heldOutSamples: TrainingSample[];
}

export interface HeldOutPrediction {
  sample: TrainingSample;
  /** The names that the head was fitted to. */
  trainedNames: ReadonlySet<string>;
  taxonEvidence: TaxonEvidence[];
}

/** Assigns all the photos of a taxon to one fold. Photos of no animal are split by scene group. */
export function assignTaxonFolds(
  samples: TrainingSample[],
  foldCount: number,
  seed: number,
): number[] {
  const groups = samples.map(sample => ({
    label: '',
    sceneGroup: sample.scientificName || sample.sceneGroup,
  }));
  return assignFolds(groups, foldCount, seed);
}

async function fitFolds(
  samples: TrainingSample[],
  foldIndexes: number[],
): Promise<Fold[]> {
  const folds: Fold[] = [];
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex++) {
    folds.push({
      head: await fitHead(
        samples.filter((_, index) => foldIndexes[index] !== foldIndex),
      ),
      heldOutSamples: samples.filter(
        (_, index) => foldIndexes[index] === foldIndex,
      ),
    });
  }
  return folds;
}

function fitHeadTemperature({ head, heldOutSamples }: Fold): number {
  const labeledLogits = heldOutSamples.map(sample => ({
    logits: calculateHeadScores(head, sample.embedding),
    labelIndex: head.findIndex(
      ({ scientificName }) => scientificName === sample.scientificName,
    ),
  }));
  return fitTemperature(
    labeledLogits.filter(({ labelIndex }) => labelIndex >= 0),
  );
}

/**
 * Predicts each photo twice: with its scene group held out, and with its whole taxon held out, which
 * simulates an animal that the head has not learned.
 */
export async function crossValidateHead(
  samples: TrainingSample[],
  taxonomy: Taxonomy,
  { seed, reportProgress }: Pick<TrainingOptions, 'seed' | 'reportProgress'>,
): Promise<{ temperature: number; predictions: HeldOutPrediction[] }> {
  reportProgress('Fitting heads with scene groups held out');
  const scenes = samples.map(({ scientificName, sceneGroup }) => ({
    label: scientificName,
    sceneGroup,
  }));
  const sceneFolds = await fitFolds(
    samples,
    assignFolds(scenes, FOLD_COUNT, seed),
  );
  reportProgress('Fitting heads with taxa held out');
  const taxonFolds = await fitFolds(
    samples,
    assignTaxonFolds(samples, FOLD_COUNT, seed),
  );
  const temperature = fitHeadTemperature(sceneFolds[0]);

  reportProgress(
    `Predicting held-out photos at temperature ${temperature.toFixed(1)}`,
  );
  const predictions = [...sceneFolds, ...taxonFolds].flatMap(
    ({ head, heldOutSamples }) => {
      const collectEvidence = createEvidenceCollector(
        taxonomy,
        applyTemperature(head, temperature),
      );
      const trainedNames = new Set(
        head.map(({ scientificName }) => scientificName),
      );
      return heldOutSamples.map(sample => ({
        sample,
        trainedNames,
        taxonEvidence: collectEvidence(sample),
      }));
    },
  );
  return { temperature, predictions };
}
