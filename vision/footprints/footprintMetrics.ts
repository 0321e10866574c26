/** Scores the candidates that print mode returned against the photos' labels. */
import {
  LOW_CONFIDENCE_THRESHOLD,
  type IdentifierCandidate,
} from '../../src/types/identification';
import {
  createCalibrationMetric,
  createProportionMetric,
  type Metric,
  type MetricTarget,
} from '../evaluation/metrics';
import { listLineage, type FootprintLabel } from './modelMetadata';

export interface PhotoResult {
  label: string;
  candidates: IdentifierCandidate[];
}

export type FootprintTargets = Partial<
  Record<'family' | 'topThree' | 'confidentFamily', MetricTarget>
>;

const CAT_AS_DOG_TARGET: MetricTarget = { max: 0.08 };

export function createFootprintMetrics(
  title: string,
  labels: readonly FootprintLabel[],
  results: readonly PhotoResult[],
  targets: FootprintTargets,
): Metric[] {
  const findFamily = (scientificName: string): string | undefined =>
    listLineage(labels, scientificName).at(-1);
  const sumFamilyConfidence = (
    { candidates }: PhotoResult,
    member: string,
  ): number =>
    candidates
      .filter(
        candidate =>
          findFamily(candidate.scientificName) === findFamily(member),
      )
      .reduce((total, candidate) => total + candidate.confidence, 0);
  const isFamilyCorrect = (result: PhotoResult): boolean =>
    result.candidates.length > 0 &&
    result.candidates.every(
      ({ scientificName }) =>
        findFamily(scientificName) === findFamily(result.label) ||
        sumFamilyConfidence(result, scientificName) <
          sumFamilyConfidence(result, result.label),
    );
  const isNameCorrect = (
    label: string,
    candidate: IdentifierCandidate,
  ): boolean => listLineage(labels, label).includes(candidate.scientificName);
  const firstCandidates = results.flatMap(({ label, candidates }) =>
    candidates.slice(0, 1).map(candidate => ({
      confidence: candidate.confidence,
      isCorrect: isNameCorrect(label, candidate),
    })),
  );
  return [
    createProportionMetric(
      `${title}: family`,
      results.map(isFamilyCorrect),
      targets.family,
    ),
    createProportionMetric(
      `${title}: exact label in the top 3`,
      results.map(({ label, candidates }) =>
        candidates.some(candidate => candidate.scientificName === label),
      ),
      targets.topThree,
    ),
    createProportionMetric(
      `${title}: label or its group in the top 3`,
      results.map(({ label, candidates }) =>
        candidates.some(candidate => isNameCorrect(label, candidate)),
      ),
    ),
    createProportionMetric(
      `${title}: right family at 0.4 or more`,
      results.map(
        result =>
          sumFamilyConfidence(result, result.label) >= LOW_CONFIDENCE_THRESHOLD,
      ),
      targets.confidentFamily,
    ),
    createProportionMetric(
      `${title}: cat given dog family at 0.4 or more`,
      results
        .filter(({ label }) => findFamily(label) === 'Felidae')
        .map(
          result =>
            sumFamilyConfidence(result, 'Canidae') >= LOW_CONFIDENCE_THRESHOLD,
        ),
      CAT_AS_DOG_TARGET,
    ),
    createProportionMetric(
      `${title}: first name right when 0.4 or more`,
      firstCandidates
        .filter(({ confidence }) => confidence >= LOW_CONFIDENCE_THRESHOLD)
        .map(({ isCorrect }) => isCorrect),
    ),
    createCalibrationMetric(`${title}: calibration error`, firstCandidates),
  ];
}
