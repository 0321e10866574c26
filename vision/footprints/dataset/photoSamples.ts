/** Cuts a photo into classifier crops, locator scenes and patches of bare substrate. */
import type { DecodedImage } from '../../types';
import {
  CROP_SIZE,
  CROPPED_FOOTPRINT,
  cropFootprint,
  cropSquare,
  type Square,
} from '../crops';
import type { DecodedPhoto } from '../footprintPhotos';
import { LOCATED_SIDE_RANGE } from '../locateFootprints';
import { NEGATIVE_CLASSES } from '../modelMetadata';
import type { Random } from '../../statistics/random';
import type { Sample } from './shards';

/** A photo of no footprint has a null `footprint`. */
export interface SourcePhoto extends DecodedPhoto {
  classNames: readonly string[];
  fold: number;
}

const BACKGROUND_ATTEMPT_COUNT = 40;
const MIN_BACKGROUND_SIDE = 60;
const CLOSE_UP_PROBABILITY = 0.25;
const BLOCK_SIZE = 16;
const MAX_BLOCK_COLOR_RANGE = 55;

function sampleSquare(
  random: Random,
  { width, height }: DecodedImage,
  side: number,
): Square {
  return {
    x: random.sampleUniform(side / 2, width - side / 2),
    y: random.sampleUniform(side / 2, height - side / 2),
    side,
  };
}

/** Returns up to `count` squares that do not touch the footprint. */
function sampleBackgroundSquares(
  random: Random,
  { image, footprint }: DecodedPhoto,
  count: number,
): Square[] {
  const maxSide =
    Math.min(image.width, image.height) * (footprint ? 0.7 : 1.15);
  return Array.from({ length: BACKGROUND_ATTEMPT_COUNT }, () =>
    sampleSquare(
      random,
      image,
      random.sampleUniform(MIN_BACKGROUND_SIDE, maxSide),
    ),
  )
    .filter(
      ({ x, y, side }) =>
        footprint === null ||
        Math.max(Math.abs(x - footprint.x), Math.abs(y - footprint.y)) >
          (side + footprint.side) / 2,
    )
    .slice(0, count);
}

/** False when a hand, ruler or hard shadow makes one block of the patch differ from another. */
function isUniformPatch(pixels: Uint8Array): boolean {
  const blocksPerRow = CROP_SIZE / BLOCK_SIZE;
  return [0, 2].every(channel => {
    const blockMeans = new Float32Array(blocksPerRow ** 2);
    for (let index = 0; index < CROP_SIZE ** 2; index++) {
      const blockRow = Math.floor(index / CROP_SIZE / BLOCK_SIZE);
      const blockColumn = Math.floor((index % CROP_SIZE) / BLOCK_SIZE);
      blockMeans[blockRow * blocksPerRow + blockColumn] +=
        pixels[index * 3 + channel] / BLOCK_SIZE ** 2;
    }
    return (
      Math.max(...blockMeans) - Math.min(...blockMeans) < MAX_BLOCK_COLOR_RANGE
    );
  });
}

export function extractSubstratePatches(
  random: Random,
  photo: DecodedPhoto,
  count: number,
): Uint8Array[] {
  return sampleBackgroundSquares(random, photo, count)
    .map(square => cropSquare(photo.image, square))
    .filter(isUniformPatch);
}

/** Returns the footprint's crop, if there is one, followed by crops of the background. */
export function createPhotoCrops(
  random: Random,
  photo: SourcePhoto,
  backgroundCount: number,
): Sample[] {
  const { image, footprint, classNames, fold } = photo;
  const backgroundCrops = sampleBackgroundSquares(
    random,
    photo,
    backgroundCount,
  ).map(square => ({
    pixels: cropSquare(image, square),
    classNames: NEGATIVE_CLASSES,
    footprint: null,
    fold,
  }));
  return footprint
    ? [
        {
          pixels: cropFootprint(image, footprint),
          classNames,
          footprint: CROPPED_FOOTPRINT,
          fold,
        },
        ...backgroundCrops,
      ]
    : backgroundCrops;
}

/** Samples a hard negative for the locator: a close-up in which single toes appear footprint-sized. */
function sampleCloseUp(random: Random, { x, y, side }: Square): Square {
  return {
    x: x + side * random.sampleUniform(-0.4, 0.4),
    y: y + side * random.sampleUniform(-0.4, 0.4),
    side: side * random.sampleUniform(0.4, 1.35),
  };
}

export function createPhotoScene(
  random: Random,
  { image, footprint, classNames, fold }: SourcePhoto,
): Sample {
  if (footprint === null || random.sampleBoolean(CLOSE_UP_PROBABILITY)) {
    const square = footprint
      ? sampleCloseUp(random, footprint)
      : sampleSquare(
          random,
          image,
          Math.max(image.width, image.height) * random.sampleUniform(0.35, 1.1),
        );
    return {
      pixels: cropSquare(image, square),
      classNames: NEGATIVE_CLASSES,
      footprint: null,
      fold,
    };
  }
  const framing = sampleSceneFraming(random);
  const side = footprint.side / framing.side;
  const square = {
    x: footprint.x + (0.5 - framing.x) * side,
    y: footprint.y + (0.5 - framing.y) * side,
    side,
  };
  return {
    pixels: cropSquare(image, square),
    classNames,
    footprint: framing,
    fold,
  };
}

/** A random position and size for the footprint in a locator scene. */
export function sampleSceneFraming(random: Random): Square {
  const side = random.sampleLogUniform(...LOCATED_SIDE_RANGE) / CROP_SIZE;
  return {
    x: random.sampleUniform(side / 2, 1 - side / 2),
    y: random.sampleUniform(side / 2, 1 - side / 2),
    side,
  };
}
