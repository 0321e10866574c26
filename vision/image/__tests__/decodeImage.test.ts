/** Tests that every supported kind of image decodes to upright RGB. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import sharp from 'sharp';
import { ImageDecodeError } from '../../../src/types/identifier';
import { decodeImage } from '../decodeImage';

const WIDTH = 64;
const HEIGHT = 32;
/** Allows for lossy compression and the CMYK round trip. */
const MAX_MEAN_DIFFERENCE = 12;

/** Gray, with a dark top-left quadrant, so that all eight orientations differ. */
const PIXELS = Uint8Array.from({ length: WIDTH * HEIGHT * 3 }, (_, index) => {
  const column = Math.floor(index / 3) % WIDTH;
  const row = Math.floor(index / 3 / WIDTH);
  return column < WIDTH / 2 && row < HEIGHT / 2 ? 60 : 200;
});

const STORED_IMAGE_BY_ORIENTATION = {
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flip().rotate(90),
  6: image => image.rotate(270),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(90),
};

const ENCODERS = {
  JPEG: image => image.jpeg(),
  'progressive JPEG': image => image.jpeg({ progressive: true }),
  'grayscale JPEG': image => image.toColourspace('b-w').jpeg(),
  'CMYK JPEG': image => image.withIccProfile('cmyk').jpeg(),
  'PNG with alpha': image => image.ensureAlpha().png(),
  'grayscale PNG with alpha': image =>
    image.toColourspace('b-w').ensureAlpha().png(),
  'palette PNG': image => image.png({ palette: true }),
  '16-bit PNG': image => image.toColourspace('rgb16').png(),
  WebP: image => image.webp(),
};

function createImage() {
  return sharp(PIXELS, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
}

async function assertDecodesToOriginal(image) {
  const { width, height, pixels } = await decodeImage(
    await image.toBuffer(),
    WIDTH,
  );
  assert.deepEqual(
    [width, height, pixels.length],
    [WIDTH, HEIGHT, PIXELS.length],
  );
  const totalDifference = pixels.reduce(
    (total, value, index) => total + Math.abs(value - PIXELS[index]),
    0,
  );
  assert.ok(totalDifference / pixels.length < MAX_MEAN_DIFFERENCE);
}

for (const [description, encodeImage] of Object.entries(ENCODERS)) {
  it(`decodes a ${description} to RGB`, async () => {
    await assertDecodesToOriginal(encodeImage(createImage()));
  });
}

for (const [orientation, transformImage] of Object.entries(
  STORED_IMAGE_BY_ORIENTATION,
)) {
  it(`applies EXIF orientation ${orientation}`, async () => {
    await assertDecodesToOriginal(
      transformImage(createImage())
        .withMetadata({ orientation: Number(orientation) })
        .jpeg(),
    );
  });
}

it('flattens transparent pixels onto white', async () => {
  const image = await createImage().ensureAlpha(0).png().toBuffer();
  const { pixels } = await decodeImage(image, WIDTH);
  assert.deepEqual(new Set(pixels), new Set([255]));
});

it('reduces the long side to maxSide', async () => {
  const { width, height } = await decodeImage(
    await createImage().png().toBuffer(),
    16,
  );
  assert.deepEqual([width, height], [16, 8]);
});

for (const format of ['jpeg', 'png', 'webp']) {
  it(`rejects a truncated ${format} file`, async () => {
    const image = await createImage().resize(1280).toFormat(format).toBuffer();
    await assert.rejects(
      decodeImage(image.subarray(0, image.length * 0.7), 640),
      ImageDecodeError,
    );
  });
}
