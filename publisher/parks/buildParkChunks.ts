/** Builds the park chunks: index, search, details, and each species' parks. */
import { rollups } from 'd3-array';
import { encodeTable } from '../../src/domain/catalog/columnarTable';
import {
  PARK_CHUNK_NAMES,
  parkColumnsSchema,
  speciesParksRowSchema,
} from '../../src/domain/parks/parkChunks';
import { serializeSearchIndex } from '../../src/domain/search/searchIndex';
import { parkDetailsSchema } from '../../src/types/park';
import { buildRowShards } from '../buildRowShards';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadRanges } from '../ranges/loadRanges';
import { loadSpecies } from '../species/loadSpecies';
import { listParksBySpecies } from './listParksBySpecies';
import { loadParks } from './loadParks';

const FEATURED_SEARCH_PROMINENCE = 2;

export function buildParkChunks(source: ContentSource): ChunkMap {
  const parks = source.loadOnce(loadParks);
  const { species } = source.loadOnce(loadSpecies);
  const signatureCounts = rollups(
    parks.flatMap(park => park.speciesIds),
    ids => ids.length,
    id => id,
  ).map(([speciesId, parkCount]) => ({ speciesId, parkCount }));
  return {
    [PARK_CHUNK_NAMES.signatureCounts]: encodeTable(signatureCounts, [
      'speciesId',
      'parkCount',
    ]),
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
    ...buildRowShards(
      PARK_CHUNK_NAMES.detailsPrefix,
      parks,
      parkDetailsSchema.keyof().options,
    ),
    ...buildRowShards(
      PARK_CHUNK_NAMES.bySpeciesPrefix,
      listParksBySpecies(parks, species, source.loadOnce(loadRanges)),
      speciesParksRowSchema.keyof().options,
    ),
  };
}
