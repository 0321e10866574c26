/** Row schemas of species.csv, profiles/*.csv, families.csv and groups.csv. */
import { z } from 'zod';
import { CONTINENTS } from '../../src/types/geography';
import {
  DIETS,
  HABITATS,
  IUCN_STATUSES,
  MAX_PROMINENCE,
  SPECIES_TYPES,
} from '../../src/types/species';
import {
  FIGURE_KINDS,
  SIZE_MEASURES,
  SOURCE_IDS,
  SPECIES_TRAITS,
} from '../../src/types/speciesProfile';
import {
  booleanCell,
  createEnumCell,
  createListCell,
  createNullableCell,
  nullableTextCell,
  numberCell,
  textCell,
  textListCell,
} from '../content/csvCells';
import type { CsvRow } from '../content/readCsvTable';

export const sourceCell = createEnumCell(SOURCE_IDS);
export const regionCodesCell = createListCell(z.string().toUpperCase());

const nullableSourceCell = createNullableCell(sourceCell);
const figureKindCell = createNullableCell(createEnumCell(FIGURE_KINDS));
const figureCell = createNullableCell(
  numberCell.pipe(z.number().positive('expected a number above 0')),
);
const numericIdCell = createNullableCell(
  z.string().regex(/^\d+$/, 'expected digits only'),
);
const taxonCell = z
  .string()
  .regex(/^[A-Z][a-z]+$/, 'expected one capitalized word');

/** Columns that both a species row and its full profile can fill. */
const sharedColumns = {
  diet: createNullableCell(createEnumCell(DIETS)),
  habitat: createNullableCell(createEnumCell(HABITATS)),
  iucnStatus: createNullableCell(createEnumCell(IUCN_STATUSES)),
  continents: createListCell(createEnumCell(CONTINENTS)),
  countries: regionCodesCell,
  sizeMinCm: figureCell,
  sizeMaxCm: figureCell,
  sizeMeasure: createNullableCell(createEnumCell(SIZE_MEASURES)),
  weightMinKg: figureCell,
  weightMaxKg: figureCell,
};

export const speciesRowSchema = z.object({
  id: z
    .string()
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a slug such as vulpes-vulpes'),
  commonName: textCell,
  scientificName: z
    .string()
    .regex(
      /^[A-Z][a-z]+ [a-z-]+$/,
      'expected a binomial such as Vulpes vulpes',
    ),
  type: createEnumCell(SPECIES_TYPES),
  order: taxonCell,
  family: taxonCell,
  otherNames: textListCell,
  synonyms: createListCell(
    z
      .string()
      .regex(
        /^[A-Z][a-z]+( [a-z-]+){1,2}$/,
        'expected names such as Martes pennanti',
      ),
  ),
  taxonomySource: sourceCell,
  isDomestic: booleanCell,
  ...sharedColumns,
  dietSource: nullableSourceCell,
  iucnSource: nullableSourceCell,
  distributionSources: createListCell(sourceCell),
  traits: createListCell(createEnumCell(SPECIES_TRAITS)),
  sizeKind: figureKindCell,
  sizeSource: nullableSourceCell,
  weightKind: figureKindCell,
  weightSource: nullableSourceCell,
  mddId: numericIdCell,
  birdlifeId: numericIdCell,
  ebirdCode: nullableTextCell,
  amphibiawebId: numericIdCell,
  // A date with a time, because spreadsheets rewrite a bare date in the local format.
  updatedAt: z.iso.datetime({
    offset: true,
    message: 'expected a time such as 2027-01-08T00:00:00Z',
  }),
});
export type SpeciesRow = CsvRow<z.output<typeof speciesRowSchema>>;

export const profileRowSchema = z.object({
  scientificName: textCell,
  ...sharedColumns,
  groupName: nullableTextCell,
  prominence: numberCell.pipe(z.int().min(1).max(MAX_PROMINENCE)),
  description: textCell,
  trackingTips: textCell,
  safety: nullableTextCell,
});
export type ProfileRow = CsvRow<z.output<typeof profileRowSchema>>;

export const familyRowSchema = z.object({
  family: taxonCell,
  commonName: textCell,
  groupName: nullableTextCell,
  trackingTips: nullableTextCell,
  safety: nullableTextCell,
});

export const groupRowSchema = z.object({
  taxon: taxonCell,
  commonName: textCell,
});
