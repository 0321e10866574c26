/** Labeled footprint photos with their boxes from print-boxes.csv. */
import { z } from 'zod';
import {
  listLabeledPhotos,
  readPhotoTable,
  type LabeledPhoto,
} from '../dataset/labeledPhotos';
import { decodeImageFile } from '../image/decodeImageFile';
import { resizeRegion } from '../image/resizeRegion';
import type { DecodedImage } from '../types';
import { FRAME_MARGIN_RATIO, MAX_IMAGE_SIDE, type Square } from './crops';

const BOX_TABLE = 'print-boxes.csv';

const percentSchema = z.coerce.number().min(0).max(100);
const boxSchema = z.object({
  left: percentSchema,
  top: percentSchema,
  right: percentSchema,
  bottom: percentSchema,
});

export interface FootprintPhoto extends LabeledPhoto {
  /** In percent of the photo's width and height. Null when no footprint is marked. */
  box: z.infer<typeof boxSchema> | null;
}

export interface DecodedPhoto {
  image: DecodedImage;
  /** Centered on the box, with its long side. */
  footprint: Square | null;
}

export function listFootprintPhotos(photoDirectory: string): FootprintPhoto[] {
  const rowsByPath = readPhotoTable(photoDirectory, BOX_TABLE);
  return listLabeledPhotos(photoDirectory).map(photo => {
    const row = rowsByPath.get(photo.filePath);
    if (row === undefined || row.kind === 'none') {
      return { ...photo, box: null };
    }
    const { data: box } = boxSchema.safeParse(row);
    if (box === undefined || box.left >= box.right || box.top >= box.bottom) {
      throw new Error(
        `${BOX_TABLE}: expected percentages with left < right and top < bottom, received ${JSON.stringify(
          row,
        )}`,
      );
    }
    return { ...photo, box };
  });
}

export async function decodePhoto({
  filePath,
  box,
}: FootprintPhoto): Promise<DecodedPhoto> {
  const image = await decodeImageFile(filePath, MAX_IMAGE_SIDE);
  const scaleX = image.width / 100;
  const scaleY = image.height / 100;
  const footprint = box && {
    x: ((box.left + box.right) / 2) * scaleX,
    y: ((box.top + box.bottom) / 2) * scaleY,
    side: Math.max(
      (box.right - box.left) * scaleX,
      (box.bottom - box.top) * scaleY,
    ),
  };
  return { image, footprint };
}

/** The square of a well-fitted frame, kept inside the photo. Without a box it is the whole photo. */
export async function frameFootprint({
  image,
  footprint,
}: DecodedPhoto): Promise<DecodedImage> {
  if (footprint === null) {
    return image;
  }
  const side = Math.ceil(
    Math.min(footprint.side * FRAME_MARGIN_RATIO, image.width, image.height),
  );
  const left = Math.round(
    Math.max(0, Math.min(image.width - side, footprint.x - side / 2)),
  );
  const top = Math.round(
    Math.max(0, Math.min(image.height - side, footprint.y - side / 2)),
  );
  return resizeRegion(
    image,
    { left, top, width: side, height: side },
    side,
    side,
  );
}
