/** Filters parks by continent and by favorites. */
import type { Continent } from '../../types/geography';
import type { ParkSummary } from '../../types/park';

/** A null `continent` or `includedIds` does not filter. */
export function filterParks(
  parks: readonly ParkSummary[],
  continent: Continent | null,
  includedIds: ReadonlySet<string> | null,
): ParkSummary[] {
  return parks.filter(
    park =>
      (continent === null || park.continent === continent) &&
      (includedIds === null || includedIds.has(park.id)),
  );
}
