/** Inverts the parks' species lists for the species page's "Where to see it". */
import type { SpeciesParksRow } from '../../src/domain/parks/parkChunks';
import { isCompatibleWithCoastPosition } from '../../src/domain/parks/parkSpecies';
import type { Park } from '../../src/types/park';
import type { SpeciesSummary } from '../../src/types/species';
import type { RangeContent } from '../ranges/loadRanges';

/** A species that fewer parks list is padded to this count with parks inside its range. */
const MIN_PARK_COUNT = 5;

function countParks({ signature, recorded, likely }: SpeciesParksRow): number {
  return signature.length + recorded.length + likely.length;
}

/** Returns one row for each item of `speciesList`. `parks` must be in index order. */
export function listParksBySpecies(
  parks: readonly Park[],
  speciesList: readonly Pick<
    SpeciesSummary,
    'id' | 'type' | 'order' | 'habitat'
  >[],
  ranges: Pick<RangeContent, 'listSpeciesIdsAt'>,
): SpeciesParksRow[] {
  const speciesById = new Map(
    speciesList.map(species => [species.id, species]),
  );
  const rowsBySpeciesId = new Map<string, SpeciesParksRow>(
    speciesList.map(({ id }) => [
      id,
      { signature: [], recorded: [], likely: [] },
    ]),
  );

  for (const [parkIndex, park] of parks.entries()) {
    for (const speciesId of new Set([
      ...park.speciesIds,
      ...park.recordedSpeciesIds,
    ])) {
      const evidenceKind = park.speciesIds.includes(speciesId)
        ? 'signature'
        : 'recorded';
      rowsBySpeciesId.get(speciesId)?.[evidenceKind].push(parkIndex);
    }
  }

  for (const [parkIndex, park] of parks.entries()) {
    const likelySpecies = ranges
      .listSpeciesIdsAt(park)
      .flatMap(id => speciesById.get(id) ?? [])
      .filter(species =>
        isCompatibleWithCoastPosition(species, park.coastPosition),
      );
    for (const { id } of likelySpecies) {
      const row = rowsBySpeciesId.get(id);
      if (
        row &&
        countParks(row) < MIN_PARK_COUNT &&
        !row.signature.includes(parkIndex) &&
        !row.recorded.includes(parkIndex)
      ) {
        row.likely.push(parkIndex);
      }
    }
  }
  return [...rowsBySpeciesId.values()];
}
