/** Resolves one species' range from its grid, countries or continents, then applies its adjustments. */
import { calculateBounds, clipRuns } from '../../src/domain/ranges/cellGrid';
import type { GeoBounds } from '../../src/types/geography';
import type { SourceId } from '../../src/types/speciesProfile';
import type { CellRun, RangeKind } from '../../src/types/speciesRange';
import type { SpeciesRecord } from '../species/loadSpecies';
import { intersectRuns, mergeRuns, subtractRuns } from './cellSets';
import {
  getRegionCells,
  type RegionPart,
  type RegionsByCode,
} from './loadRegions';
import {
  getAdjustmentBounds,
  type AdjustmentRow,
  type GridRow,
} from './rangeRowSchemas';

export interface RangeInputs {
  species: SpeciesRecord;
  grid: GridRow | undefined;
  adjustments: readonly AdjustmentRow[];
}

export interface ResolvedRange {
  species: SpeciesRecord;
  kind: RangeKind;
  sources: SourceId[];
  /** The cells that the map draws. Empty for kind `continents`. */
  cells: CellRun[];
  /** The subset of `cells` that counts as in range. */
  presenceCells: CellRun[];
  /** Bounds of the part that is known only by continent or large country, if there is one. */
  coarseLimits: GeoBounds | null;
}

export function getRangeKind({
  species,
  grid,
  adjustments,
}: RangeInputs): RangeKind {
  if (grid) {
    return 'grid';
  }
  if (species.countries.length > 0) {
    return 'countries';
  }
  return adjustments.some(row => row.action === 'add')
    ? 'outline'
    : 'continents';
}

/** A country on two continents contributes only the parts on the species' continents. */
function findCountryParts(
  species: SpeciesRecord,
  regions: RegionsByCode,
): RegionPart[] {
  return species.countries.flatMap(code => {
    const parts = regions.get(code)?.parts ?? [];
    const matchingParts = parts.filter(part =>
      species.continents.some(continent => continent === part.continent),
    );
    return matchingParts.length > 0 ? matchingParts : parts;
  });
}

function applyAdjustment(
  cells: CellRun[],
  row: AdjustmentRow,
  regions: RegionsByCode,
): CellRun[] {
  const regionCells =
    row.regions.length > 0 ? getRegionCells(regions, row.regions) : cells;
  const selectedCells = clipRuns(regionCells, getAdjustmentBounds(row));
  switch (row.action) {
    case 'add':
      return mergeRuns([...cells, ...selectedCells]);
    case 'remove':
      return subtractRuns(cells, selectedCells);
    case 'limit':
      return subtractRuns(cells, subtractRuns(regionCells, selectedCells));
  }
}

function listSources(
  { species, grid, adjustments }: RangeInputs,
  kind: RangeKind,
): SourceId[] {
  const baseSources =
    grid?.sources ?? (kind === 'outline' ? [] : species.distributionSources);
  return [...new Set([...baseSources, ...adjustments.map(row => row.source)])];
}

export function resolveRange(
  inputs: RangeInputs,
  regions: RegionsByCode,
): ResolvedRange {
  const { species, grid, adjustments } = inputs;
  const kind = getRangeKind(inputs);
  const range = { species, kind, sources: listSources(inputs, kind) };
  if (kind === 'continents') {
    return {
      ...range,
      cells: [],
      presenceCells: [],
      coarseLimits: getAdjustmentBounds(adjustments[0]),
    };
  }

  const countryParts =
    kind === 'countries' ? findCountryParts(species, regions) : [];
  let cells =
    grid?.cells ?? mergeRuns(countryParts.flatMap(part => part.cells));
  for (const row of adjustments) {
    cells = applyAdjustment(cells, row, regions);
  }
  if (species.traits.includes('marine')) {
    cells = intersectRuns(cells, getRegionCells(regions, ['SEA']));
  }

  // A large country counts as in range only where an adjustment names it.
  const adjustedCodes = adjustments.flatMap(row => row.regions);
  const coarseParts = countryParts.filter(
    part => part.isLarge && !adjustedCodes.includes(part.code),
  );
  if (coarseParts.length === 0) {
    return { ...range, cells, presenceCells: cells, coarseLimits: null };
  }
  const coarseCells = subtractRuns(
    coarseParts.flatMap(part => part.cells),
    countryParts
      .filter(part => !coarseParts.includes(part))
      .flatMap(part => part.cells),
  );
  return {
    ...range,
    cells,
    presenceCells: subtractRuns(cells, coarseCells),
    coarseLimits: calculateBounds(cells),
  };
}
