/** Writes samples in the format that training/shards.py reads. */
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { CROP_SIZE, type Square } from '../crops';

export interface Sample {
  /** CROP_SIZE by CROP_SIZE pixels of interleaved RGB. */
  pixels: Uint8Array;
  padMask?: Uint8Array;
  /** Any of these classes is correct, since a photo's label may cover several forms. */
  classNames: readonly string[];
  /** In fractions of the sample's side. Null when the sample shows no footprint. */
  footprint: Square | null;
  /** Cross-validation fold of the source photo. Null for renders. */
  fold: number | null;
}

const PIXEL_COUNT = CROP_SIZE * CROP_SIZE;
const PLANE_COUNT = 4;

export function hasShard(shardPath: string): boolean {
  return existsSync(`${shardPath}.json`);
}

/** Writes red, green, blue and mask planes to `.bin`, then annotations to `.json`, which marks the shard complete. */
export function writeShard(
  shardPath: string,
  samples: readonly Sample[],
): void {
  const planes = new Uint8Array(samples.length * PLANE_COUNT * PIXEL_COUNT);
  samples.forEach(({ pixels, padMask = [] }, sampleIndex) => {
    const offset = sampleIndex * PLANE_COUNT * PIXEL_COUNT;
    for (let channel = 0; channel < 3; channel++) {
      for (let index = 0; index < PIXEL_COUNT; index++) {
        planes[offset + channel * PIXEL_COUNT + index] =
          pixels[index * 3 + channel];
      }
    }
    planes.set(padMask, offset + 3 * PIXEL_COUNT);
  });
  const annotations = samples.map(({ classNames, footprint, fold }) => ({
    classNames,
    footprint: footprint && [footprint.x, footprint.y, footprint.side],
    fold,
  }));
  writeFileSync(`${shardPath}.bin`, planes);
  writeFileSync(`${shardPath}.partial`, JSON.stringify(annotations));
  renameSync(`${shardPath}.partial`, `${shardPath}.json`);
}
