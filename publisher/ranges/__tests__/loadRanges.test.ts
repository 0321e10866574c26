/** Tests range resolution and its checks, on a world of a few rectangular regions. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { encodeRuns } from '../../../src/domain/ranges/runEncoding';
import type { Coordinates } from '../../../src/types/geography';
import { createBoxRuns } from '../../../test/factories/cellRuns';
import {
  createSpeciesSource,
  formatCsv,
  type Cells,
} from '../../species/__tests__/speciesFixtures';
import { loadRanges, type RangeContent } from '../loadRanges';
import { adjustmentRowSchema, gridRowSchema } from '../rangeRowSchemas';

function encodeBox(west: number, east: number) {
  return encodeRuns(createBoxRuns({ west, east, south: 45, north: 55 }));
}

const REGIONS_CSV = [
  'code,name,continent,cells',
  `SEA,the sea,,${encodeBox(-20, 1)}`,
  `FR,France,Europe,${encodeBox(0, 5)}`,
  `DE,Germany,Europe,${encodeBox(5, 10)}`,
  `RU,Russia,Europe,${encodeBox(30, 60)}`,
  `RU,Russia,Asia,${encodeBox(60, 150)}`,
].join('\n');
const FOX_ID = 'vulpes-vulpes';
const IN_FRANCE = { lat: 48, lon: 3 };
const IN_GERMANY = { lat: 48, lon: 8 };
const IN_RUSSIA = { lat: 48, lon: 40 };
const GRID = { sources: 'phylacine', cells: encodeBox(-10, 5) };

function loadFoxRanges(
  species: Cells,
  grids: Cells[] = [],
  adjustments: Cells[] = [],
) {
  const defaults = { scientificName: 'Vulpes vulpes', source: 'model-written' };
  return loadRanges(
    createSpeciesSource([species], [], {
      'ranges/regions.csv': REGIONS_CSV,
      'ranges/grids.csv': formatCsv(
        gridRowSchema,
        grids.map(row => ({ ...defaults, ...row })),
      ),
      'ranges/adjustments.csv': formatCsv(
        adjustmentRowSchema,
        adjustments.map(row => ({ ...defaults, ...row })),
      ),
    }),
  );
}

function isFoxInRange(ranges: RangeContent, coordinates: Coordinates) {
  return ranges.listSpeciesIdsAt(coordinates).includes(FOX_ID);
}

describe('loadRanges', () => {
  it('prefers a grid to a country list', () => {
    assert.equal(
      loadFoxRanges({ countries: 'DE' }, [GRID]).getRange(FOX_ID)?.kind,
      'grid',
    );
  });

  it('counts a small country as in range', () => {
    assert.deepEqual(
      loadFoxRanges({ countries: 'DE' }).listSpeciesIdsAt(IN_GERMANY),
      [FOX_ID],
    );
  });

  it('does not count a large country as in range', () => {
    assert.equal(
      isFoxInRange(loadFoxRanges({ countries: 'RU' }), IN_RUSSIA),
      false,
    );
  });

  it('counts the limited part of a large country as in range', () => {
    const ranges = loadFoxRanges(
      { countries: 'RU' },
      [],
      [{ action: 'limit', regions: 'RU', east: 45 }],
    );
    assert.deepEqual(
      [IN_RUSSIA, { lat: 48, lon: 50 }].map(position =>
        isFoxInRange(ranges, position),
      ),
      [true, false],
    );
  });

  it("draws only the part of a country that is on the species' continents", () => {
    assert.equal(
      loadFoxRanges({ countries: 'RU' }).getRange(FOX_ID)?.bounds.east,
      60,
    );
  });

  it('does not count a continent as in range', () => {
    assert.deepEqual(loadFoxRanges({}).listSpeciesIdsAt(IN_FRANCE), []);
  });

  it('clips a continent to the latitude limits', () => {
    const ranges = loadFoxRanges({}, [], [{ action: 'limit', north: 50 }]);
    assert.equal(ranges.getRange(FOX_ID)?.bounds.north, 50);
  });

  it('adds a region to a grid', () => {
    const ranges = loadFoxRanges(
      {},
      [GRID],
      [{ action: 'add', regions: 'DE' }],
    );
    assert.equal(isFoxInRange(ranges, IN_GERMANY), true);
  });

  it('removes a region from a grid', () => {
    const ranges = loadFoxRanges(
      {},
      [GRID],
      [{ action: 'remove', regions: 'FR' }],
    );
    assert.equal(isFoxInRange(ranges, IN_FRANCE), false);
  });

  it("lists the adjustments' sources with the grid's", () => {
    const ranges = loadFoxRanges(
      {},
      [GRID],
      [{ action: 'add', regions: 'DE' }],
    );
    assert.deepEqual(ranges.getRange(FOX_ID)?.sources, [
      'phylacine',
      'model-written',
    ]);
  });

  it('removes inland cells from a marine range', () => {
    assert.equal(
      loadFoxRanges({ traits: 'marine' }, [GRID]).getRange(FOX_ID)?.bounds.east,
      1,
    );
  });

  it('has no range for a domestic animal', () => {
    assert.equal(loadFoxRanges({ isDomestic: 'true' }).getRange(FOX_ID), null);
  });
});

describe('loadRanges checks', () => {
  it('rejects an unknown country code', () => {
    assert.throws(() => loadFoxRanges({ countries: 'UK' }), {
      message:
        'species.csv, row 2: countries "UK" is not in ranges/regions.csv',
    });
  });

  it('rejects a grid of an unknown species', () => {
    assert.throws(
      () => loadFoxRanges({}, [{ ...GRID, scientificName: 'Canis lupus' }]),
      {
        message:
          'ranges/grids.csv, row 2: scientificName "Canis lupus" is not in species.csv',
      },
    );
  });

  it('rejects truncated cells', () => {
    assert.throws(
      () => loadFoxRanges({}, [{ ...GRID, cells: GRID.cells.slice(0, -1) }]),
      {
        message: /^ranges\/grids\.csv, row 2: cells/,
      },
    );
  });

  it('rejects a box whose south is above its north', () => {
    assert.throws(
      () => loadFoxRanges({}, [], [{ action: 'limit', south: 50, north: 40 }]),
      {
        message:
          'ranges/adjustments.csv, row 2: south "50": expected a latitude less than north',
      },
    );
  });

  it('rejects adjustments that leave no range', () => {
    assert.throws(
      () =>
        loadFoxRanges(
          { countries: 'FR' },
          [],
          [{ action: 'remove', regions: 'FR' }],
        ),
      {
        message: /^species\.csv, row 2: the range of Vulpes vulpes is empty/,
      },
    );
  });

  it('rejects the removal of a region from a range known only by continent', () => {
    assert.throws(
      () => loadFoxRanges({}, [], [{ action: 'remove', regions: 'FR' }]),
      {
        message: /^ranges\/adjustments\.csv, row 2: Vulpes vulpes has no grid/,
      },
    );
  });
});
