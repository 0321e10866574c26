/** The catalog reader: parses, validates and caches chunks from any ChunkSource. */
import QuickLRU from 'quick-lru';
import type { z } from 'zod';
import {
  catalogManifestSchema,
  MANIFEST_CHUNK_NAME,
  type Catalog,
  type ChunkSource,
  type SerializedCatalog,
} from '../types/catalog';

const MAX_CACHED_SHARD_COUNT = 48;
const SHARD_NAME_PATTERN = /\d$/;

export function createBundledChunkSource(
  chunks: SerializedCatalog,
): ChunkSource {
  const manifest = catalogManifestSchema.parse(
    JSON.parse(chunks[MANIFEST_CHUNK_NAME]),
  );
  return {
    version: manifest.version,
    async readChunk(chunkName: string): Promise<string> {
      if (!(chunkName in chunks)) {
        throw new Error(`chunkName "${chunkName}" is not in the catalog`);
      }
      return chunks[chunkName];
    },
  };
}

/** Shards (chunks whose name ends in a digit) are evicted; indexes stay cached. */
export function createCatalog(source: ChunkSource): Catalog {
  const indexCache = new Map<string, Promise<unknown>>();
  const shardCache = new QuickLRU<string, Promise<unknown>>({
    maxSize: MAX_CACHED_SHARD_COUNT,
  });

  async function parseChunk(
    chunkName: string,
    schema: z.ZodType,
  ): Promise<unknown> {
    return schema.parse(JSON.parse(await source.readChunk(chunkName)));
  }

  async function loadChunk<Chunk>(
    chunkName: string,
    schema: z.ZodType<Chunk>,
  ): Promise<Chunk> {
    const cache = SHARD_NAME_PATTERN.test(chunkName) ? shardCache : indexCache;
    if (!cache.has(chunkName)) {
      cache.set(chunkName, parseChunk(chunkName, schema));
    }
    try {
      return (await cache.get(chunkName)) as Chunk;
    } catch (error) {
      cache.delete(chunkName);
      throw error;
    }
  }

  return { version: source.version, loadChunk };
}
