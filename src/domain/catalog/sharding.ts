/** Assigns a record to a catalog shard. The publisher and the app must agree on it. */
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 2147483647;

export function getShardIndex(id: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % shardCount;
}
