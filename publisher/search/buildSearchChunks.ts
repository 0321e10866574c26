/** Builds the species name index, in the order of the species index. */
import {
  SPECIES_SEARCH_CHUNK_NAME,
  serializeSearchIndex,
} from '../../src/domain/search/searchIndex';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadSpeciesEntries } from '../species/loadSpeciesEntries';

export function buildSearchChunks(source: ContentSource): ChunkMap {
  const records = source.loadOnce(loadSpeciesEntries).map(species => ({
    names: [
      species.commonName,
      ...species.otherNames,
      species.scientificName,
      ...species.synonyms,
    ],
    prominence: species.prominence,
  }));
  return { [SPECIES_SEARCH_CHUNK_NAME]: serializeSearchIndex(records) };
}
