/** Row schemas of ranges/grids.csv and ranges/adjustments.csv. */
import { z } from 'zod';
import { encodedRunsSchema } from '../../src/domain/ranges/runEncoding';
import type { GeoBounds } from '../../src/types/geography';
import {
  createEnumCell,
  createListCell,
  createNullableCell,
  numberCell,
  textCell,
} from '../content/csvCells';
import type { CsvRow } from '../content/readCsvTable';
import { regionCodesCell, sourceCell } from '../species/speciesRowSchemas';

const latitudeCell = createNullableCell(
  numberCell.pipe(z.number().min(-90).max(90)),
);
const longitudeCell = createNullableCell(
  numberCell.pipe(z.number().min(-180).max(180)),
);

export const gridRowSchema = z.object({
  scientificName: textCell,
  sources: createListCell(sourceCell),
  cells: encodedRunsSchema,
});
export type GridRow = CsvRow<z.output<typeof gridRowSchema>>;

export const adjustmentRowSchema = z
  .object({
    scientificName: textCell,
    action: createEnumCell(['add', 'remove', 'limit']),
    regions: regionCodesCell,
    south: latitudeCell,
    north: latitudeCell,
    west: longitudeCell,
    east: longitudeCell,
    source: sourceCell,
  })
  .refine(row => row.action === 'limit' || row.regions.length > 0, {
    path: ['regions'],
    message: 'a value is required unless action is "limit"',
  })
  .refine(row => (row.south ?? -90) < (row.north ?? 90), {
    when: ({ issues }) => issues.length === 0,
    path: ['south'],
    message: 'expected a latitude less than north',
  });
export type AdjustmentRow = CsvRow<z.output<typeof adjustmentRowSchema>>;

/** An empty side is unbounded. `east` less than `west` crosses the antimeridian. */
export function getAdjustmentBounds(row: AdjustmentRow | undefined): GeoBounds {
  const west = row?.west ?? -180;
  const east = row?.east ?? 180;
  return {
    west,
    south: row?.south ?? -90,
    east: east < west ? east + 360 : east,
    north: row?.north ?? 90,
  };
}
