/** Loads and checks content/ranges/, and answers point and outline queries for other builders. */
import { group } from 'd3-array';
import { findCell, isColumnInRun } from '../../src/domain/ranges/cellGrid';
import {
  createSpeciesRange,
  getContinentRuns,
} from '../../src/domain/ranges/speciesRange';
import type { Coordinates } from '../../src/types/geography';
import type { CellRun, SpeciesRange } from '../../src/types/speciesRange';
import { assertNoIssues, type ContentIssue } from '../content/ContentError';
import type { ContentSource } from '../content/contentSource';
import { readCsvTable } from '../content/readCsvTable';
import {
  checkLinkedColumn,
  checkUniqueColumn,
  createRowIssue,
} from '../content/rowIssues';
import {
  loadProfileRows,
  loadSpecies,
  SPECIES_FILE_NAME,
} from '../species/loadSpecies';
import {
  loadContinentCells,
  loadRegions,
  REGIONS_FILE_NAME,
} from './loadRegions';
import { adjustmentRowSchema, gridRowSchema } from './rangeRowSchemas';
import {
  getRangeKind,
  resolveRange,
  type RangeInputs,
  type ResolvedRange,
} from './resolveRange';

export interface RangeContent {
  /** In index order. Domestic animals have no range. */
  rangesBySpeciesId: ReadonlyMap<string, ResolvedRange>;
  /** In index order. Omits a species known only by continent or large country. */
  listSpeciesIdsAt(coordinates: Coordinates): string[];
  getRange(speciesId: string): SpeciesRange | null;
}

function checkContinentAdjustments(inputs: RangeInputs): ContentIssue[] {
  return inputs.adjustments
    .filter(
      (row, index) =>
        getRangeKind(inputs) === 'continents' &&
        (index > 0 || row.regions.length > 0),
    )
    .map(row =>
      createRowIssue(
        row,
        `${row.scientificName} has no grid, countries or "add" row, so it takes only one "limit" row without regions`,
      ),
    );
}

function readRangeInputs(source: ContentSource): RangeInputs[] {
  const { species, speciesByScientificName } = source.loadOnce(loadSpecies);
  const regions = source.loadOnce(loadRegions);
  const grids = readCsvTable(source, 'ranges/grids.csv', gridRowSchema);
  const adjustments = readCsvTable(
    source,
    'ranges/adjustments.csv',
    adjustmentRowSchema,
  );
  const gridsByName = new Map(grids.map(row => [row.scientificName, row]));
  const adjustmentsByName = group(adjustments, row => row.scientificName);
  const inputs = species
    .filter(record => !record.isDomestic)
    .map(record => ({
      species: record,
      grid: gridsByName.get(record.scientificName),
      adjustments: adjustmentsByName.get(record.scientificName) ?? [],
    }));

  // Profiles are checked first, because a merged record also lists its profile's countries.
  assertNoIssues(
    checkLinkedColumn(
      source.loadOnce(loadProfileRows),
      'countries',
      regions,
      REGIONS_FILE_NAME,
    ),
  );
  assertNoIssues([
    ...checkLinkedColumn(species, 'countries', regions, REGIONS_FILE_NAME),
    ...checkUniqueColumn(grids, 'scientificName'),
    ...checkLinkedColumn(
      [...grids, ...adjustments],
      'scientificName',
      speciesByScientificName,
      SPECIES_FILE_NAME,
    ),
    ...checkLinkedColumn(adjustments, 'regions', regions, REGIONS_FILE_NAME),
    ...inputs.flatMap(checkContinentAdjustments),
  ]);
  return inputs;
}

export function loadRanges(source: ContentSource): RangeContent {
  const regions = source.loadOnce(loadRegions);
  const continentCells = source.loadOnce(loadContinentCells);
  const ranges = readRangeInputs(source).map(inputs =>
    resolveRange(inputs, regions),
  );
  const rangesBySpeciesId = new Map(
    ranges.map(range => [range.species.id, range]),
  );
  const presenceRunsByRow = group(
    ranges.flatMap(({ species, presenceCells }) =>
      presenceCells.map(run => ({ speciesId: species.id, run })),
    ),
    ({ run }) => run.row,
  );

  function getMapCells({
    kind,
    species,
    cells,
    coarseLimits,
  }: ResolvedRange): CellRun[] {
    return kind === 'continents' && coarseLimits
      ? getContinentRuns(continentCells, species.continents, coarseLimits)
      : cells;
  }
  assertNoIssues(
    ranges
      .filter(range => getMapCells(range).length === 0)
      .map(({ species }) =>
        createRowIssue(
          species,
          `the range of ${species.scientificName} is empty; check its rows in ranges/ and whether its traits should include "marine"`,
        ),
      ),
  );

  return {
    rangesBySpeciesId,
    listSpeciesIdsAt(coordinates: Coordinates): string[] {
      const { row, column } = findCell(coordinates);
      return (presenceRunsByRow.get(row) ?? [])
        .filter(({ run }) => isColumnInRun(column, run))
        .map(({ speciesId }) => speciesId);
    },
    getRange(speciesId: string): SpeciesRange | null {
      const range = rangesBySpeciesId.get(speciesId);
      return range ? createSpeciesRange(range, getMapCells(range)) : null;
    },
  };
}
