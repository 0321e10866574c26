/** Stores CatalogMeta in a downloaded bundle's file name, so that one rename commits both. */
import type { CatalogMeta } from '../../types/catalog';

const FILE_NAME_PATTERN = /^(\d+)-(\d+)-(\d{1,15})-([0-9a-f]{64})\.txt$/;

export function formatBundleFileName({
  schemaVersion,
  version,
  downloadedAt,
  sha256,
}: CatalogMeta): string {
  const downloadedAtMs = Date.parse(downloadedAt);
  return `${schemaVersion}-${version}-${downloadedAtMs}-${sha256}.txt`;
}

/** Returns null for any other file name. */
export function parseBundleFileName(fileName: string): CatalogMeta | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) {
    return null;
  }
  const [, schemaVersion, version, downloadedAtMs, sha256] = match;
  return {
    schemaVersion: Number(schemaVersion),
    version: Number(version),
    downloadedAt: new Date(Number(downloadedAtMs)).toISOString(),
    sha256,
  };
}
