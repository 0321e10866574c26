/** Loads the grid cells of each country, US state, island group and sea. */
import { rollup } from 'd3-array';
import { z } from 'zod';
import type { ContinentCells } from '../../src/domain/ranges/rangeChunks';
import { encodedRunsSchema } from '../../src/domain/ranges/runEncoding';
import { CONTINENTS, type Continent } from '../../src/types/geography';
import type { CellRun } from '../../src/types/speciesRange';
import type { ContentSource } from '../content/contentSource';
import {
  createEnumCell,
  createNullableCell,
  textCell,
} from '../content/csvCells';
import { readCsvTable } from '../content/readCsvTable';
import { calculateAreaKm2, mergeRuns } from './cellSets';

export interface RegionPart {
  code: string;
  continent: Continent | null;
  cells: CellRun[];
  /** True if a record from the region says little about any one position in it. */
  isLarge: boolean;
}

interface Region {
  /** As written inside a sentence, such as "the United States". */
  name: string;
  /** One part per continent that the region lies on. */
  parts: RegionPart[];
}

export type RegionsByCode = ReadonlyMap<string, Region>;

export const REGIONS_FILE_NAME = 'ranges/regions.csv';
/** Measured over every cell that the region touches, so Turkey is large and France is not. */
const LARGE_REGION_AREA_KM2 = 850000;

const regionRowSchema = z.object({
  code: textCell.toUpperCase(),
  name: textCell,
  continent: createNullableCell(createEnumCell(CONTINENTS)),
  cells: encodedRunsSchema,
});

export function loadRegions(source: ContentSource): RegionsByCode {
  return rollup(
    readCsvTable(source, REGIONS_FILE_NAME, regionRowSchema),
    rows => ({
      name: rows[0].name,
      parts: rows.map(row => ({
        ...row,
        isLarge: calculateAreaKm2(row.cells) > LARGE_REGION_AREA_KM2,
      })),
    }),
    row => row.code,
  );
}

export function getRegionCells(
  regions: RegionsByCode,
  codes: readonly string[],
): CellRun[] {
  return codes
    .flatMap(code => regions.get(code)?.parts ?? [])
    .flatMap(part => part.cells);
}

export function loadContinentCells(source: ContentSource): ContinentCells {
  const parts = [...source.loadOnce(loadRegions).values()].flatMap(
    region => region.parts,
  );
  return Object.fromEntries(
    CONTINENTS.map(continent => [
      continent,
      mergeRuns(
        parts
          .filter(part => part.continent === continent)
          .flatMap(part => part.cells),
      ),
    ]),
  ) as ContinentCells;
}
