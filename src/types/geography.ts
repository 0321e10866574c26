/** Geographic primitives shared by species, parks and the journal. */
import { z } from 'zod';

export const CONTINENTS = [
  'Africa',
  'Asia',
  'Europe',
  'NorthAmerica',
  'SouthAmerica',
  'Oceania',
  'Antarctica',
] as const;
export const continentSchema = z.enum(CONTINENTS);
export type Continent = z.infer<typeof continentSchema>;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Degrees. A box that crosses the antimeridian has `east` greater than 180. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const selectedLocationSchema = z.object({
  source: z.enum(['device', 'town', 'park']),
  name: z.string(),
  coordinates: coordinatesSchema,
  parkId: z.string().nullable(),
});
export type SelectedLocation = z.infer<typeof selectedLocationSchema>;
