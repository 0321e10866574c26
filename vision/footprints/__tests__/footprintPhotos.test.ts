/** Boxes and framing of labeled photos. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import {
  decodePhoto,
  frameFootprint,
  listFootprintPhotos,
} from '../footprintPhotos';
import { renderFootprintPhoto } from '../renderFootprintPhoto';

async function decodePhotoWithBox(boxCells: string) {
  const directory = createTemporaryDirectory({
    'Ursus/print.jpg': await renderFootprintPhoto('black-bear', { size: 200 }),
    'print-boxes.csv': `file,left,top,right,bottom,kind\nUrsus/print.jpg,${boxCells}\n`,
  });
  return decodePhoto(listFootprintPhotos(directory)[0]);
}

it('converts a box in percent to a square in pixels', async () => {
  assert.deepEqual((await decodePhotoWithBox('10,20,30,60,clear')).footprint, {
    x: 40,
    y: 80,
    side: 80,
  });
});

it('frames 1.3 times the long side of the box', async () => {
  assert.equal(
    (await frameFootprint(await decodePhotoWithBox('0,0,30,50,clear'))).width,
    130,
  );
});

it('rejects a box with reversed edges', async () => {
  await assert.rejects(
    decodePhotoWithBox('30,20,10,60,clear'),
    /expected percentages with left < right/,
  );
});
