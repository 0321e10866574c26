/** Crops and resized copies of a photo, prepared by the same code for training and serving. */
import { calculateSum } from '../statistics/vectors';
import type { DecodedImage, ImageRegion } from '../types';

/** A square by its center and side, in pixels. */
export interface Square {
  x: number;
  y: number;
  side: number;
}

/** A third of the app's 1280 px, which lets sharp decode a JPEG at half size. */
export const MAX_IMAGE_SIDE = 426;
/** Side of a well-fitted frame relative to the long side of the footprint. */
export const FRAME_MARGIN_RATIO = 1.3;
/** Side in pixels of every training sample and of the classifier's input. */
export const CROP_SIZE = 96;
/** Where the footprint lies in a classifier crop, in fractions of the crop's side. */
export const CROPPED_FOOTPRINT: Square = { x: 0.5, y: 0.5, side: 2 / 3 };

const MIRRORED_BAND_RATIO = 0.1;

interface FilterTaps {
  tapCount: number;
  /** `tapCount` source coordinates and weights per output coordinate. */
  coordinates: Int32Array;
  weights: Float32Array;
}

/** Mirrors only a narrow band along the edge, so that padding repeats texture but never the footprint. */
function reflectCoordinate(coordinate: number, length: number): number {
  if (coordinate >= 0 && coordinate < length) {
    return coordinate;
  }
  const bandWidth = Math.ceil(length * MIRRORED_BAND_RATIO);
  const overshoot =
    (coordinate < 0 ? -coordinate - 1 : coordinate - length) % (2 * bandWidth);
  const inset =
    overshoot < bandWidth ? overshoot : 2 * bandWidth - overshoot - 1;
  return coordinate < 0 ? inset : length - 1 - inset;
}

/** A triangle filter that widens with the reduction, to avoid aliasing. */
function createFilterTaps(
  start: number,
  length: number,
  sourceLength: number,
  outputLength: number,
): FilterTaps {
  const step = length / outputLength;
  const radius = Math.max(1, step * 0.75);
  const tapCount = Math.ceil(2 * radius);
  const coordinates = new Int32Array(outputLength * tapCount);
  const weights = new Float32Array(outputLength * tapCount);
  for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    const center = start + (outputIndex + 0.5) * step - 0.5;
    const taps = Array.from(
      { length: tapCount },
      (_value, tap) => Math.floor(center - radius) + 1 + tap,
    );
    const tapWeights = taps.map(tap =>
      Math.max(0, radius - Math.abs(tap - center)),
    );
    const totalWeight = calculateSum(tapWeights);
    coordinates.set(
      taps.map(tap => reflectCoordinate(tap, sourceLength)),
      outputIndex * tapCount,
    );
    weights.set(
      tapWeights.map(weight => weight / totalWeight),
      outputIndex * tapCount,
    );
  }
  return { tapCount, coordinates, weights };
}

/** Unlike `resizeRegion`, takes fractional bounds and pads the image where `region` extends beyond it. */
export function resampleRegion(
  { width, height, pixels }: DecodedImage,
  region: ImageRegion,
  outputWidth: number,
  outputHeight: number,
): Uint8Array {
  const columns = createFilterTaps(
    region.left,
    region.width,
    width,
    outputWidth,
  );
  const rows = createFilterTaps(
    region.top,
    region.height,
    height,
    outputHeight,
  );
  const crop = new Uint8ClampedArray(outputWidth * outputHeight * 3);
  const startOffset = Math.min(...columns.coordinates) * 3;
  const endOffset = (Math.max(...columns.coordinates) + 1) * 3;
  const blendedRow = new Float32Array(width * 3);
  for (let y = 0; y < outputHeight; y++) {
    blendedRow.fill(0);
    for (let tap = y * rows.tapCount; tap < (y + 1) * rows.tapCount; tap++) {
      const rowOffset = rows.coordinates[tap] * width * 3;
      const weight = rows.weights[tap];
      for (let offset = startOffset; offset < endOffset; offset++) {
        blendedRow[offset] += pixels[rowOffset + offset] * weight;
      }
    }
    for (let x = 0; x < outputWidth; x++) {
      for (let channel = 0; channel < 3; channel++) {
        let value = 0;
        for (
          let tap = x * columns.tapCount;
          tap < (x + 1) * columns.tapCount;
          tap++
        ) {
          value +=
            blendedRow[columns.coordinates[tap] * 3 + channel] *
            columns.weights[tap];
        }
        crop[(y * outputWidth + x) * 3 + channel] = value;
      }
    }
  }
  return new Uint8Array(crop.buffer);
}

/** Returns CROP_SIZE by CROP_SIZE pixels of interleaved RGB. */
export function cropSquare(
  image: DecodedImage,
  { x, y, side }: Square,
): Uint8Array {
  const region = {
    left: x - side / 2,
    top: y - side / 2,
    width: side,
    height: side,
  };
  return resampleRegion(image, region, CROP_SIZE, CROP_SIZE);
}

/** Returns the classifier's input for a footprint whose long side is `footprint.side`. */
export function cropFootprint(
  image: DecodedImage,
  footprint: Square,
): Uint8Array {
  return cropSquare(image, {
    ...footprint,
    side: footprint.side / CROPPED_FOOTPRINT.side,
  });
}
