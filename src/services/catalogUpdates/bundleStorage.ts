/** The downloaded bundles on the device. */
import { greatest } from 'd3-array';
import {
  formatBundleFileName,
  parseBundleFileName,
} from '../../domain/catalog/bundleFileName';
import {
  HEADER_SIZE_RANGE,
  parseChunkRanges,
  parseHeaderRange,
  type ByteRange,
} from '../../domain/catalog/bundleFormat';
import { isUsableUpdate } from '../../domain/catalog/catalogVersion';
import type { CatalogMeta, ChunkSource } from '../../types/catalog';
import type { FileSystemAdapter } from '../../types/storage';

function getBundleDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.documentDirectory}/catalog`;
}

export function getBundlePath(
  fileSystem: FileSystemAdapter,
  meta: CatalogMeta,
): string {
  return `${getBundleDirectory(fileSystem)}/${formatBundleFileName(meta)}`;
}

/** Returns the newest readable download, or null when none is newer than `bundledVersion`. */
export async function findNewestBundle(
  fileSystem: FileSystemAdapter,
  bundledVersion: number,
): Promise<CatalogMeta | null> {
  const files = await fileSystem.listFiles(getBundleDirectory(fileSystem));
  const candidates = files
    .flatMap(file => parseBundleFileName(file.name) ?? [])
    .filter(meta => isUsableUpdate(meta, bundledVersion));
  return greatest(candidates, meta => meta.version) ?? null;
}

/** Reads only the header. */
export async function openBundleFile(
  fileSystem: FileSystemAdapter,
  path: string,
  version: number,
): Promise<ChunkSource> {
  const sizeBytes = (await fileSystem.getFileSize(path)) ?? 0;

  async function readRange({ offset, length }: ByteRange): Promise<string> {
    if (offset + length > sizeBytes) {
      throw new Error(
        `offset ${offset} and length ${length} exceed sizeBytes of ${sizeBytes}`,
      );
    }
    return fileSystem.readText(path, offset, length);
  }

  const headerRange = parseHeaderRange(await readRange(HEADER_SIZE_RANGE));
  const rangesByChunkName = parseChunkRanges(await readRange(headerRange));
  return {
    version,
    async readChunk(chunkName: string): Promise<string> {
      const range = rangesByChunkName.get(chunkName);
      if (!range) {
        throw new Error(`chunkName "${chunkName}" is not in the bundle`);
      }
      return readRange(range);
    },
  };
}

/** The hash is calculated natively, off the JavaScript thread. An unreadable file is not intact. */
export async function isBundleIntact(
  fileSystem: FileSystemAdapter,
  meta: CatalogMeta,
): Promise<boolean> {
  const sha256 = await fileSystem
    .calculateSha256(getBundlePath(fileSystem, meta))
    .catch(() => null);
  return sha256 === meta.sha256;
}

export async function deleteInactiveBundles(
  fileSystem: FileSystemAdapter,
  activeMeta: CatalogMeta | null,
): Promise<void> {
  const directory = getBundleDirectory(fileSystem);
  const activeFileName = activeMeta && formatBundleFileName(activeMeta);
  for (const { name } of await fileSystem.listFiles(directory)) {
    if (name !== activeFileName) {
      await fileSystem.deletePath(`${directory}/${name}`);
    }
  }
}
