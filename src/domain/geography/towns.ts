/** The town chunk: one tab-separated line per town, largest first, parsed only when displayed. */
import { z } from 'zod';
import type { Coordinates } from '../../types/geography';
import { searchIndexSchema } from '../search/searchIndex';
import { searchRecords } from '../search/searchRecords';
import { calculateDistanceKm } from './distance';

export const TOWN_CHUNK_NAME = 'towns/index';

const MAX_NEARBY_TOWN_DISTANCE_KM = 60;

export const townIndexSchema = z.object({
  lines: z.string().transform(text => text.split('\n')),
  regionNames: z.array(z.string()),
  searchIndex: searchIndexSchema,
});
export type TownIndex = z.output<typeof townIndexSchema>;

export interface Town {
  name: string;
  regionName: string;
  coordinates: Coordinates;
}

export function formatTownLine(
  { name, coordinates }: Town,
  regionIndex: number,
): string {
  return [
    name,
    regionIndex,
    coordinates.lat.toFixed(2),
    coordinates.lon.toFixed(2),
  ].join('\t');
}

function parseTownLine(line: string, { regionNames }: TownIndex): Town {
  const fields = line.split('\t');
  return {
    name: fields[0],
    regionName: regionNames[Number(fields[1])],
    coordinates: { lat: Number(fields[2]), lon: Number(fields[3]) },
  };
}

export function searchTowns(
  index: TownIndex,
  query: string,
  maxResults: number,
): Town[] {
  return searchRecords(index.lines, index.searchIndex, query)
    .slice(0, maxResults)
    .map(line => parseTownLine(line, index));
}

export function formatCoordinates(
  { lat, lon }: Coordinates,
  decimals: number,
): string {
  const latText = `${Math.abs(lat).toFixed(decimals)}° ${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon).toFixed(decimals)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lonText}`;
}

/** Names a position by the nearest town, or by its coordinates when no town is near. */
export function describePosition(
  index: TownIndex,
  coordinates: Coordinates,
): string {
  let description = formatCoordinates(coordinates, 2);
  let nearestDistanceKm = MAX_NEARBY_TOWN_DISTANCE_KM;
  for (const line of index.lines) {
    const town = parseTownLine(line, index);
    const distanceKm = calculateDistanceKm(coordinates, town.coordinates);
    if (distanceKm < nearestDistanceKm) {
      nearestDistanceKm = distanceKm;
      description = `Near ${town.name}`;
    }
  }
  return description;
}
