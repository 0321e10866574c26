/** Tests the listing of labeled photos, their folds and the table reader. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { assignFolds } from '../folds';
import { listLabeledPhotos } from '../labeledPhotos';
import { readTable } from '../readTable';

describe('listLabeledPhotos', () => {
  const rootDirectory = createTemporaryDirectory({
    'manifest.csv': 'file,scene_group\ntrain/Vulpes_vulpes/first.jpg,den\n',
    'train/Vulpes_vulpes/first.jpg': '',
    'train/Vulpes_vulpes/second.PNG': '',
    'train/Vulpes_vulpes/readme.txt': '',
  });
  const photos = listLabeledPhotos(path.join(rootDirectory, 'train'));

  it('labels each photo with the name of its subdirectory', () => {
    assert.deepEqual(
      photos.map(photo => photo.label),
      ['Vulpes vulpes', 'Vulpes vulpes'],
    );
  });

  it('reads the scene group from a manifest in a parent directory', () => {
    assert.equal(photos[0].sceneGroup, 'den');
  });

  it('rejects a directory with no labeled photos', () => {
    assert.throws(
      () =>
        listLabeledPhotos(createTemporaryDirectory({ 'unlabeled.jpg': '' })),
      /one subdirectory/,
    );
  });
});

describe('assignFolds', () => {
  const photos = ['fox', 'wolf'].flatMap(label =>
    [0, 1, 2, 3].map(index => ({ label, sceneGroup: `${label}${index}` })),
  );

  it('keeps a scene group in one fold', () => {
    const folds = assignFolds([...photos, ...photos], 4, 1);
    assert.deepEqual(folds.slice(0, photos.length), folds.slice(photos.length));
  });

  it('spreads each label over all folds', () => {
    assert.deepEqual(
      assignFolds(photos, 4, 1).slice(0, 4).sort(),
      [0, 1, 2, 3],
    );
  });

  it('depends on the seed', () => {
    assert.notDeepEqual(assignFolds(photos, 4, 1), assignFolds(photos, 4, 2));
  });
});

it('names the file and the row of an invalid table cell', () => {
  const directory = createTemporaryDirectory({
    'table.csv': 'count\n1\nmany\n',
  });
  assert.throws(
    () =>
      readTable(
        path.join(directory, 'table.csv'),
        z.object({ count: z.coerce.number() }),
      ),
    /table.csv, row 3/,
  );
});
