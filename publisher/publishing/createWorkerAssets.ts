/** Moves the rendering of media assets to a pool of worker threads. */
import { availableParallelism } from 'node:os';
import Piscina from 'piscina';
import type { MediaAsset } from '../media/mediaAsset';

/** Each worker holds its own copy of the content in memory. */
const MAX_WORKER_COUNT = 4;

/** `assets` must come from `listMediaAssets`. Idle workers do not keep the process alive. */
export function createWorkerAssets(
  assets: readonly MediaAsset[],
  contentDirectory: string,
): MediaAsset[] {
  const workerCount = Math.min(
    availableParallelism(),
    MAX_WORKER_COUNT,
    assets.length,
  );
  const pool = new Piscina<string, Uint8Array>({
    filename: require.resolve('./renderWorker'),
    workerData: { contentDirectory },
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  return assets.map(({ key }) => ({
    key,
    render: async () => Buffer.from(await pool.run(key)),
  }));
}
