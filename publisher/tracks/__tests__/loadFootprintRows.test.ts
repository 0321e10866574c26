/** Tests the checks that tracks.csv must pass on its own. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../../content/contentSource';
import { loadFootprintRows } from '../loadFootprintRows';
import { formatTracksCsv } from './trackFixtures';

function loadRows(...rowOverrides: object[]) {
  const directory = createTemporaryDirectory({
    'tracks.csv': formatTracksCsv(rowOverrides),
  });
  return loadFootprintRows(createContentSource(directory));
}

describe('loadFootprintRows', () => {
  it('orders the front foot before the hind foot', () => {
    const rows = loadRows({ foot: 'hind' }, { foot: 'front' }).get(
      'Vulpes vulpes',
    );
    assert.deepEqual(
      rows?.map(row => row.foot),
      ['front', 'hind'],
    );
  });

  it('rejects a minimum above its maximum', () => {
    assert.throws(
      () => loadRows({ widthMinMm: 60 }),
      /row 2: widthMinMm 60 exceeds widthMaxMm 50/,
    );
  });

  it('rejects a maximum with an extra digit', () => {
    assert.throws(
      () => loadRows({ lengthMaxMm: 650 }),
      /lengthMaxMm 650 is over 4 times lengthMinMm 45/,
    );
  });

  it('rejects a second row for the same foot', () => {
    assert.throws(
      () => loadRows({}, {}),
      /row 3: the front foot of Vulpes vulpes is already in row 2/,
    );
  });

  it('rejects feet of one species with different forms', () => {
    assert.throws(
      () => loadRows({}, { foot: 'hind', form: 'dog' }),
      /form "dog" differs from "red-fox"/,
    );
  });

  it('rejects a species that cites two sources', () => {
    const citedDimensions = 'length';
    assert.throws(
      () =>
        loadRows(
          { source: 'https://first.example/fox', citedDimensions },
          {
            source: 'https://second.example/fox',
            citedDimensions,
            foot: 'hind',
          },
        ),
      /a species cites one source/,
    );
  });

  it('rejects a cited dimension without a source', () => {
    assert.throws(
      () => loadRows({ citedDimensions: 'width' }),
      /citedDimensions must be empty/,
    );
  });

  it('rejects a source that is not a web address', () => {
    assert.throws(
      () => loadRows({ source: 'a field guide' }),
      /expected a web address or "approximate"/,
    );
  });
});
