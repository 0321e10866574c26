/** Footprint records and ranking candidates for tests. The defaults describe a red fox. */
import type {
  FootprintCandidate,
  FootprintDimension,
  FootprintRecord,
  FootRecord,
} from '../../src/types/footprint';
import { createSpeciesSummary } from './speciesSummary';

export function createDimension(
  minMm: number,
  maxMm: number,
): FootprintDimension {
  return { minMm, maxMm, isApproximate: false };
}

export function createFootRecord(
  overrides: Partial<FootRecord> = {},
): FootRecord {
  return {
    foot: 'front',
    length: createDimension(45, 65),
    width: createDimension(36, 50),
    clawsInLength: 'no',
    toeCount: 4,
    claws: 'usually',
    shape: 'ovalPaw',
    ...overrides,
  };
}

export function createFootprintCandidate(
  speciesId: string,
  overrides: Partial<FootprintRecord> = {},
): FootprintCandidate {
  return {
    species: createSpeciesSummary({ id: speciesId }),
    record: {
      speciesId,
      formKey: 'red-fox',
      gait: 'trot',
      abundance: 'common',
      sourceUrl: null,
      feet: [createFootRecord()],
      ...overrides,
    },
  };
}
