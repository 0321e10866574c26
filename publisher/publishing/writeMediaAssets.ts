/** Writes files into media storage. A file appears under its key only once it is complete. */
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import PQueue from 'p-queue';
import writeFileAtomic from 'write-file-atomic';
import { mediaKeySchema } from '../../src/types/media';
import type { MediaAsset } from '../media/mediaAsset';

export type ProgressListener = (
  completedCount: number,
  totalCount: number,
) => void;

export function getMediaPath(directory: string, mediaKey: string): string {
  return path.join(directory, mediaKeySchema.parse(mediaKey));
}

export async function writeMediaFile(
  directory: string,
  mediaKey: string,
  content: Buffer | string,
): Promise<void> {
  const filePath = getMediaPath(directory, mediaKey);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, content);
}

/** A key names its content, so an existing file is up to date. */
export function listMissingAssets(
  assets: readonly MediaAsset[],
  outputDirectory: string,
): MediaAsset[] {
  return assets.filter(
    ({ key }) => !existsSync(getMediaPath(outputDirectory, key)),
  );
}

/** Renders and writes the missing assets, and returns their count. Stops at the first error. */
export async function writeMediaAssets(
  assets: readonly MediaAsset[],
  outputDirectory: string,
  onProgress?: ProgressListener,
): Promise<number> {
  const missingAssets = listMissingAssets(assets, outputDirectory);
  const queue = new PQueue({ concurrency: 2 * availableParallelism() });
  let writtenCount = 0;

  async function writeAsset({ key, render }: MediaAsset): Promise<void> {
    await writeMediaFile(outputDirectory, key, await render());
    writtenCount += 1;
    onProgress?.(writtenCount, missingAssets.length);
  }

  try {
    await queue.addAll(missingAssets.map(asset => () => writeAsset(asset)));
  } finally {
    queue.clear();
  }
  return writtenCount;
}
