/** Wraps react-native-fs's download so that it always settles. */
import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import type { DownloadRequest } from '../types/storage';

const CONNECTION_TIMEOUT_MS = 15000;
const PROGRESS_INTERVAL_MS = 200;

/** On iOS, the library's promise stays pending after a stop or a resumable interruption. */
export function downloadToFile({
  url,
  destinationPath,
  signal,
  onProgress,
}: DownloadRequest): Promise<{ statusCode: number }> {
  return new Promise((resolve, reject) => {
    const abortError = new Error(
      `download to "${destinationPath}" was aborted`,
    );
    if (signal.aborted) {
      reject(abortError);
      return;
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only when `begin` is set.
      begin: () => onProgress(0, null),
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(bytesWritten, contentLength > 0 ? contentLength : null),
      resumable: () =>
        reject(new Error(`download to "${destinationPath}" was interrupted`)),
    });
    signal.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(abortError);
    });
    promise.then(({ statusCode }) => resolve({ statusCode }), reject);
  });
}
