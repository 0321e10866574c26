/** Reads the park index, its search index and single parks from the catalog. */
import {
  columnarTableSchema,
  readTableRow,
} from '../domain/catalog/columnarTable';
import { getShardPosition } from '../domain/catalog/sharding';
import {
  PARK_CHUNK_NAMES,
  parkIndexChunkSchema,
} from '../domain/parks/parkChunks';
import {
  searchIndexSchema,
  type SearchIndex,
} from '../domain/search/searchIndex';
import type { Catalog } from '../types/catalog';
import { parkDetailsSchema, type Park, type ParkIndex } from '../types/park';

export function loadParkIndex(catalog: Catalog): Promise<ParkIndex> {
  return catalog.loadChunk(PARK_CHUNK_NAMES.index, parkIndexChunkSchema);
}

/** Indexes names and countries, in the order of `ParkIndex.parks`. */
export function loadParkSearchIndex(catalog: Catalog): Promise<SearchIndex> {
  return catalog.loadChunk(PARK_CHUNK_NAMES.search, searchIndexSchema);
}

/** Returns null for an unknown `parkId`. */
export async function loadPark(
  catalog: Catalog,
  parkId: string,
): Promise<Park | null> {
  const { parks, parksById } = await loadParkIndex(catalog);
  const summary = parksById.get(parkId);
  if (!summary) {
    return null;
  }
  const { chunkName, rowIndex } = getShardPosition(
    PARK_CHUNK_NAMES.detailsPrefix,
    parks.indexOf(summary),
    parks.length,
  );
  const table = await catalog.loadChunk(chunkName, columnarTableSchema);
  return {
    ...summary,
    ...parkDetailsSchema.parse(readTableRow(table, rowIndex)),
  };
}
