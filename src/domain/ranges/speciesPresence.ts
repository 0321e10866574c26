/** Decides which species live at a position, from its latitude band's chunk. */
import {
  CONTINENTS,
  type Continent,
  type Coordinates,
} from '../../types/geography';
import type {
  PresenceLevel,
  SpeciesPresence,
  SpeciesSummary,
} from '../../types/species';
import { findCell, isColumnInRun, isInBounds } from './cellGrid';
import type { CoarseChunk, PresenceChunk } from './rangeChunks';

/** A position at sea belongs to a continent whose coast is within this many columns. */
const OFFSHORE_MARGIN_COLUMNS = 4;

function findContinents(
  { continents }: PresenceChunk,
  column: number,
  margin: number,
): Continent[] {
  return CONTINENTS.filter(continent =>
    continents[continent].some(run => isColumnInRun(column, run, margin)),
  );
}

/** `species` is in index order. */
export function createSpeciesPresence(
  coordinates: Coordinates,
  species: readonly SpeciesSummary[],
  band: PresenceChunk,
  coarse: CoarseChunk,
): SpeciesPresence {
  const { column } = findCell(coordinates);
  const landContinents = findContinents(band, column, 0);
  const continents =
    landContinents.length > 0
      ? landContinents
      : findContinents(band, column, OFFSHORE_MARGIN_COLUMNS);

  function collectIds(
    speciesIndexes: number[],
    isIncluded: (index: number) => boolean,
  ): Set<string> {
    const ids = new Set<string>();
    speciesIndexes.forEach((speciesIndex, index) => {
      if (isIncluded(index)) {
        ids.add(species[speciesIndex].id);
      }
    });
    return ids;
  }
  const inRangeIds = collectIds(band.speciesIndexes, index =>
    isColumnInRun(column, band.runs[index]),
  );
  const withinLimitsIds = collectIds(coarse.speciesIndexes, index =>
    isInBounds(coordinates, {
      west: coarse.west[index],
      south: coarse.south[index],
      east: coarse.east[index],
      north: coarse.north[index],
    }),
  );

  function getLevel(summary: SpeciesSummary): PresenceLevel {
    if (summary.isDomestic || inRangeIds.has(summary.id)) {
      return 'inRange';
    }
    if (!withinLimitsIds.has(summary.id)) {
      return 'outOfRange';
    }
    // On the open ocean there is no continent to compare, so only land species are excluded.
    const isPossible =
      continents.length === 0
        ? summary.habitat === 'marine'
        : summary.continents.some(continent => continents.includes(continent));
    return isPossible ? 'sameContinent' : 'outOfRange';
  }

  return { continent: continents[0] ?? null, getLevel };
}
