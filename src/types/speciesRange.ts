/** A species' geographic range. */
import type { MultiPolygon } from 'geojson';
import type { GeoBounds } from './geography';
import type { SourceId } from './speciesProfile';

/** `outline` is a model-written area, for marine animals with neither a grid nor countries. */
export const RANGE_KINDS = [
  'grid',
  'countries',
  'outline',
  'continents',
] as const;
export type RangeKind = (typeof RANGE_KINDS)[number];

/** Adjacent cells in one row of the half-degree world grid. Row 0 is northmost. */
export interface CellRun {
  row: number;
  column: number;
  length: number;
}

export interface SpeciesRange {
  kind: RangeKind;
  sources: readonly SourceId[];
  /** Smoothed outlines, split at the antimeridian. */
  geometry: MultiPolygon;
  bounds: GeoBounds;
}
