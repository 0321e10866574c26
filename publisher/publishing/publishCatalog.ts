/** Publishes a catalog: media first, then the bundle, and the version file last. */
import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import writeFileAtomic from 'write-file-atomic';
import {
  serializeBundle,
  VERSION_FILE_KEY,
} from '../../src/domain/catalog/bundleFormat';
import { createCatalogVersion } from '../../src/domain/catalog/catalogVersion';
import {
  CATALOG_SCHEMA_VERSION,
  catalogManifestSchema,
  catalogReleaseSchema,
  MANIFEST_CHUNK_NAME,
  type CatalogRelease,
  type SerializedCatalog,
} from '../../src/types/catalog';
import { createMediaKey, type MediaAsset } from '../media/mediaAsset';
import {
  getMediaPath,
  writeMediaAssets,
  writeMediaFile,
  type ProgressListener,
} from './writeMediaAssets';

interface PublishRequest {
  chunks: SerializedCatalog;
  assets: readonly MediaAsset[];
  /** Its catalog.json receives the version, which later app builds then carry. */
  contentDirectory: string;
  outputDirectory: string;
  onProgress?: ProgressListener;
}

interface PublishResult {
  release: CatalogRelease;
  isNewVersion: boolean;
}

interface Bundle {
  release: CatalogRelease;
  bytes: Buffer;
}

const publishedReleaseSchema = catalogReleaseSchema.pick({
  version: true,
  sha256: true,
});

function createBundle(chunks: SerializedCatalog, version: number): Bundle {
  const manifest = { schemaVersion: CATALOG_SCHEMA_VERSION, version };
  const bytes = Buffer.from(
    serializeBundle({
      ...chunks,
      [MANIFEST_CHUNK_NAME]: JSON.stringify(manifest),
    }),
  );
  const release = {
    ...manifest,
    bundleKey: createMediaKey(`catalog/bundle-${version}`, bytes, 'txt'),
    sizeBytes: bytes.length,
    sha256: hash('sha256', bytes),
  };
  return { release, bytes };
}

function readPublishedRelease(
  outputDirectory: string,
): Pick<CatalogRelease, 'version' | 'sha256'> | null {
  const filePath = getMediaPath(outputDirectory, VERSION_FILE_KEY);
  return existsSync(filePath)
    ? publishedReleaseSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')))
    : null;
}

/** A version is reused only for the same bytes, and only if no later version is known. */
function selectBundle(
  chunks: SerializedCatalog,
  outputDirectory: string,
): Bundle & { isNewVersion: boolean } {
  const publishedRelease = readPublishedRelease(outputDirectory);
  const manifest = catalogManifestSchema.parse(
    JSON.parse(chunks[MANIFEST_CHUNK_NAME]),
  );
  const latestVersion = Math.max(
    manifest.version,
    publishedRelease?.version ?? 0,
  );
  const latestBundle = createBundle(chunks, latestVersion);
  if (latestBundle.release.sha256 === publishedRelease?.sha256) {
    return { ...latestBundle, isNewVersion: false };
  }
  const newVersion = createCatalogVersion(latestVersion, new Date());
  return { ...createBundle(chunks, newVersion), isNewVersion: true };
}

export async function publishCatalog({
  chunks,
  assets,
  contentDirectory,
  outputDirectory,
  onProgress,
}: PublishRequest): Promise<PublishResult> {
  await writeMediaAssets(assets, outputDirectory, onProgress);
  const { release, bytes, isNewVersion } = selectBundle(
    chunks,
    outputDirectory,
  );
  const bundleAssets: MediaAsset[] = [
    { key: release.bundleKey, render: async () => bytes },
    { key: `${release.bundleKey}.gz`, render: async () => gzipSync(bytes) },
  ];
  await writeMediaAssets(bundleAssets, outputDirectory);
  await writeFileAtomic(
    path.join(contentDirectory, 'catalog.json'),
    `{ "version": ${release.version} }\n`,
  );
  await writeMediaFile(
    outputDirectory,
    VERSION_FILE_KEY,
    JSON.stringify(release, null, 2),
  );
  return { release, isNewVersion };
}
