/** Every download: written under a temporary name, verified, and only then moved to its destination. */
import { DownloadError } from '../domain/media/DownloadError';
import type { DownloadRequest, FileSystemAdapter } from '../types/storage';

export interface VerifiedDownloadRequest
  extends Pick<DownloadRequest, 'url' | 'destinationPath'> {
  /** A longer response is aborted. */
  maxSizeBytes: number;
  /** Resolves whether the non-empty temporary file has the expected content. */
  verifyFile(path: string, sizeBytes: number): Promise<boolean>;
  signal?: AbortSignal;
  onProgress?: DownloadRequest['onProgress'];
}

export const STALL_TIMEOUT_MS = 20_000;
/** A transfer that fails with less free space than this is reported as a storage error. */
const MIN_FREE_BYTES = 1_000_000;
/** Temporary files with another prefix belong to an earlier launch. */
const TEMPORARY_NAME_PREFIX = `${Date.now()}-`;

let temporaryFileCount = 0;

function getTemporaryDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.cacheDirectory}/downloads`;
}

/** The timer is needed because an interrupted iOS download may never settle. */
async function transferFile(
  fileSystem: FileSystemAdapter,
  { url, maxSizeBytes, signal, onProgress }: VerifiedDownloadRequest,
  temporaryPath: string,
): Promise<{ statusCode: number }> {
  const controller = new AbortController();
  let abortError: DownloadError | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function abortTransfer(error: DownloadError): void {
    abortError ??= error;
    controller.abort();
  }
  function handleAbort(): void {
    abortTransfer(new DownloadError('aborted', 'signal was aborted'));
  }
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () =>
        abortTransfer(
          new DownloadError(
            'stalled',
            `no bytes arrived for ${STALL_TIMEOUT_MS} ms`,
          ),
        ),
      STALL_TIMEOUT_MS,
    );
  }
  function handleProgress(
    receivedBytes: number,
    totalBytes: number | null,
  ): void {
    restartStallTimer();
    onProgress?.(receivedBytes, totalBytes);
    if (receivedBytes > maxSizeBytes) {
      abortTransfer(
        new DownloadError(
          'invalidContent',
          `response exceeds maxSizeBytes of ${maxSizeBytes}`,
        ),
      );
    }
  }

  if (signal?.aborted) {
    throw new DownloadError('aborted', 'signal was aborted before the request');
  }
  signal?.addEventListener('abort', handleAbort);
  restartStallTimer();
  try {
    return await fileSystem.downloadFile({
      url,
      destinationPath: temporaryPath,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch {
    if (abortError) {
      throw abortError;
    }
    const freeBytes = await fileSystem.getFreeBytes();
    throw freeBytes < MIN_FREE_BYTES
      ? new DownloadError(
          'storage',
          `transfer failed with ${freeBytes} bytes free`,
        )
      : new DownloadError('network', 'connection failed or was interrupted');
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', handleAbort);
  }
}

/**
 * `destinationPath` must name its content: a file that is already there is kept.
 * Rejects with a DownloadError, and then leaves no file behind.
 */
export async function downloadVerifiedFile(
  fileSystem: FileSystemAdapter,
  request: VerifiedDownloadRequest,
): Promise<void> {
  const { destinationPath, maxSizeBytes, verifyFile } = request;
  const temporaryDirectory = getTemporaryDirectory(fileSystem);
  temporaryFileCount += 1;
  const temporaryPath = `${temporaryDirectory}/${TEMPORARY_NAME_PREFIX}${temporaryFileCount}`;
  try {
    await fileSystem.createDirectory(temporaryDirectory);
    const { statusCode } = await transferFile(
      fileSystem,
      request,
      temporaryPath,
    );
    if (statusCode !== 200) {
      throw new DownloadError(
        'httpStatus',
        `statusCode must be 200, received ${statusCode}`,
      );
    }
    const sizeBytes = await fileSystem.getFileSize(temporaryPath);
    if (sizeBytes === null) {
      throw new DownloadError('storage', 'the response was not stored');
    }
    if (
      sizeBytes === 0 ||
      sizeBytes > maxSizeBytes ||
      !(await verifyFile(temporaryPath, sizeBytes))
    ) {
      throw new DownloadError(
        'invalidContent',
        `response of ${sizeBytes} bytes failed verification`,
      );
    }
    await fileSystem.createDirectory(
      destinationPath.slice(0, destinationPath.lastIndexOf('/')),
    );
    if ((await fileSystem.getFileSize(destinationPath)) === null) {
      await fileSystem.moveFile(temporaryPath, destinationPath);
    }
  } catch (error) {
    throw error instanceof DownloadError
      ? error
      : new DownloadError('storage', String(error));
  } finally {
    await fileSystem.deletePath(temporaryPath).catch(console.warn);
  }
}

/** Deletes the partial files of a launch that was killed. Running downloads are not affected. */
export async function deleteInterruptedDownloads(
  fileSystem: FileSystemAdapter,
): Promise<void> {
  const directory = getTemporaryDirectory(fileSystem);
  for (const { name } of await fileSystem.listFiles(directory)) {
    if (!name.startsWith(TEMPORARY_NAME_PREFIX)) {
      await fileSystem.deletePath(`${directory}/${name}`);
    }
  }
}
