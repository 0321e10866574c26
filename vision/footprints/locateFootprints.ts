/** Finds likely footprints by running the locator network over an image pyramid. */
import { Tensor, type InferenceSession } from 'onnxruntime-node';
import type { DecodedImage } from '../types';
import { resampleRegion, type Square } from './crops';

export interface Detection extends Square {
  /** From 0 to 1. */
  score: number;
}

/** The footprint sizes, in pixels, that the locator is trained to find. */
export const LOCATED_SIDE_RANGE = [22, 50] as const;

const PYRAMID_LONG_SIDES = [56, 96, 160, 264];
const CELL_SIZE = 8;
const VALUES_PER_CELL = 4;
const MAX_OVERLAP = 0.35;
const MAX_MERGED_CELL_COUNT = 200;

function calculateOverlap(first: Square, second: Square): number {
  const [width, height] = [first.x - second.x, first.y - second.y].map(offset =>
    Math.max(
      0,
      Math.min(
        first.side,
        second.side,
        (first.side + second.side) / 2 - Math.abs(offset),
      ),
    ),
  );
  return (
    (width * height) / (first.side ** 2 + second.side ** 2 - width * height)
  );
}

async function detectAtScale(
  locator: InferenceSession,
  image: DecodedImage,
  longSide: number,
): Promise<Detection[]> {
  const scale = longSide / Math.max(image.width, image.height);
  const [columnCount, rowCount] = [image.width, image.height].map(side =>
    Math.max(1, Math.round((side * scale) / CELL_SIZE)),
  );
  const [width, height] = [columnCount * CELL_SIZE, rowCount * CELL_SIZE];
  const pixels = resampleRegion(
    image,
    { left: 0, top: 0, width: image.width, height: image.height },
    width,
    height,
  );
  const outputs = await locator.run({
    pixels: new Tensor(pixels, [1, height, width, 3]),
  });
  const cells = outputs.cells.data as Float32Array;
  return Array.from({ length: columnCount * rowCount }, (_value, cellIndex) => {
    const [score, offsetX, offsetY, side] = cells.subarray(
      cellIndex * VALUES_PER_CELL,
    );
    return {
      score,
      x:
        (((cellIndex % columnCount) + 0.5 + offsetX) / columnCount) *
        image.width,
      y:
        ((Math.floor(cellIndex / columnCount) + 0.5 + offsetY) / rowCount) *
        image.height,
      side: side / scale,
    };
  });
}

function averageDetections(cluster: readonly Detection[]): Detection {
  const totalWeight = cluster.reduce(
    (total, { score }) => total + score ** 2,
    Number.MIN_VALUE,
  );
  const [x, y, side] = (['x', 'y', 'side'] as const).map(key =>
    cluster.reduce(
      (total, detection) =>
        total + (detection[key] * detection.score ** 2) / totalWeight,
      0,
    ),
  );
  return { x, y, side, score: cluster[0].score };
}

/** Returns up to `maxCount` distinct detections in descending order of score. */
export async function locateFootprints(
  locator: InferenceSession,
  image: DecodedImage,
  maxCount: number,
): Promise<Detection[]> {
  const cells: Detection[] = [];
  for (const longSide of PYRAMID_LONG_SIDES) {
    cells.push(...(await detectAtScale(locator, image, longSide)));
  }
  let remainingCells = cells
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_MERGED_CELL_COUNT);
  const detections: Detection[] = [];
  while (detections.length < maxCount && remainingCells.length > 0) {
    const [bestCell] = remainingCells;
    const cluster = remainingCells.filter(
      cell => calculateOverlap(cell, bestCell) > MAX_OVERLAP,
    );
    detections.push(averageDetections(cluster));
    remainingCells = remainingCells.filter(cell => !cluster.includes(cell));
  }
  return detections;
}
