/** A backup or restore that stopped for a reason that the user can be told. */
export type BackupErrorCode =
  | 'unknownFormat'
  | 'corrupt'
  | 'unsupportedVersion'
  | 'unsafePath'
  | 'limitExceeded'
  | 'insufficientSpace'
  | 'aborted';

export class BackupError extends Error {
  constructor(readonly code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
  }
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new BackupError('aborted', 'signal was aborted');
  }
}

export function assertWithinLimit(
  name: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new BackupError(
      'limitExceeded',
      `${name} must be at most ${limit}, received ${value}`,
    );
  }
}

export function assertEnoughSpace(
  requiredBytes: number,
  freeBytes: number,
): void {
  if (requiredBytes > freeBytes) {
    throw new BackupError(
      'insufficientSpace',
      `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`,
    );
  }
}
