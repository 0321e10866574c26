/** Checks content/ and builds every chunk of the catalog. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import {
  CATALOG_SCHEMA_VERSION,
  catalogManifestSchema,
  MANIFEST_CHUNK_NAME,
  type SerializedCatalog,
} from '../src/types/catalog';
import type {
  ChunkMap,
  ContentLoader,
  ContentSource,
} from './content/contentSource';
import { readTextFile } from './content/readTextFile';
import { buildDrawingChunks } from './drawings/buildDrawingChunks';
import { buildGuideChunks } from './guides/buildGuideChunks';
import { buildMediaChunks } from './media/buildMediaChunks';
import { buildParkChunks } from './parks/buildParkChunks';
import { buildPhotoChunks } from './photos/buildPhotoChunks';
import { buildRangeChunks } from './ranges/buildRangeChunks';
import { buildSearchChunks } from './search/buildSearchChunks';
import { serializeChunks } from './serializeChunks';
import { buildSpeciesChunks } from './species/buildSpeciesChunks';
import { buildTownChunks } from './towns/buildTownChunks';
import { buildTrackChunks } from './tracks/buildTrackChunks';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../content');
const BUNDLED_CATALOG_PATH = path.resolve(
  __dirname,
  '../build/bundledCatalog.json',
);

function buildManifestChunk(source: ContentSource): ChunkMap {
  const { version } = JSON.parse(readTextFile(source, 'catalog.json'));
  return {
    [MANIFEST_CHUNK_NAME]: catalogManifestSchema.parse({
      schemaVersion: CATALOG_SCHEMA_VERSION,
      version,
    }),
  };
}

const CHUNK_BUILDERS: ContentLoader<ChunkMap>[] = [
  buildManifestChunk,
  buildSpeciesChunks,
  buildSearchChunks,
  buildRangeChunks,
  buildDrawingChunks,
  buildTrackChunks,
  buildParkChunks,
  buildTownChunks,
  buildGuideChunks,
  buildMediaChunks,
  buildPhotoChunks,
];

export function buildCatalog(source: ContentSource): SerializedCatalog {
  return serializeChunks(
    Object.assign(
      {},
      ...CHUNK_BUILDERS.map(buildChunks => buildChunks(source)),
    ),
  );
}

/** Writes the file that index.js imports. The write is atomic, because a bundler may be reading it. */
export function writeBundledCatalog(source: ContentSource): SerializedCatalog {
  const catalog = buildCatalog(source);
  mkdirSync(path.dirname(BUNDLED_CATALOG_PATH), { recursive: true });
  writeFileAtomic.sync(BUNDLED_CATALOG_PATH, JSON.stringify(catalog));
  return catalog;
}
