/** Encodes a source image as a full image and a square thumbnail, both without metadata. */
import sharp from 'sharp';
import type { PhotoKind } from '../../src/types/photo';

export interface ResizedPhoto {
  image: Buffer;
  thumbnail: Buffer;
  aspectRatio: number;
}

/** Footprint photos are displayed in gallery tiles, which are larger than list rows. */
export const THUMBNAIL_SIDE_PIXELS: Record<PhotoKind, number> = {
  animal: 128,
  park: 128,
  print: 256,
};
const MAX_IMAGE_SIDE_PIXELS = 1280;

export async function resizePhoto(
  sourceBytes: Buffer,
  kind: PhotoKind,
): Promise<ResizedPhoto> {
  const { data: image, info } = await sharp(sourceBytes)
    .autoOrient()
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78, mozjpeg: true })
    .toBuffer({ resolveWithObject: true });
  const thumbnailSide = THUMBNAIL_SIDE_PIXELS[kind];
  const thumbnail = await sharp(image)
    .resize(thumbnailSide, thumbnailSide)
    .jpeg({ quality: 60, mozjpeg: true })
    .toBuffer();
  const aspectRatio = Number((info.width / info.height).toPrecision(3));
  return { image, thumbnail, aspectRatio };
}
