/** The base maps of the status sheet. They are built on first use, as listing keys needs neither. */
import type { MultiPolygon } from 'geojson';
import { worldOutlineChunkSchema } from '../../../src/domain/ranges/rangeChunks';
import { buildWorldOutline } from '../../ranges/buildWorldOutline';

interface SheetOutlines {
  world: MultiPolygon;
  /** Without the small islands, which would be illegible at the locator's scale. */
  locator: MultiPolygon;
}

const MIN_LOCATOR_VERTEX_COUNT = 24;

let sheetOutlines: SheetOutlines | undefined;

export function getSheetOutlines(): SheetOutlines {
  if (!sheetOutlines) {
    const world = worldOutlineChunkSchema.parse(buildWorldOutline());
    const largePolygons = world.coordinates.filter(
      ([ring]) => ring.length >= MIN_LOCATOR_VERTEX_COUNT,
    );
    sheetOutlines = {
      world,
      locator: { ...world, coordinates: largePolygons },
    };
  }
  return sheetOutlines;
}
