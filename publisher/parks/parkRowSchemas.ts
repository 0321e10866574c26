/** The columns of the park tables. */
import { z } from 'zod';
import { LANDSCAPES } from '../../src/types/drawing';
import { CONTINENTS, coordinatesSchema } from '../../src/types/geography';
import { videoUrlSchema } from '../../src/types/media';
import {
  COAST_POSITIONS,
  phoneNumberSchema,
  SURVEY_SOURCE_IDS,
  webUrlSchema,
} from '../../src/types/park';
import {
  booleanCell,
  createEnumCell,
  createNullableCell,
  nullableTextCell,
  numberCell,
  textCell,
  textListCell,
} from '../content/csvCells';
import type { CsvRow } from '../content/readCsvTable';

const MIN_ESTABLISHED_YEAR = 1700;

export const parkRowSchema = z.object({
  id: textCell.regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    'expected lower-case letters, digits and hyphens',
  ),
  name: textCell,
  otherNames: textListCell,
  country: textCell,
  continent: createEnumCell(CONTINENTS),
  lat: numberCell.pipe(coordinatesSchema.shape.lat),
  lon: numberCell.pipe(coordinatesSchema.shape.lon),
  landscape: createEnumCell(LANDSCAPES),
  locality: nullableTextCell,
  areaKm2: createNullableCell(numberCell.pipe(z.number().positive())),
  establishedYear: createNullableCell(
    numberCell.pipe(z.int().min(MIN_ESTABLISHED_YEAR)),
  ),
  unescoId: createNullableCell(numberCell.pipe(z.int().positive())),
  isPermitRequired: booleanCell,
  coastPosition: createEnumCell(COAST_POSITIONS),
  website: createNullableCell(webUrlSchema),
  phone: createNullableCell(phoneNumberSchema),
  email: createNullableCell(z.email()),
  wikipediaUrl: createNullableCell(webUrlSchema),
  sources: textListCell,
});
export type ParkRow = CsvRow<z.output<typeof parkRowSchema>>;

export const featuredRowSchema = z.object({
  parkId: textCell,
  description: textCell,
  scientificNames: textListCell.refine(
    names => names.length > 0,
    'a value is required',
  ),
  introducedNames: textListCell,
});
export type FeaturedRow = CsvRow<z.output<typeof featuredRowSchema>>;

export const surveyRowSchema = z.object({
  parkId: textCell,
  scientificName: textCell,
  source: createEnumCell(SURVEY_SOURCE_IDS),
  isIntroduced: booleanCell,
});

export const parkVideoRowSchema = z.object({
  parkId: textCell,
  videoUrl: videoUrlSchema,
  title: textCell,
  channel: nullableTextCell,
});

export const countryNamesRowSchema = z.object({
  country: textCell,
  otherNames: textListCell,
});
