/** Names and schemas of the range chunks, shared by the publisher and the app. */
import type { MultiPolygon, Position } from 'geojson';
import { z } from 'zod';
import { continentSchema, type GeoBounds } from '../../types/geography';
import { sourceIdSchema } from '../../types/speciesProfile';
import { RANGE_KINDS } from '../../types/speciesRange';
import { ROW_COUNT } from './cellGrid';
import { encodedDeltasSchema, encodedRunsSchema } from './runEncoding';

export const RANGE_CHUNK_NAMES = {
  speciesPrefix: 'ranges/species',
  continents: 'ranges/continents',
  coarse: 'ranges/coarse',
  worldOutline: 'ranges/world-outline',
} as const;

export const OUTLINE_UNITS_PER_DEGREE = 50;

/** The app looks up presence by bands of one degree of latitude, which halves the chunks' size. */
const ROWS_PER_BAND = 2;
export const PRESENCE_BAND_COUNT = ROW_COUNT / ROWS_PER_BAND;

export function getPresenceBand(row: number): number {
  return Math.floor(row / ROWS_PER_BAND);
}

export function getPresenceChunkName(band: number): string {
  return `ranges/presence-${band}`;
}

const boundsSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .transform(
    ([west, south, east, north]): GeoBounds => ({ west, south, east, north }),
  );

/** A range of kind `continents` stores `limits` instead of cells. Domestic animals have no kind. */
export const storedRangeSchema = z.object({
  kind: z.enum(RANGE_KINDS).nullable(),
  sources: z.array(sourceIdSchema),
  cells: encodedRunsSchema,
  limits: boundsSchema.nullable(),
});

export const continentCellsSchema = z.record(
  continentSchema,
  encodedRunsSchema,
);
export type ContinentCells = z.infer<typeof continentCellsSchema>;

/** One latitude band. `speciesIndexes[i]` is the species that occupies `runs[i]`. */
export const presenceChunkSchema = z.object({
  speciesIndexes: encodedDeltasSchema,
  runs: encodedRunsSchema,
  continents: continentCellsSchema,
});
export type PresenceChunk = z.infer<typeof presenceChunkSchema>;

/** Species known, wholly or partly, only by continent or large country, with limits in whole degrees. */
export const coarseChunkSchema = z.object({
  speciesIndexes: encodedDeltasSchema,
  west: encodedDeltasSchema,
  south: encodedDeltasSchema,
  east: encodedDeltasSchema,
  north: encodedDeltasSchema,
});
export type CoarseChunk = z.infer<typeof coarseChunkSchema>;

const outlineRingSchema = z
  .tuple([encodedDeltasSchema, encodedDeltasSchema])
  .transform(([longitudes, latitudes]): Position[] =>
    longitudes.map((longitude, index) => [
      longitude / OUTLINE_UNITS_PER_DEGREE,
      latitudes[index] / OUTLINE_UNITS_PER_DEGREE,
    ]),
  );

export const worldOutlineChunkSchema = z.array(outlineRingSchema).transform(
  (rings): MultiPolygon => ({
    type: 'MultiPolygon',
    coordinates: rings.map(ring => [ring]),
  }),
);
