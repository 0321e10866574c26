/** Builds a drawable range from its cells, and describes what kind of range it is. */
import type { Continent, GeoBounds } from '../../types/geography';
import type {
  CellRun,
  RangeKind,
  SpeciesRange,
} from '../../types/speciesRange';
import { calculateBounds, clipRuns } from './cellGrid';
import type { ContinentCells } from './rangeChunks';
import { traceOutline } from './traceOutline';

export const RANGE_KIND_LABELS: Record<RangeKind, string> = {
  grid: 'Mapped range, with approximate edges',
  countries: 'Countries where it is recorded; it may live in only part of each',
  outline: 'Approximate seas and coasts where it lives',
  continents: 'Known here only by continent; it lives in part of this area',
};

export function getContinentRuns(
  continentCells: ContinentCells,
  continents: readonly Continent[],
  limits: GeoBounds,
): CellRun[] {
  return continents.flatMap(continent =>
    clipRuns(continentCells[continent], limits),
  );
}

export function createSpeciesRange(
  { kind, sources }: Pick<SpeciesRange, 'kind' | 'sources'>,
  runs: readonly CellRun[],
): SpeciesRange {
  return {
    kind,
    sources,
    geometry: traceOutline(runs),
    bounds: calculateBounds(runs),
  };
}
