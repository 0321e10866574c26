/** Photo preparation, for training and for serving. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { decodeImage } from '../../image/decodeImage';
import { createRandom } from '../../statistics/random';
import { CROP_SIZE, resampleRegion } from '../crops';
import { createPhotoCrops } from '../dataset/photoSamples';
import { writeShard } from '../dataset/shards';
import { decodePhoto, listFootprintPhotos } from '../footprintPhotos';
import { loadFootprintClassifier } from '../loadFootprintClassifier';
import { COMMITTED_MODEL_DIRECTORY } from '../modelMetadata';
import { renderFootprintPhoto } from '../renderFootprintPhoto';
import { loadNetworks, scoreImage, selectSquares } from '../scoreFootprint';

const GRADIENT = {
  width: 4,
  height: 2,
  pixels: Uint8Array.from({ length: 24 }, (_value, index) => index * 10),
};

it('copies pixels unchanged at a scale of 1', () => {
  assert.deepEqual(
    resampleRegion(GRADIENT, { left: 0, top: 0, width: 4, height: 2 }, 4, 2),
    GRADIENT.pixels,
  );
});

it('pads a region beyond the image from the nearest edge', () => {
  assert.deepEqual(
    [
      ...resampleRegion(
        GRADIENT,
        { left: 9, top: -5, width: 1, height: 1 },
        1,
        1,
      ),
    ],
    [90, 100, 110],
  );
});

it('prepares a photo identically for training and serving', async context => {
  const photoBytes = await renderFootprintPhoto('cougar', { size: 700 });
  const servedImage = await decodeImage(
    photoBytes,
    (
      await loadFootprintClassifier()
    ).maxImageSide,
  );
  const networks = await loadNetworks(COMMITTED_MODEL_DIRECTORY, [
    'classifier-0.onnx',
  ]);
  const runClassifier = context.mock.method(networks.classifiers[0], 'run');
  await scoreImage(networks, servedImage);
  const servedPixels = runClassifier.mock.calls[0].arguments[0].pixels
    .data as Uint8Array;

  const directory = createTemporaryDirectory({
    'Puma_concolor/print.jpg': photoBytes,
  });
  const { image } = await decodePhoto(listFootprintPhotos(directory)[0]);
  const [footprint] = await selectSquares(networks.locator, servedImage);
  const shardPath = path.join(directory, 'shard');
  writeShard(
    shardPath,
    createPhotoCrops(
      createRandom(1),
      { image, footprint, classNames: ['cougar'], fold: 0 },
      0,
    ),
  );
  const planes = readFileSync(`${shardPath}.bin`);
  const trainingPixels = servedPixels.map(
    (_value, index) =>
      planes[(index % 3) * CROP_SIZE ** 2 + Math.floor(index / 3)],
  );

  assert.deepEqual(trainingPixels, servedPixels);
});
