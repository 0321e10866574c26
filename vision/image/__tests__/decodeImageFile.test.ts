/** Tests the error for a photo that cannot be decoded. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { decodeImageFile } from '../decodeImageFile';

it('includes the path of a corrupt file in its error', async () => {
  const directory = createTemporaryDirectory({ 'corrupt.jpg': 'plain text' });

  await assert.rejects(
    decodeImageFile(path.join(directory, 'corrupt.jpg'), 640),
    /corrupt\.jpg/,
  );
});
