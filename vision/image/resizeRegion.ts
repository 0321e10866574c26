/** Crops and resizes a decoded image. */
import sharp from 'sharp';
import type { DecodedImage, ImageRegion } from '../types';

/** Stretches `region`, which has integer bounds inside `image`, to `width` by `height` pixels. */
export async function resizeRegion(
  image: DecodedImage,
  region: ImageRegion,
  width: number,
  height: number,
): Promise<DecodedImage> {
  const buffer = await sharp(image.pixels, {
    raw: { width: image.width, height: image.height, channels: 3 },
  })
    .extract(region)
    .resize(width, height, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  // ONNX Runtime infers a tensor's type from a Uint8Array, but not from a Buffer.
  return { width, height, pixels: new Uint8Array(buffer) };
}
