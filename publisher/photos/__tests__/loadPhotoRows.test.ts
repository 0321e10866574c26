/** Tests the checks of photos.csv. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { loadPhotoRows } from '../loadPhotoRows';
import { createPhotoSource } from './photoFixtures';

const INVALID_ROWS: [string, object, RegExp][] = [
  ['no author', { author: '' }, /row 2: author "": a value is required/],
  ['no license', { license: '' }, /row 2: license "": a value is required/],
  ['a non-commercial license', { license: 'cc-by-nc-sa' }, /commercial use/],
  [
    'a spelled-out non-commercial license',
    { license: 'Attribution-NonCommercial' },
    /commercial use/,
  ],
  ['a no-derivatives license', { license: 'CC BY-ND 4.0' }, /cropping/],
  [
    'an image URL but no source page',
    { image: 'https://photos.test/fox.jpg', sourcePage: '' },
    /sourcePage "": a value is required/,
  ],
  [
    'a source page that is not a web URL',
    { sourcePage: 'tel:123' },
    /expected an http or https URL/,
  ],
  ['a malformed image URL', { image: 'https://' }, /expected a valid URL/],
  [
    'an unknown species',
    { subject: 'Vulpes nulla' },
    /"Vulpes nulla" is not in species.csv/,
  ],
  [
    'an unknown park',
    { subject: 'pl-none', kind: 'park' },
    /"pl-none" is not in parks.csv/,
  ],
];

describe('loadPhotoRows', () => {
  for (const [description, overrides, expectedMessage] of INVALID_ROWS) {
    it(`rejects a row with ${description}`, async () => {
      const source = await createPhotoSource([overrides]);
      assert.throws(() => loadPhotoRows(source), expectedMessage);
    });
  }

  it('rejects an image that one subject lists twice', async () => {
    const source = await createPhotoSource([{}, {}]);
    assert.throws(() => loadPhotoRows(source), /row 3: .* already used/);
  });

  it('accepts a local file without a source page', async () => {
    const source = await createPhotoSource([{ sourcePage: '' }]);
    assert.equal(loadPhotoRows(source)[0].sourcePage, null);
  });
});
