/** Builds the park chunks: index, search, details, and each species' parks. */
import { encodeTable } from '../../src/domain/catalog/columnarTable';
import {
  PARK_CHUNK_NAMES,
  parkColumnsSchema,
  speciesParksRowSchema,
  type SpeciesParksRow,
} from '../../src/domain/parks/parkChunks';
import { serializeSearchIndex } from '../../src/domain/search/searchIndex';
import { parkDetailsSchema, type Park } from '../../src/types/park';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { buildSpeciesShards } from '../species/buildSpeciesChunks';
import { loadSpecies } from '../species/loadSpecies';
import { loadParks } from './loadParks';

const FEATURED_SEARCH_PROMINENCE = 2;

/** Returns one row for each of `speciesIds`. */
function invertSpeciesLists(
  parks: readonly Park[],
  speciesIds: readonly string[],
): SpeciesParksRow[] {
  const rowsBySpeciesId = new Map<string, SpeciesParksRow>(
    speciesIds.map(id => [id, { signature: [], recorded: [] }]),
  );
  parks.forEach((park, parkIndex) => {
    for (const speciesId of new Set([
      ...park.speciesIds,
      ...park.recordedSpeciesIds,
    ])) {
      const evidenceKind = park.speciesIds.includes(speciesId)
        ? 'signature'
        : 'recorded';
      rowsBySpeciesId.get(speciesId)?.[evidenceKind].push(parkIndex);
    }
  });
  return [...rowsBySpeciesId.values()];
}

export function buildParkChunks(source: ContentSource): ChunkMap {
  const parks = source.loadOnce(loadParks);
  const speciesIds = source.loadOnce(loadSpecies).species.map(({ id }) => id);
  return {
    [PARK_CHUNK_NAMES.index]: encodeTable(
      parks,
      parkColumnsSchema.keyof().options,
    ),
    [PARK_CHUNK_NAMES.search]: serializeSearchIndex(
      parks.map(park => ({
        names: park.searchNames,
        prominence: park.isFeatured ? FEATURED_SEARCH_PROMINENCE : 0,
      })),
    ),
    ...buildSpeciesShards(
      PARK_CHUNK_NAMES.detailsPrefix,
      parks,
      parkDetailsSchema.keyof().options,
    ),
    ...buildSpeciesShards(
      PARK_CHUNK_NAMES.bySpeciesPrefix,
      invertSpeciesLists(parks, speciesIds),
      speciesParksRowSchema.keyof().options,
    ),
  };
}
