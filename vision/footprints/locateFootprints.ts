/** Finds likely footprints by running the locator network over an image pyramid. */
import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { resizeRegion } from '../image/resizeRegion';
import { calculateMeanVector } from '../statistics/vectors';
import type { DecodedImage } from '../types';
import type { Square } from './crops';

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
const MIN_CELL_SCORE = 0.05;

/** Intersection over union. */
function calculateOverlap(first: Square, second: Square): number {
  const measureIntersection = (centerOffset: number): number =>
    Math.max(
      0,
      Math.min(
        first.side,
        second.side,
        (first.side + second.side) / 2 - Math.abs(centerOffset),
      ),
    );
  const area =
    measureIntersection(first.x - second.x) *
    measureIntersection(first.y - second.y);
  return area / (first.side ** 2 + second.side ** 2 - area);
}

async function detectAtScale(
  locator: InferenceSession,
  image: DecodedImage,
  longSide: number,
): Promise<Detection[]> {
  const scale = longSide / Math.max(image.width, image.height);
  const columnCount = Math.max(
    1,
    Math.round((image.width * scale) / CELL_SIZE),
  );
  const rowCount = Math.max(1, Math.round((image.height * scale) / CELL_SIZE));
  const width = columnCount * CELL_SIZE;
  const height = rowCount * CELL_SIZE;
  const { pixels } = await resizeRegion(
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
  const [x, y, side] = calculateMeanVector(
    cluster.map(cell => Float32Array.of(cell.x, cell.y, cell.side)),
    cluster.map(cell => cell.score ** 2),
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
    .filter(cell => cell.score >= MIN_CELL_SCORE)
    .sort((first, second) => second.score - first.score);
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
