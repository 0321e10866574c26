/** Names of the catalog's track chunks. The publisher and the app must agree on them. */
import { getShardIndex } from '../catalog/sharding';

const RECORD_SHARD_COUNT = 8;

export const TAXON_FOOTPRINTS_CHUNK_NAME = 'tracks/taxa';
export const SIMILAR_SPECIES_CHUNK_NAME = 'tracks/similarSpecies';

export const RECORD_CHUNK_NAMES = Array.from(
  { length: RECORD_SHARD_COUNT },
  (_value, shardIndex) => `tracks/records-${shardIndex}`,
);

export function getRecordChunkName(speciesId: string): string {
  return RECORD_CHUNK_NAMES[getShardIndex(speciesId, RECORD_SHARD_COUNT)];
}
