/** Tests the arguments of the train and eval commands. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { parseArguments } from '../parseArguments';

it('finds the negatives in an ancestor of the photo directory', () => {
  const directory = createTemporaryDirectory({
    'negatives/room/first.jpg': '',
  });
  const { options } = parseArguments(
    ['--mode', 'animal', path.join(directory, 'animals/val')],
    'negatives',
  );
  assert.equal(options.negativeDirectory, path.join(directory, 'negatives'));
});

it('rejects an unknown mode', () => {
  assert.throws(
    () => parseArguments(['--mode', 'plant', 'photos'], 'negatives'),
    /at mode/,
  );
});

it('rejects a missing photo directory', () => {
  assert.throws(
    () => parseArguments(['--mode', 'print'], 'negatives'),
    /one PHOTO_DIRECTORY, received 0/,
  );
});
