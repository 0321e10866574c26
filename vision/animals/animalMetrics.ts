/** Scores the candidates of animal mode against the true labels. */
import {
  type IdentifierCandidate,
  LOW_CONFIDENCE_THRESHOLD,
} from '../../src/types/identification';
import {
  createCalibrationMetric,
  createProportionMetric,
  type Metric,
} from '../evaluation/metrics';
import { isSpeciesName, type Taxonomy } from './taxonomy';

export interface AnimalOutcome {
  /** The true species, genus and family. Empty for a photo of no animal. */
  lineage: string[];
  candidates: IdentifierCandidate[];
  /** The names that the head which scored this photo was fitted to. */
  trainedNames: ReadonlySet<string>;
  isFieldPhoto: boolean;
}

/** True when the candidate is the animal's species or a group that contains it. */
function isCorrect({ lineage, candidates }: AnimalOutcome): boolean {
  return lineage.includes(candidates[0]?.scientificName);
}

function isSpeciesCorrect(outcome: AnimalOutcome): boolean {
  return (
    isCorrect(outcome) && isSpeciesName(outcome.candidates[0].scientificName)
  );
}

/** Like isCorrect, but a group counts only when it is a training label. */
function isLabelCorrect(outcome: AnimalOutcome): boolean {
  return (
    isSpeciesCorrect(outcome) ||
    (isCorrect(outcome) &&
      outcome.trainedNames.has(outcome.candidates[0].scientificName))
  );
}

function isLabelListed(outcome: AnimalOutcome): boolean {
  return outcome.candidates.some(candidate =>
    isLabelCorrect({ ...outcome, candidates: [candidate] }),
  );
}

function isConfident({ candidates }: AnimalOutcome): boolean {
  return candidates.some(
    candidate => candidate.confidence >= LOW_CONFIDENCE_THRESHOLD,
  );
}

function hasConfidentError(outcome: AnimalOutcome): boolean {
  const candidates = outcome.candidates.filter(
    candidate => !outcome.lineage.includes(candidate.scientificName),
  );
  return isConfident({ ...outcome, candidates });
}

function isUntrainedAnimal({ lineage, trainedNames }: AnimalOutcome): boolean {
  return lineage.length > 0 && !lineage.some(name => trainedNames.has(name));
}

export function createUntrainedErrorMetric(
  outcomes: readonly AnimalOutcome[],
): Metric {
  return createProportionMetric(
    'Untrained animals: a wrong name at 0.4 or more',
    outcomes.filter(isUntrainedAnimal).map(hasConfidentError),
    { max: 0.15 },
  );
}

export function createTopCalibrationMetric(
  outcomes: readonly AnimalOutcome[],
): Metric {
  const predictions = outcomes
    .filter(
      ({ lineage, candidates }) => lineage.length > 0 && candidates.length > 0,
    )
    .map(outcome => ({
      confidence: outcome.candidates[0].confidence,
      isCorrect: isCorrect(outcome),
    }));
  return createCalibrationMetric('Expected calibration error', predictions);
}

export function calculateAnimalMetrics(
  outcomes: readonly AnimalOutcome[],
  taxonomy: Taxonomy,
): Metric[] {
  const animals = outcomes.filter(({ lineage }) => lineage.length > 0);
  const negatives = outcomes.filter(({ lineage }) => lineage.length === 0);
  const fieldPhotos = animals.filter(outcome => outcome.isFieldPhoto);
  const untrainedBirds = animals
    .filter(isUntrainedAnimal)
    .filter(({ lineage }) => taxonomy.get(lineage[0])?.bird.length);
  return [
    createProportionMetric('Top 1', animals.map(isLabelCorrect), { min: 0.75 }),
    createProportionMetric(
      'Top 1 to the species',
      animals.map(isSpeciesCorrect),
      { min: 0.6 },
    ),
    createProportionMetric('Top 1 at the rank shown', animals.map(isCorrect)),
    createProportionMetric('Top 3', animals.map(isLabelListed)),
    createProportionMetric(
      'Right at the rank shown when 0.4 or more',
      animals.filter(isConfident).map(isCorrect),
      { min: 0.9 },
    ),
    createProportionMetric(
      'Birds known only to the bird model: top 1',
      untrainedBirds.map(isLabelCorrect),
      { min: 0.8 },
    ),
    createProportionMetric(
      'Field photos: top 1',
      fieldPhotos.map(isLabelCorrect),
      { min: 0.35 },
    ),
    createProportionMetric(
      'Field photos: top 1 at the rank shown',
      fieldPhotos.map(isCorrect),
    ),
    createUntrainedErrorMetric(outcomes),
    createProportionMetric(
      'No animal: any name at 0.4 or more',
      negatives.map(isConfident),
      { max: 0.05 },
    ),
    createTopCalibrationMetric(outcomes),
  ];
}
