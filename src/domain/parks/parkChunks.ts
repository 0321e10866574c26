/** Names and schemas of the park chunks, shared by the publisher and the app. */
import { z } from 'zod';
import { landscapeSchema } from '../../types/drawing';
import { continentSchema } from '../../types/geography';
import type { ParkIndex, ParkSummary } from '../../types/park';
import {
  createColumnSchema,
  hasEqualColumnLengths,
  isStringArray,
} from '../catalog/columnarTable';

export const PARK_CHUNK_NAMES = {
  index: 'parks/index',
  search: 'parks/search',
  signatureCounts: 'parks/signature-counts',
  detailsPrefix: 'parks/details',
  bySpeciesPrefix: 'parks/by-species',
} as const;

const textColumn = createColumnSchema(z.custom<string[]>(isStringArray));
const booleanColumn = createColumnSchema(z.boolean().array());

function createDegreesColumn(maxDegrees: number): z.ZodType<number[]> {
  return createColumnSchema(
    z.custom<number[]>(
      values =>
        Array.isArray(values) &&
        values.every(
          value => typeof value === 'number' && Math.abs(value) <= maxDegrees,
        ),
      `expected numbers within ±${maxDegrees}`,
    ),
  );
}

export const parkColumnsSchema = z.object({
  id: textColumn,
  name: textColumn,
  country: textColumn,
  continent: createColumnSchema(continentSchema.array()),
  lat: createDegreesColumn(90),
  lon: createDegreesColumn(180),
  landscape: createColumnSchema(landscapeSchema.array()),
  isFeatured: booleanColumn,
  isPositionApproximate: booleanColumn,
});

export const parkIndexChunkSchema = parkColumnsSchema
  .refine(hasEqualColumnLengths, 'columns must have equal lengths')
  .transform((columns): ParkIndex => {
    const parks = columns.id.map((id, index) => ({
      id,
      name: columns.name[index],
      country: columns.country[index],
      continent: columns.continent[index],
      lat: columns.lat[index],
      lon: columns.lon[index],
      landscape: columns.landscape[index],
      isFeatured: columns.isFeatured[index],
      isPositionApproximate: columns.isPositionApproximate[index],
    }));
    const parksById = new Map<string, ParkSummary>();
    parks.forEach(park => parksById.set(park.id, park));
    return { parks, parksById };
  });

/** For each species id, the number of parks that have it as a signature species. */
export const signatureCountsChunkSchema = z
  .object({
    speciesId: textColumn,
    parkCount: createColumnSchema(z.int().positive().array()),
  })
  .transform(
    ({ speciesId, parkCount }) =>
      new Map(speciesId.map((id, index) => [id, parkCount[index]])),
  );

const parkIndexesSchema = z.array(z.int().nonnegative());

/** One species' parks, as indexes into `ParkIndex.parks`. Each park is in one list only. */
export const speciesParksRowSchema = z.object({
  signature: parkIndexesSchema,
  recorded: parkIndexesSchema,
  likely: parkIndexesSchema,
});
export type SpeciesParksRow = z.infer<typeof speciesParksRowSchema>;
