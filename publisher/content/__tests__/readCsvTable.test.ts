import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../contentSource';
import { createEnumCell, nullableNumberCell, textCell } from '../csvCells';
import { readCsvTable } from '../readCsvTable';

const rowSchema = z.object({
  name: textCell,
  status: createEnumCell(['LC', 'EN']),
  weightKg: nullableNumberCell,
});

function readValues(contents) {
  const source = createContentSource(
    createTemporaryDirectory({ 'table.csv': contents }),
  );
  return readCsvTable(source, 'table.csv', rowSchema).map(row => [
    row.name,
    row.status,
    row.weightKg,
  ]);
}

describe('readCsvTable', () => {
  const equivalentTables = {
    'a clean file': 'name,status,weightKg\nFox,LC,6.5\n',
    'a byte order mark': '\uFEFFname,status,weightKg\nFox,LC,6.5\n',
    'CRLF line endings': 'name,status,weightKg\r\nFox,LC,6.5\r\n',
    'semicolons with decimal commas': 'name;status;weightKg\nFox;LC;6,5\n',
    'other letter case': 'NAME,Status,WEIGHTKG\nFox,lc,6.5\n',
    'empty rows': '\nname,status,weightKg\n,,\nFox,LC,6.5\n\n',
    'reordered columns': 'weightKg,name,status\n6.5,Fox,LC\n',
  };
  for (const [variant, contents] of Object.entries(equivalentTables)) {
    it(`reads ${variant}`, () => {
      assert.deepEqual(readValues(contents), [['Fox', 'LC', 6.5]]);
    });
  }

  it('reads an empty nullable cell as null', () => {
    assert.deepEqual(readValues('name,status,weightKg\nFox,LC,\n'), [
      ['Fox', 'LC', null],
    ]);
  });

  it('names the file, row, column and value of an invalid cell', () => {
    assert.throws(
      () => readValues('name,status,weightKg\n\nFox,LC,heavy\n'),
      /table\.csv, row 3: weightKg "heavy": expected a number/,
    );
  });

  it('rejects a comma that could be a thousands separator', () => {
    assert.throws(
      () => readValues('name,status,weightKg\nBison,LC,"1,200"\n'),
      /thousands separator/,
    );
  });

  it('rejects a grouped number in a file with decimal commas', () => {
    assert.throws(
      () => readValues('name;status;weightKg\nFox;LC;6,5\nBison;LC;1.200\n'),
      /row 3: "1.200" is ambiguous/,
    );
  });

  it('rejects a missing column', () => {
    assert.throws(
      () => readValues('name,status\nFox,LC\n'),
      /expected one "weightKg" column/,
    );
  });

  it('rejects a row with more cells than the header', () => {
    assert.throws(
      () => readValues('name,status,weightKg\nFox,LC,6,5\n'),
      /expected 3 cells, found 4/,
    );
  });

  it('rejects a file that is not UTF-8', () => {
    const contents = Buffer.from(
      'name,status,weightKg\nGrévy,EN,400\n',
      'latin1',
    );
    assert.throws(() => readValues(contents), /not UTF-8/);
  });
});
