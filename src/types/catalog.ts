/** The catalog format: named JSON chunks, parsed and validated on first use. */
import { z } from 'zod';
import { mediaKeySchema } from './media';

/** Increment it with any change to a chunk that an installed app could not read. */
export const CATALOG_SCHEMA_VERSION = 1;
export const MANIFEST_CHUNK_NAME = 'manifest';

export const catalogManifestSchema = z.object({
  schemaVersion: z.int().positive(),
  version: z.int().positive(),
});
export type CatalogManifest = z.infer<typeof catalogManifestSchema>;

/** The content of the version file in media storage. */
export const catalogReleaseSchema = catalogManifestSchema.extend({
  bundleKey: mediaKeySchema,
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});
export type CatalogRelease = z.infer<typeof catalogReleaseSchema>;

/** Describes a downloaded catalog. */
export interface CatalogMeta extends CatalogManifest {
  downloadedAt: string;
  sha256: string;
}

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
