/** Builds the range chunks: species shards, presence rows, continents and the world outline. */
import { sort } from 'd3-array';
import type { z } from 'zod';
import { ROW_COUNT } from '../../src/domain/ranges/cellGrid';
import {
  getPresenceChunkName,
  RANGE_CHUNK_NAMES,
  storedRangeSchema,
  type coarseChunkSchema,
  type ContinentCells,
} from '../../src/domain/ranges/rangeChunks';
import { encodeDeltas, encodeRuns } from '../../src/domain/ranges/runEncoding';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { buildSpeciesShards } from '../species/buildSpeciesChunks';
import { loadSpecies } from '../species/loadSpecies';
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

/** Encodes one grid row of each continent, or every row if `row` is omitted. */
function encodeContinents(
  continentCells: ContinentCells,
  row?: number,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(continentCells).map(([continent, runs]) => [
      continent,
      encodeRuns(runs.filter(run => row === undefined || run.row === row)),
    ]),
  );
}

function buildPresenceChunks(source: ContentSource): ChunkMap {
  const { species } = source.loadOnce(loadSpecies);
  const { presenceRunsByRow } = source.loadOnce(loadRanges);
  const speciesIndexById = Object.fromEntries(
    species.map((record, index) => [record.id, index]),
  );
  const chunks: ChunkMap = {};
  for (let row = 0; row < ROW_COUNT; row++) {
    // Column order keeps the deltas, and so the encoded text, short.
    const entries = sort(
      presenceRunsByRow.get(row) ?? [],
      entry => entry.run.column,
    );
    chunks[getPresenceChunkName(row)] = {
      speciesIndexes: encodeDeltas(
        entries.map(entry => speciesIndexById[entry.speciesId]),
      ),
      runs: encodeRuns(entries.map(entry => entry.run)),
      continents: encodeContinents(source.loadOnce(loadContinentCells), row),
    };
  }
  return chunks;
}

export function buildRangeChunks(source: ContentSource): ChunkMap {
  const { rangesBySpeciesId } = source.loadOnce(loadRanges);
  const ranges = source
    .loadOnce(loadSpecies)
    .species.map(record => rangesBySpeciesId.get(record.id));
  return {
    ...buildSpeciesShards(
      RANGE_CHUNK_NAMES.speciesPrefix,
      ranges.map(encodeRange),
      storedRangeSchema.keyof().options,
    ),
    ...buildPresenceChunks(source),
    [RANGE_CHUNK_NAMES.coarse]: encodeCoarseRanges(ranges),
    [RANGE_CHUNK_NAMES.continents]: encodeContinents(
      source.loadOnce(loadContinentCells),
    ),
    [RANGE_CHUNK_NAMES.worldOutline]: buildWorldOutline(),
  };
}
