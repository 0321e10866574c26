/** Checks an upload's format and dimensions from its header, before any pixel is decoded. */
import sharp from 'sharp';
import { IdentifyError } from './errors';

const SIGNATURE_LENGTH = 12;
/** The leading bytes of JPEG, PNG and WebP, in hexadecimal. No other format reaches a parser. */
const SIGNATURE_PATTERNS = [
  /^ffd8ff/,
  /^89504e470d0a1a0a/,
  /^52494646.{8}57454250/,
];

export async function validateImage(
  image: Uint8Array,
  maxImagePixels: number,
): Promise<void> {
  if (image.length === 0) {
    throw new IdentifyError('invalid_image', 'image is empty');
  }
  const signature = Buffer.from(image.subarray(0, SIGNATURE_LENGTH)).toString(
    'hex',
  );
  if (!SIGNATURE_PATTERNS.some(pattern => pattern.test(signature))) {
    throw new IdentifyError(
      'invalid_image',
      'image must be a JPEG, PNG or WebP file',
    );
  }
  const { width, height } = await sharp(image, {
    limitInputPixels: false,
    failOn: 'error',
  })
    .metadata()
    .catch(() => {
      throw new IdentifyError(
        'invalid_image',
        'image header is truncated or corrupt',
      );
    });
  if (width * height > maxImagePixels) {
    throw new IdentifyError(
      'image_too_large',
      `image must have at most ${maxImagePixels} pixels, received ${width} x ${height}`,
    );
  }
}
