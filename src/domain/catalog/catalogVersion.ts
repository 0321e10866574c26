/** Catalog versions: the UTC time of publishing, as the integer YYYYMMDDhhmmss. */
import {
  CATALOG_SCHEMA_VERSION,
  type CatalogManifest,
} from '../../types/catalog';

const VERSION_PATTERN = /^(\d{4})(\d{2})(\d{2})(\d{6})$/;

/** The result exceeds `latestVersion` even when the clock is behind. */
export function createCatalogVersion(
  latestVersion: number,
  publishedAt: Date,
): number {
  const [dateAndTime] = publishedAt.toISOString().split('.');
  return Math.max(Number(dateAndTime.replace(/\D/g, '')), latestVersion + 1);
}

/** Formats 20270108153000 as "2027.01.08.153000". */
export function formatCatalogVersion(version: number): string {
  return String(version).replace(VERSION_PATTERN, '$1.$2.$3.$4');
}

/** Whether this app can read `candidate`, and it is newer than `currentVersion`. */
export function isUsableUpdate(
  candidate: CatalogManifest,
  currentVersion: number,
): boolean {
  return (
    candidate.schemaVersion === CATALOG_SCHEMA_VERSION &&
    candidate.version > currentVersion
  );
}
