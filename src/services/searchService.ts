/** Reads the species and town search indexes from the catalog. */
import {
  TOWN_CHUNK_NAME,
  townIndexSchema,
  type TownIndex,
} from '../domain/geography/towns';
import {
  searchIndexSchema,
  SPECIES_SEARCH_CHUNK_NAME,
  type SearchIndex,
} from '../domain/search/searchIndex';
import type { Catalog } from '../types/catalog';

export function loadSpeciesSearchIndex(catalog: Catalog): Promise<SearchIndex> {
  return catalog.loadChunk(SPECIES_SEARCH_CHUNK_NAME, searchIndexSchema);
}

export function loadTownIndex(catalog: Catalog): Promise<TownIndex> {
  return catalog.loadChunk(TOWN_CHUNK_NAME, townIndexSchema);
}
