/** Fetches the version file, then downloads and verifies a newer bundle. */
import { VERSION_FILE_KEY } from '../../domain/catalog/bundleFormat';
import { isUsableUpdate } from '../../domain/catalog/catalogVersion';
import { getMediaUrl } from '../../domain/media/mediaKey';
import {
  catalogManifestSchema,
  catalogReleaseSchema,
  type CatalogMeta,
  type CatalogRelease,
} from '../../types/catalog';
import type { DeviceAdapters } from '../../types/device';
import type { FileSystemAdapter } from '../../types/storage';
import { downloadVerifiedFile } from '../downloadService';
import { sendRequest } from '../httpClient';
import { getBundlePath, openBundleFile } from './bundleStorage';
import { isBundleRejected, recordRejectedBundle } from './rejectedBundle';
import { validateCatalog } from './validateCatalog';

export type CatalogStorage = Pick<
  DeviceAdapters,
  'fileSystem' | 'keyValueStorage'
>;

export const VERSION_FILE_TIMEOUT_MS = 15_000;
/** An update must leave this much space for journal entries and their photos. */
export const RESERVED_FREE_BYTES = 50_000_000;

async function fetchNewerRelease(
  mediaUrl: string,
  currentVersion: number,
): Promise<CatalogRelease | null> {
  const { data } = await sendRequest(
    {
      url: getMediaUrl(mediaUrl, VERSION_FILE_KEY),
      headers: { 'Cache-Control': 'no-cache' },
    },
    VERSION_FILE_TIMEOUT_MS,
  );
  // Only the manifest fields are the same in every schema version.
  return isUsableUpdate(catalogManifestSchema.parse(data), currentVersion)
    ? catalogReleaseSchema.parse(data)
    : null;
}

async function assertFreeSpace(
  fileSystem: FileSystemAdapter,
  sizeBytes: number,
): Promise<void> {
  const requiredBytes = sizeBytes + RESERVED_FREE_BYTES;
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new Error(
      `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`,
    );
  }
}

/** Resolves false for a hash mismatch, and rejects for a schema violation. */
async function verifyBundle(
  { fileSystem, keyValueStorage }: CatalogStorage,
  path: string,
  { version, sha256 }: CatalogRelease,
): Promise<boolean> {
  if ((await fileSystem.calculateSha256(path)) !== sha256) {
    await recordRejectedBundle(keyValueStorage, sha256);
    return false;
  }
  try {
    await validateCatalog(await openBundleFile(fileSystem, path, version));
    return true;
  } catch (error) {
    await recordRejectedBundle(keyValueStorage, sha256);
    throw error;
  }
}

/** Returns null when there is no usable update. A failure leaves no file behind. */
export async function downloadUpdate(
  storage: CatalogStorage,
  mediaUrl: string,
  currentVersion: number,
): Promise<CatalogMeta | null> {
  const { fileSystem, keyValueStorage } = storage;
  const release = await fetchNewerRelease(mediaUrl, currentVersion);
  if (!release || (await isBundleRejected(keyValueStorage, release.sha256))) {
    return null;
  }
  const { schemaVersion, version, bundleKey, sizeBytes, sha256 } = release;
  await assertFreeSpace(fileSystem, sizeBytes);

  const downloadedAt = new Date().toISOString();
  const meta = { schemaVersion, version, downloadedAt, sha256 };
  await downloadVerifiedFile(fileSystem, {
    url: getMediaUrl(mediaUrl, bundleKey),
    destinationPath: getBundlePath(fileSystem, meta),
    maxSizeBytes: sizeBytes,
    // A truncated transfer does not make the bundle invalid, so it is not recorded.
    verifyFile: async (path, receivedBytes) =>
      receivedBytes === sizeBytes && verifyBundle(storage, path, release),
  });
  return meta;
}
