/** Checks footprint size against the cube root of body weight among related species. */
import { median } from 'd3-array';
import type { ContentIssue } from '../content/ContentError';
import { createRowIssue } from '../content/rowIssues';
import type { SpeciesRecord } from '../species/loadSpecies';
import type { FootprintRow } from './loadFootprintRows';

type SpeciesWithWeight = Pick<
  SpeciesRecord,
  'family' | 'type' | 'weightMinKg' | 'weightMaxKg'
>;

interface SizeSample {
  row: FootprintRow;
  species: SpeciesWithWeight;
  /** The geometric mean of the row's four bounds. */
  sizeMm: number;
  weightKg: number;
}

const MIN_RELATIVE_COUNT = 2;

/** A species whose family has too few records is compared with its whole type. */
const COMPARISON_GROUPS = [
  { field: 'family', maxRatioToMedian: 1.85 },
  { field: 'type', maxRatioToMedian: 3 },
] as const;

/** An outlier within this ratio of one relative is accepted, as among hares adapted to snow. */
const MAX_RATIO_TO_RELATIVE = 1.5;

function isWithinRatio(first: number, second: number, ratio: number): boolean {
  return first <= second * ratio && second <= first * ratio;
}

function compareWithRelatives(
  { row, sizeMm, weightKg }: SizeSample,
  relatives: readonly SizeSample[],
  groupName: string,
  maxRatioToMedian: number,
): ContentIssue[] {
  const scaledSizesMm = relatives.map(
    relative => relative.sizeMm * Math.cbrt(weightKg / relative.weightKg),
  );
  const expectedMm = median(scaledSizesMm) ?? sizeMm;
  const isPlausible =
    isWithinRatio(sizeMm, expectedMm, maxRatioToMedian) ||
    scaledSizesMm.some(scaledSizeMm =>
      isWithinRatio(sizeMm, scaledSizeMm, MAX_RATIO_TO_RELATIVE),
    );
  if (isPlausible) {
    return [];
  }
  const [actual, expected, weight] = [sizeMm, expectedMm, weightKg].map(value =>
    Number(value.toPrecision(2)),
  );
  const message = `a ${row.foot} footprint of about ${actual} mm is implausible for ${row.scientificName} at ${weight} kg; other ${groupName} records suggest about ${expected} mm`;
  return [createRowIssue(row, message)];
}

function checkSample(
  sample: SizeSample,
  samples: readonly SizeSample[],
): ContentIssue[] {
  for (const { field, maxRatioToMedian } of COMPARISON_GROUPS) {
    const groupName = sample.species[field];
    const relatives = samples.filter(
      other =>
        other !== sample &&
        other.row.foot === sample.row.foot &&
        other.species[field] === groupName,
    );
    if (relatives.length >= MIN_RELATIVE_COUNT) {
      return compareWithRelatives(
        sample,
        relatives,
        groupName,
        maxRatioToMedian,
      );
    }
  }
  return [];
}

export function checkSizePlausibility(
  rows: readonly FootprintRow[],
  speciesByName: ReadonlyMap<string, SpeciesWithWeight>,
): ContentIssue[] {
  const samples = rows.flatMap(row => {
    const species = speciesByName.get(row.scientificName);
    if (!species || species.weightMaxKg === null) {
      return [];
    }
    const { weightMinKg, weightMaxKg } = species;
    const boundsProduct =
      row.lengthMinMm * row.lengthMaxMm * row.widthMinMm * row.widthMaxMm;
    return {
      row,
      species,
      sizeMm: boundsProduct ** (1 / 4),
      weightKg: Math.sqrt((weightMinKg ?? weightMaxKg) * weightMaxKg),
    };
  });
  return samples.flatMap(sample => checkSample(sample, samples));
}
