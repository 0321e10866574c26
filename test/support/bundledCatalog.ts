/** The real catalog that `npm run catalog:build` wrote, for tests and benchmarks. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createBundledChunkSource,
  createCatalog,
} from '../../src/services/catalogService';
import type { Catalog, SerializedCatalog } from '../../src/types/catalog';

const CATALOG_PATH = path.resolve(__dirname, '../../build/bundledCatalog.json');

export const bundledCatalog: SerializedCatalog = JSON.parse(
  readFileSync(CATALOG_PATH, 'utf8'),
);

export function openBundledCatalog(
  chunks: SerializedCatalog = bundledCatalog,
): Catalog {
  return createCatalog(createBundledChunkSource(chunks));
}
