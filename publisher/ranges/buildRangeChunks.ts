/** Builds the range chunks: species shards, presence rows, continents and the world outline. */
import type { z } from 'zod';
import {
  RANGE_CHUNK_NAMES,
  storedRangeSchema,
  type coarseChunkSchema,
} from '../../src/domain/ranges/rangeChunks';
import { encodeDeltas, encodeRuns } from '../../src/domain/ranges/runEncoding';
import { CONTINENTS } from '../../src/types/geography';
import { buildRowShards } from '../buildRowShards';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadSpecies } from '../species/loadSpecies';
import { buildPresenceChunks } from './buildPresenceChunks';
import { buildWorldOutline } from './buildWorldOutline';
import { loadRanges } from './loadRanges';
import { loadContinentCells } from './loadRegions';
import type { ResolvedRange } from './resolveRange';

function encodeRange(
  range: ResolvedRange | undefined,
): z.input<typeof storedRangeSchema> {
  const limits = range?.kind === 'continents' ? range.coarseLimits : null;
  return {
    kind: range?.kind ?? null,
    sources: range?.sources ?? [],
    cells: encodeRuns(range?.cells ?? []),
    limits: limits && [limits.west, limits.south, limits.east, limits.north],
  };
}

function encodeCoarseRanges(
  ranges: readonly (ResolvedRange | undefined)[],
): z.input<typeof coarseChunkSchema> {
  const entries = ranges.flatMap((range, speciesIndex) =>
    range?.coarseLimits ? { ...range.coarseLimits, speciesIndex } : [],
  );
  return {
    speciesIndexes: encodeDeltas(entries.map(entry => entry.speciesIndex)),
    west: encodeDeltas(entries.map(entry => Math.floor(entry.west))),
    south: encodeDeltas(entries.map(entry => Math.floor(entry.south))),
    east: encodeDeltas(entries.map(entry => Math.ceil(entry.east))),
    north: encodeDeltas(entries.map(entry => Math.ceil(entry.north))),
  };
}

export function buildRangeChunks(source: ContentSource): ChunkMap {
  const continentCells = source.loadOnce(loadContinentCells);
  const { rangesBySpeciesId } = source.loadOnce(loadRanges);
  const ranges = source
    .loadOnce(loadSpecies)
    .species.map(record => rangesBySpeciesId.get(record.id));
  return {
    ...buildRowShards(
      RANGE_CHUNK_NAMES.speciesPrefix,
      ranges.map(encodeRange),
      storedRangeSchema.keyof().options,
    ),
    ...buildPresenceChunks(
      ranges.map(range => range?.presenceCells ?? []),
      continentCells,
    ),
    [RANGE_CHUNK_NAMES.coarse]: encodeCoarseRanges(ranges),
    [RANGE_CHUNK_NAMES.continents]: Object.fromEntries(
      CONTINENTS.map(continent => [
        continent,
        encodeRuns(continentCells[continent]),
      ]),
    ),
    [RANGE_CHUNK_NAMES.worldOutline]: buildWorldOutline(),
  };
}
