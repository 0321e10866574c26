/** Stretches a foot drawing so that its measured box has a species' length and width. */
import type { Box, DrawingSize, FootDrawing } from '../../types/drawing';

/** A missing dimension follows from the other one and the drawing's own proportions. */
export interface FootprintDimensions {
  lengthMm?: number | null;
  widthMm?: number | null;
}

/** In millimeters. `width` and `height` cover every part, claws included. */
export interface FootprintLayout extends DrawingSize {
  /** Millimeters per drawing unit. */
  scaleX: number;
  scaleY: number;
  /** Relative to the top left corner of the whole drawing. */
  measuredBox: Box;
}

function assertPositive(parameterName: string, value: number | null): void {
  if (value !== null && !(value > 0 && Number.isFinite(value))) {
    throw new RangeError(
      `${parameterName} must be a positive number, received ${value}`,
    );
  }
}

/** With neither dimension given, the layout is in drawing units. */
export function calculateFootprintLayout(
  { measuredBox, boundingBox }: FootDrawing,
  { lengthMm = null, widthMm = null }: FootprintDimensions = {},
): FootprintLayout {
  assertPositive('lengthMm', lengthMm);
  assertPositive('widthMm', widthMm);
  const lengthScale = lengthMm === null ? null : lengthMm / measuredBox.height;
  const widthScale = widthMm === null ? null : widthMm / measuredBox.width;
  const scaleX = widthScale ?? lengthScale ?? 1;
  const scaleY = lengthScale ?? scaleX;
  return {
    scaleX,
    scaleY,
    width: boundingBox.width * scaleX,
    height: boundingBox.height * scaleY,
    measuredBox: {
      x: (measuredBox.x - boundingBox.x) * scaleX,
      y: (measuredBox.y - boundingBox.y) * scaleY,
      width: measuredBox.width * scaleX,
      height: measuredBox.height * scaleY,
    },
  };
}
