/** Converts a park to the location that screens rank and filter by. */
import type { SelectedLocation } from '../../types/geography';
import type { ParkSummary } from '../../types/park';

export function createParkLocation({
  id,
  name,
  lat,
  lon,
}: ParkSummary): SelectedLocation {
  return { source: 'park', name, coordinates: { lat, lon }, parkId: id };
}
