/** Checks weight against length cubed within each family, which exposes unit and typing errors. */
import { group, median } from 'd3-array';
import {
  getSizeFigure,
  getWeightFigure,
  type Figure,
} from '../../src/domain/species/formatFigures';
import type { ContentIssue } from '../content/ContentError';
import { createRowIssue } from '../content/rowIssues';
import type { SpeciesRecord } from './mergeSpeciesRecord';

interface BodySample {
  species: SpeciesRecord;
  sizeCm: number;
  weightKg: number;
  /** Weight divided by length cubed. */
  ponderalIndex: number;
}

const MIN_SAMPLE_COUNT = 4;
const MAX_RATIO_TO_MEDIAN = 5;
/** An outlier within this ratio of one relative is accepted, as among limbless skinks. */
const MAX_RATIO_TO_RELATIVE = 3;

function getGeometricMean({ min, max }: Figure): number | null {
  return max === null ? null : Math.sqrt((min ?? max) * max);
}

function calculateRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

function createBodySamples(species: SpeciesRecord): BodySample[] {
  const sizeCm = getGeometricMean(getSizeFigure(species));
  const weightKg = getGeometricMean(getWeightFigure(species));
  return sizeCm === null || weightKg === null
    ? []
    : [{ species, sizeCm, weightKg, ponderalIndex: weightKg / sizeCm ** 3 }];
}

function hasSimilarRelative(
  sample: BodySample,
  samples: readonly BodySample[],
): boolean {
  return samples.some(
    relative =>
      relative !== sample &&
      calculateRatio(relative.ponderalIndex, sample.ponderalIndex) <=
        MAX_RATIO_TO_RELATIVE,
  );
}

function checkFamilySamples(samples: readonly BodySample[]): ContentIssue[] {
  const medianIndex = median(samples, sample => sample.ponderalIndex);
  if (medianIndex === undefined || samples.length < MIN_SAMPLE_COUNT) {
    return [];
  }
  return samples
    .filter(
      sample =>
        calculateRatio(sample.ponderalIndex, medianIndex) >
          MAX_RATIO_TO_MEDIAN && !hasSimilarRelative(sample, samples),
    )
    .map(({ species, sizeCm, weightKg }) => {
      const [actualKg, expectedKg, lengthCm] = [
        weightKg,
        medianIndex * sizeCm ** 3,
        sizeCm,
      ].map(value => Number(value.toPrecision(3)));
      return createRowIssue(
        species.weightRow,
        `a weight of ${actualKg} kg is implausible for ${species.scientificName} at ${lengthCm} cm; other ${species.family} of that length weigh about ${expectedKg} kg`,
      );
    });
}

export function checkWeightPlausibility(
  records: readonly SpeciesRecord[],
): ContentIssue[] {
  // Record lengths are not comparable with typical lengths.
  const samplesByFamily = group(
    records.flatMap(createBodySamples),
    ({ species }) =>
      `${species.family} ${species.sizeMeasure} ${
        species.sizeKind === 'maximum'
      }`,
  );
  return [...samplesByFamily.values()].flatMap(checkFamilySamples);
}
