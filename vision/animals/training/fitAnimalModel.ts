/** Fits the head and the calibrator to extracted features, and cross-validates the two together. */
import { createRandom } from '../../statistics/random';
import type { TrainingOptions } from '../../types';
import type { AnimalOutcome } from '../animalMetrics';
import type { AnimalModel } from '../animalModel';
import type { Calibrator } from '../calibrator';
import { convertEvidenceToCandidates } from '../loadAnimalClassifier';
import { getTaxon, type Taxonomy } from '../taxonomy';
import {
  assignTaxonFolds,
  crossValidateHead,
  type HeldOutPrediction,
} from './crossValidateHead';
import type { TrainingSample } from './extractSamples';
import { type CalibrationExample, fitCalibrator } from './fitCalibrator';
import { applyTemperature, fitHead } from './fitHead';
import { addLogOddsOffset, findLogOddsOffset } from './limitConfidence';

const CALIBRATOR_FOLD_COUNT = 2;
const DEFAULT_STEP_COUNT = 1_500_000;
/**
 * The weight of a photo whose taxon is held out, relative to 1 for a trained taxon, by which of Google's
 * models has a class for it. Each reflects how many more such animals users photograph than the training set holds.
 */
const UNTRAINED_WEIGHTS = {
  inaturalist: 12,
  imagenet: 0.2,
  unknownMammal: 0.7,
  unknownOther: 2.5,
};

type FitOptions = Pick<
  TrainingOptions,
  'seed' | 'stepCount' | 'reportProgress'
>;

function getPredictionWeight(
  { sample, trainedNames }: HeldOutPrediction,
  taxonomy: Taxonomy,
): number {
  if (sample.scientificName === '' || trainedNames.has(sample.scientificName)) {
    return 1;
  }
  const { bird, insect, imagenet, type } = getTaxon(
    taxonomy,
    sample.scientificName,
  );
  if (bird.length + insect.length > 0) {
    return UNTRAINED_WEIGHTS.inaturalist;
  }
  if (imagenet.length > 0) {
    return UNTRAINED_WEIGHTS.imagenet;
  }
  return type === 'mammal'
    ? UNTRAINED_WEIGHTS.unknownMammal
    : UNTRAINED_WEIGHTS.unknownOther;
}

/** Skips the members of a group label, which the label can neither confirm nor refute. */
function createExamples(
  prediction: HeldOutPrediction,
  taxonomy: Taxonomy,
): CalibrationExample[] {
  const { scientificName, lineage } = prediction.sample;
  const weight = getPredictionWeight(prediction, taxonomy);
  return prediction.taxonEvidence
    .filter(
      ({ taxon }) =>
        !taxon.lineage
          .slice(1)
          .some(group => group.scientificName === scientificName),
    )
    .map(({ taxon, evidence }) => ({
      evidence,
      weight,
      isCorrect: lineage.includes(taxon.scientificName),
    }));
}

/** Each outcome comes from a head and a calibrator that were fitted without its photo. */
export async function fitAnimalModel(
  samples: TrainingSample[],
  taxonomy: Taxonomy,
  options: FitOptions,
): Promise<{ model: AnimalModel; outcomes: AnimalOutcome[] }> {
  const { temperature, predictions } = await crossValidateHead(
    samples,
    taxonomy,
    options,
  );
  const calibratePredictions = (subset: HeldOutPrediction[]): Calibrator =>
    fitCalibrator(
      subset.flatMap(prediction => createExamples(prediction, taxonomy)),
      options.stepCount ?? DEFAULT_STEP_COUNT,
      createRandom(options.seed),
    );

  options.reportProgress('Cross-validating the calibrator');
  const foldIndexes = assignTaxonFolds(
    predictions.map(({ sample }) => sample),
    CALIBRATOR_FOLD_COUNT,
    options.seed,
  );
  const foldCalibrators = Array.from(
    { length: CALIBRATOR_FOLD_COUNT },
    (_value, foldIndex) =>
      calibratePredictions(
        predictions.filter((_, index) => foldIndexes[index] !== foldIndex),
      ),
  );
  const predictOutcomes = (offset: number): AnimalOutcome[] =>
    predictions.map(({ sample, trainedNames, taxonEvidence }, index) => ({
      lineage: sample.lineage,
      candidates: convertEvidenceToCandidates(
        addLogOddsOffset(foldCalibrators[foldIndexes[index]], offset),
        taxonEvidence,
      ),
      trainedNames,
      isFieldPhoto: sample.isSimulated,
    }));
  const logOddsOffset = findLogOddsOffset(offset =>
    predictOutcomes(offset).filter(outcome => !outcome.isFieldPhoto),
  );

  options.reportProgress(
    `Fitting the final model with a log-odds offset of ${logOddsOffset.toFixed(
      1,
    )}`,
  );
  const head = applyTemperature(await fitHead(samples), temperature);
  const calibrator = addLogOddsOffset(
    calibratePredictions(predictions),
    logOddsOffset,
  );
  return {
    model: { taxonomy, head, calibrator },
    outcomes: predictOutcomes(logOddsOffset),
  };
}
