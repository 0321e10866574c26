/** Small content directories for the species and range tests. */
import Papa from 'papaparse';
import type { z } from 'zod';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../../content/contentSource';
import { profileRowSchema, speciesRowSchema } from '../speciesRowSchemas';

export type Cells = Record<string, string | number>;

export function formatCsv(schema: z.ZodObject, rows: Cells[]) {
  return Papa.unparse(
    { fields: Object.keys(schema.shape), data: rows },
    { newline: '\n' },
  );
}

/** The defaults describe a red fox, with a cited mean size and weight. */
export function createSpeciesCells(overrides: Cells = {}): Cells {
  const scientificName = String(overrides.scientificName ?? 'Vulpes vulpes');
  return {
    id: scientificName.toLowerCase().replace(' ', '-'),
    commonName: 'Red Fox',
    scientificName,
    type: 'mammal',
    order: 'Carnivora',
    family: 'Canidae',
    taxonomySource: 'mdd',
    iucnStatus: 'LC',
    iucnSource: 'mdd',
    continents: 'Europe',
    distributionSources: 'mdd',
    sizeMinCm: 63,
    sizeMaxCm: 63,
    sizeKind: 'mean',
    sizeSource: 'pantheria',
    sizeMeasure: 'headBody',
    weightMinKg: 4.8,
    weightMaxKg: 4.8,
    weightKind: 'mean',
    weightSource: 'pantheria',
    updatedAt: '2027-01-08T00:00:00Z',
    ...overrides,
  };
}

function createProfileCells(overrides: Cells = {}): Cells {
  return {
    scientificName: 'Vulpes vulpes',
    sizeMinCm: 45,
    sizeMaxCm: 90,
    sizeMeasure: 'headBody',
    weightMinKg: 3,
    weightMaxKg: 11,
    prominence: 3,
    description: 'A slim, rust-red fox.',
    trackingTips: 'Look for a straight line of oval prints.',
    ...overrides,
  };
}

export function createSpeciesSource(
  species: Cells[],
  profiles: Cells[] = [],
  otherFiles: Record<string, string> = {},
) {
  return createContentSource(
    createTemporaryDirectory({
      'species.csv': formatCsv(
        speciesRowSchema,
        species.map(createSpeciesCells),
      ),
      'profiles/europe.csv': formatCsv(
        profileRowSchema,
        profiles.map(createProfileCells),
      ),
      ...otherFiles,
    }),
  );
}
