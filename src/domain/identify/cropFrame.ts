/** The square frame that selects the uploaded part of a photo, in photo pixels. */
import type { PixelRectangle, Size } from '../../types/device';

export interface CropFrame {
  centerX: number;
  centerY: number;
  /** A side longer than the photo's is clipped, so the largest frame is the whole photo. */
  side: number;
}

/** Side of the camera's outline, as a fraction of the preview's shorter side. */
export const CAMERA_OUTLINE_FRACTION = 0.72;
const MIN_SIDE_FRACTION = 0.08;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function createCenteredFrame(
  photo: Size,
  side: number = Math.max(photo.width, photo.height),
): CropFrame {
  return { centerX: photo.width / 2, centerY: photo.height / 2, side };
}

/** The preview shows the photo scaled to cover it. */
export function createOutlineFrame(photo: Size, preview: Size): CropFrame {
  const pointsPerPixel = Math.max(
    preview.width / photo.width,
    preview.height / photo.height,
  );
  const outlineSide =
    CAMERA_OUTLINE_FRACTION * Math.min(preview.width, preview.height);
  return createCenteredFrame(photo, outlineSide / pointsPerPixel);
}

export function constrainFrame(frame: CropFrame, photo: Size): CropFrame {
  const maxSide = Math.max(photo.width, photo.height);
  const side = clampValue(frame.side, MIN_SIDE_FRACTION * maxSide, maxSide);
  const halfWidth = Math.min(side, photo.width) / 2;
  const halfHeight = Math.min(side, photo.height) / 2;
  return {
    side,
    centerX: clampValue(frame.centerX, halfWidth, photo.width - halfWidth),
    centerY: clampValue(frame.centerY, halfHeight, photo.height - halfHeight),
  };
}

export function getFrameRegion(
  { centerX, centerY, side }: CropFrame,
  photo: Size,
): PixelRectangle {
  const width = Math.min(Math.ceil(side), photo.width);
  const height = Math.min(Math.ceil(side), photo.height);
  return {
    x: clampValue(Math.round(centerX - width / 2), 0, photo.width - width),
    y: clampValue(Math.round(centerY - height / 2), 0, photo.height - height),
    width,
    height,
  };
}
