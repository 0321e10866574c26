/** Reads ranges, species presence and the world outline from the catalog. */
import type { MultiPolygon } from 'geojson';
import { findCell } from '../domain/ranges/cellGrid';
import {
  coarseChunkSchema,
  continentCellsSchema,
  getPresenceBand,
  getPresenceChunkName,
  presenceChunkSchema,
  RANGE_CHUNK_NAMES,
  storedRangeSchema,
  worldOutlineChunkSchema,
} from '../domain/ranges/rangeChunks';
import { createSpeciesPresence } from '../domain/ranges/speciesPresence';
import {
  createSpeciesRange,
  getContinentRuns,
} from '../domain/ranges/speciesRange';
import type { Catalog } from '../types/catalog';
import type { Coordinates } from '../types/geography';
import type { SpeciesPresence } from '../types/species';
import type { SpeciesRange } from '../types/speciesRange';
import { loadSpeciesIndex, loadSpeciesRow } from './speciesService';

/** Returns null for a domestic animal or an unknown id. */
export async function loadSpeciesRange(
  catalog: Catalog,
  speciesId: string,
): Promise<SpeciesRange | null> {
  const result = await loadSpeciesRow(
    catalog,
    speciesId,
    RANGE_CHUNK_NAMES.speciesPrefix,
    storedRangeSchema,
  );
  if (!result?.row.kind) {
    return null;
  }
  const { kind, sources, cells, limits } = result.row;
  if (limits === null) {
    return createSpeciesRange({ kind, sources }, cells);
  }
  const continentCells = await catalog.loadChunk(
    RANGE_CHUNK_NAMES.continents,
    continentCellsSchema,
  );
  return createSpeciesRange(
    { kind, sources },
    getContinentRuns(continentCells, result.summary.continents, limits),
  );
}

export async function loadSpeciesPresence(
  catalog: Catalog,
  coordinates: Coordinates,
): Promise<SpeciesPresence> {
  const { row } = findCell(coordinates);
  const [{ species }, band, coarse] = await Promise.all([
    loadSpeciesIndex(catalog),
    catalog.loadChunk(
      getPresenceChunkName(getPresenceBand(row)),
      presenceChunkSchema,
    ),
    catalog.loadChunk(RANGE_CHUNK_NAMES.coarse, coarseChunkSchema),
  ]);
  return createSpeciesPresence(coordinates, species, band, coarse);
}

/** One polygon per country or island, without holes, split at the antimeridian. */
export function loadWorldOutline(catalog: Catalog): Promise<MultiPolygon> {
  return catalog.loadChunk(
    RANGE_CHUNK_NAMES.worldOutline,
    worldOutlineChunkSchema,
  );
}
