/** Builds tracks.csv text from a valid red fox row. */
import Papa from 'papaparse';

const RED_FOX_ROW = {
  scientificName: 'Vulpes vulpes',
  foot: 'front',
  lengthMinMm: 45,
  lengthMaxMm: 65,
  widthMinMm: 36,
  widthMaxMm: 50,
  clawsInLength: 'no',
  toeCount: 4,
  claws: 'usually',
  shape: 'ovalPaw',
  gait: 'trot',
  form: 'red-fox',
  abundance: 'common',
  source: 'approximate',
  citedDimensions: '',
};

export function formatTracksCsv(rowOverrides: object[]): string {
  return Papa.unparse(
    rowOverrides.map(overrides => ({ ...RED_FOX_ROW, ...overrides })),
  );
}
