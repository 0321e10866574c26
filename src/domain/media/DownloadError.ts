/** Why a download failed. The message never contains the URL, which may hold a key. */
export type DownloadErrorCode =
  | 'aborted'
  | 'network'
  | 'stalled'
  | 'httpStatus'
  | 'invalidContent'
  | 'storage';

export class DownloadError extends Error {
  constructor(readonly code: DownloadErrorCode, message: string) {
    super(message);
    this.name = 'DownloadError';
  }
}
