/** Tests the columnar table encoding. */
import fc from 'fast-check';
import { z } from 'zod';
import {
  columnarTableSchema,
  createColumnSchema,
  encodeTable,
  readTableRow,
} from '../columnarTable';

const rowsArbitrary = fc.array(
  fc.record({
    name: fc.string(),
    status: fc.constantFrom('LC', 'EN', null),
    continents: fc.subarray(['Asia', 'Europe']),
  }),
);
const statusColumnSchema = createColumnSchema(z.enum(['LC', 'EN']).array());

describe('columnar tables', () => {
  it('returns every row unchanged after serialization', () => {
    fc.assert(
      fc.property(rowsArbitrary, rows => {
        const text = JSON.stringify(
          encodeTable(rows, ['name', 'status', 'continents']),
        );
        const table = columnarTableSchema.parse(JSON.parse(text));
        expect(rows.map((_, index) => readTableRow(table, index))).toEqual(
          rows,
        );
      }),
      { seed: 1 },
    );
  });

  it('stores a repeated value once', () => {
    const rows = ['LC', 'LC', 'EN', 'LC'].map(status => ({ status }));
    expect(encodeTable(rows, ['status']).status).toEqual({
      values: ['LC', 'EN'],
      indexes: [0, 0, 1, 0],
    });
  });

  it('rejects an index outside the dictionary', () => {
    expect(
      statusColumnSchema.safeParse({ values: ['LC'], indexes: [0, 1] }).success,
    ).toBe(false);
  });

  it('rejects an invalid dictionary value', () => {
    expect(
      statusColumnSchema.safeParse({ values: ['XX'], indexes: [0] }).success,
    ).toBe(false);
  });
});
