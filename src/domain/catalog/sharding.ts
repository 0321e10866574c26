/** Assigns a record to a catalog shard. The publisher and the app must agree on it. */
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 2147483647;
const RECORDS_PER_SHARD = 48;

export function getShardIndex(id: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % shardCount;
}

/** Assigns records to shards round-robin, which spreads runs of large records evenly. */
export function getShardPosition(
  chunkPrefix: string,
  recordIndex: number,
  recordCount: number,
): { chunkName: string; rowIndex: number } {
  const shardCount = Math.ceil(recordCount / RECORDS_PER_SHARD);
  return {
    chunkName: `${chunkPrefix}-${recordIndex % shardCount}`,
    rowIndex: Math.floor(recordIndex / shardCount),
  };
}
