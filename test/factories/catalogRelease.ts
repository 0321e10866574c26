/** Releases of the real catalog in which the first species of the list has another name. */
import { hash } from 'node:crypto';
import type MockAdapter from 'axios-mock-adapter';
import { serializeBundle } from '../../src/domain/catalog/bundleFormat';
import { CATALOG_SCHEMA_VERSION } from '../../src/types/catalog';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';
import { bundledCatalog } from '../support/bundledCatalog';

export type TestRelease = ReturnType<typeof createTestRelease>;

export const BUNDLED_VERSION = JSON.parse(bundledCatalog.manifest).version;
export const BUNDLED_SPECIES_NAME = 'Aardvark';
export const UPDATED_SPECIES_NAME = 'Aardvark (updated)';

export function createUpdatedChunks(version: number, chunkOverrides = {}) {
  const chunks = { ...bundledCatalog };
  for (const chunkName of ['species/first-page', 'species/index']) {
    chunks[chunkName] = chunks[chunkName].replace(
      `"${BUNDLED_SPECIES_NAME}"`,
      `"${UPDATED_SPECIES_NAME}"`,
    );
  }
  const manifest = JSON.stringify({
    schemaVersion: CATALOG_SCHEMA_VERSION,
    version,
  });
  return { ...chunks, manifest, ...chunkOverrides };
}

export function createTestRelease(
  version = BUNDLED_VERSION + 1,
  chunkOverrides = {},
) {
  const bundle = serializeBundle(createUpdatedChunks(version, chunkOverrides));
  const versionFile = {
    schemaVersion: CATALOG_SCHEMA_VERSION,
    version,
    bundleKey: 'catalog/bundle.txt',
    sizeBytes: bundle.length,
    sha256: hash('sha256', bundle),
  };
  return { versionFile, bundle };
}

/** The version file is requested through axios, and the bundle through the file system. */
export function serveRelease(
  mockHttp: MockAdapter,
  fileSystem: FakeFileSystem,
  { versionFile, bundle }: TestRelease,
) {
  mockHttp.onGet(/version\.json$/).reply(200, versionFile);
  fileSystem.handleDownload = async () => ({ statusCode: 200, body: bundle });
}
