/** Decodes photos for serving, training and evaluation alike. */
import sharp from 'sharp';
import { ImageDecodeError } from '../../src/types/identifier';
import type { DecodedImage } from '../types';

// libvips would otherwise retain recent images in its operation cache.
sharp.cache(false);
sharp.concurrency(1);

/**
 * Applies the EXIF orientation, converts to sRGB, flattens transparency onto white and reduces the
 * long side to at most `maxSide` pixels.
 */
export async function decodeImage(
  encodedImage: Uint8Array,
  maxSide: number,
): Promise<DecodedImage> {
  try {
    const { data, info } = await sharp(encodedImage, {
      autoOrient: true,
      failOn: 'error',
    })
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, pixels: data };
  } catch (cause) {
    throw new ImageDecodeError('image is truncated or corrupt', { cause });
  }
}
