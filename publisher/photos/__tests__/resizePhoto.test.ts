/** Tests the encoding of full images and thumbnails. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { createSolidImage } from '../../../test/support/testServer';
import { resizePhoto } from '../resizePhoto';
import { createJpeg } from './photoFixtures';

async function readDimensions(bytes: Buffer) {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

function createRotatedJpeg() {
  return createSolidImage(400, 200)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

describe('resizePhoto', () => {
  it('limits the long side to 1280 pixels', async () => {
    const { image } = await resizePhoto(await createJpeg(2560, 640), 'animal');
    assert.deepEqual(await readDimensions(image), [1280, 320]);
  });

  it('does not enlarge a small image', async () => {
    const { image } = await resizePhoto(await createJpeg(400, 300), 'animal');
    assert.deepEqual(await readDimensions(image), [400, 300]);
  });

  it('crops the thumbnail to a square', async () => {
    const { thumbnail } = await resizePhoto(await createJpeg(), 'animal');
    assert.deepEqual(await readDimensions(thumbnail), [128, 128]);
  });

  it('applies the EXIF orientation', async () => {
    const { aspectRatio } = await resizePhoto(
      await createRotatedJpeg(),
      'animal',
    );
    assert.equal(aspectRatio, 0.5);
  });

  it('removes EXIF metadata', async () => {
    const { image } = await resizePhoto(await createRotatedJpeg(), 'animal');
    assert.equal((await sharp(image).metadata()).exif, undefined);
  });
});
