/** User-facing text for the results and failures of a backup or restore. */
import {
  BACKUP_LIMITS,
  type BackupResult,
  type RestoreResult,
} from '../../types/backup';
import { formatCount } from '../units/formatNumber';
import { BackupError, type BackupErrorCode } from './BackupError';

const MAX_ARCHIVE_GB = BACKUP_LIMITS.maxArchiveBytes / 1e9;
const MAX_MEMBER_MB = BACKUP_LIMITS.maxMemberBytes / 1e6;
const MAX_FILES = formatCount(BACKUP_LIMITS.maxMemberCount, 'file');

const ERROR_MESSAGES: Record<BackupErrorCode, string> = {
  unknownFormat: 'This file is not a Pugmark backup.',
  corrupt: 'This backup is damaged or incomplete. Try another copy of it.',
  unsupportedVersion:
    'This backup comes from a newer version of Pugmark. Update the app, then try again.',
  unsafePath:
    'This file holds unsafe file paths, which a Pugmark backup never does.',
  limitExceeded: `This file is past the limits for a backup: ${MAX_ARCHIVE_GB} GB in all, ${MAX_FILES}, and ${MAX_MEMBER_MB} MB for each.`,
  insufficientSpace:
    'This phone does not have enough free space. Free some, then try again.',
  aborted: 'You stopped it.',
};
const STORAGE_ERROR_MESSAGE =
  'The phone’s storage could not be read or written. Check that it has free space, then try again.';

export function describeBackupError(error: unknown): string {
  const message =
    error instanceof BackupError
      ? ERROR_MESSAGES[error.code]
      : STORAGE_ERROR_MESSAGE;
  return `${message} Your journal has not changed.`;
}

export function describeBackupResult(result: BackupResult): string {
  const { entryCount, archiveCount, missingPhotoCount } = result;
  const sentences = [`Backed up ${formatCount(entryCount, 'note')}.`];
  if (archiveCount > 1) {
    sentences.push(
      `The backup has ${archiveCount} parts: keep them all, and restore each in turn.`,
    );
  }
  if (missingPhotoCount > 0) {
    sentences.push(
      `It leaves out ${formatCount(
        missingPhotoCount,
        'photo',
      )} that could not be found on this phone.`,
    );
  }
  sentences.push('Keep a copy somewhere other than this phone.');
  return sentences.join(' ');
}

export function describeRestoreResult(result: RestoreResult): string {
  const counts: Array<[number, string, string]> = [
    [result.addedCount, 'note', 'added'],
    [result.updatedCount, 'note', 'updated'],
    [result.unchangedCount, 'note', 'already up to date'],
    [result.addedFavoriteCount, 'favorite park', 'added'],
  ];
  const phrases = counts
    .filter(([count]) => count > 0)
    .map(([count, noun, outcome]) => `${formatCount(count, noun)} ${outcome}`);
  return phrases.length > 0
    ? `${phrases.join(', ')}.`
    : 'This backup holds no notes.';
}
