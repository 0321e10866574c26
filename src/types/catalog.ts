/** The catalog format: named JSON chunks, parsed and validated on first use. */
import { z } from 'zod';

export const CATALOG_SCHEMA_VERSION = 1;
export const MANIFEST_CHUNK_NAME = 'manifest';

export const catalogManifestSchema = z.object({
  schemaVersion: z.int().positive(),
  version: z.int().positive(),
});
export type CatalogManifest = z.infer<typeof catalogManifestSchema>;

/** Chunk name to ASCII-only JSON text. */
export type SerializedCatalog = Readonly<Record<string, string>>;

/** Supplies chunk text from the JavaScript bundle or from a downloaded file. */
export interface ChunkSource {
  version: number;
  readChunk(chunkName: string): Promise<string>;
}

export interface Catalog {
  version: number;
  /** The schema's output is cached by `chunkName`, so use one schema per chunk. */
  loadChunk<Chunk>(chunkName: string, schema: z.ZodType<Chunk>): Promise<Chunk>;
}
