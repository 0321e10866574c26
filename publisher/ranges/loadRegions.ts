/** Loads the grid cells of each country, US state, island group and sea. */
import { rollup } from 'd3-array';
import { z } from 'zod';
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

export interface RegionPart {
  continent: Continent | null;
  cells: CellRun[];
}

export interface Region {
  /** As written inside a sentence, such as "the United States". */
  name: string;
  /** One part per continent that the region lies on. */
  parts: RegionPart[];
}

export type RegionsByCode = ReadonlyMap<string, Region>;

export const REGIONS_FILE_NAME = 'ranges/regions.csv';

const regionRowSchema = z.object({
  code: textCell.toUpperCase(),
  name: textCell,
  continent: createNullableCell(createEnumCell(CONTINENTS)),
  cells: encodedRunsSchema,
});

export function loadRegions(source: ContentSource): RegionsByCode {
  return rollup(
    readCsvTable(source, REGIONS_FILE_NAME, regionRowSchema),
    parts => ({ name: parts[0].name, parts }),
    row => row.code,
  );
}
