/** Validates a backup archive and extracts its photos. */
import { sum } from 'd3-array';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import {
  getPhotoMemberName,
  isEntriesMemberName,
  isUnsafeMemberName,
  MANIFEST_MEMBER_NAME,
} from '../../domain/backup/archiveLayout';
import {
  assertEnoughSpace,
  assertNotAborted,
  assertWithinLimit,
  BackupError,
  type BackupErrorCode,
} from '../../domain/backup/BackupError';
import {
  BACKUP_LIMITS,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupManifestSchema,
  type BackupManifest,
  type ProgressOptions,
} from '../../types/backup';
import type { Favorite } from '../../types/favorite';
import { journalEntrySchema, type JournalEntry } from '../../types/journal';
import type { FileSystemAdapter } from '../../types/storage';
import { readPhotoSizes, writePhoto } from '../journalPhotoService';
import { openZipFile, type ZipMember } from './zipReader';

type ZipMembers = ReadonlyMap<string, ZipMember>;

interface Backup {
  entries: JournalEntry[];
  favorites: Favorite[];
  /** Keyed by photo file name. */
  photos: ZipMembers;
}

const entryBatchSchema = z.array(journalEntrySchema);

function validateMembers(members: ZipMembers): void {
  let extractedBytes = 0;
  for (const [name, member] of members) {
    if (isUnsafeMemberName(name)) {
      throw new BackupError('unsafePath', `Unsafe member name: ${name}`);
    }
    extractedBytes += member.sizeBytes;
  }
  assertWithinLimit(
    'extractedBytes',
    extractedBytes,
    BACKUP_LIMITS.maxArchiveBytes,
  );
}

function parseJson<Value>(
  bytes: Uint8Array,
  schema: z.ZodType<Value>,
  errorCode: BackupErrorCode,
): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    throw new BackupError(errorCode, `Invalid JSON member: ${error}`);
  }
}

async function readManifest(members: ZipMembers): Promise<BackupManifest> {
  const bytes = await members.get(MANIFEST_MEMBER_NAME)?.readBytes();
  if (!bytes) {
    throw new BackupError('unknownFormat', `Missing ${MANIFEST_MEMBER_NAME}`);
  }
  const { version } = parseJson(bytes, backupHeaderSchema, 'unknownFormat');
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      'unsupportedVersion',
      `version must be at most ${BACKUP_VERSION}, received ${version}`,
    );
  }
  return parseJson(bytes, backupManifestSchema, 'corrupt');
}

async function readEntries(
  members: ZipMembers,
  entryCount: number,
): Promise<JournalEntry[]> {
  const entries: JournalEntry[] = [];
  for (const [name, member] of members) {
    if (isEntriesMemberName(name)) {
      const bytes = await member.readBytes();
      entries.push(...parseJson(bytes, entryBatchSchema, 'corrupt'));
    }
  }
  const uniqueCount = new Set(entries.map(entry => entry.id)).size;
  if (entries.length !== entryCount || uniqueCount !== entryCount) {
    throw new BackupError(
      'corrupt',
      `Expected ${entryCount} entries, found ${entries.length} with ${uniqueCount} unique ids`,
    );
  }
  return entries;
}

/** Rejects with a BackupError unless the archive's structure and records are valid. */
export async function openBackup(
  fileSystem: FileSystemAdapter,
  path: string,
): Promise<Backup> {
  const members = await openZipFile(fileSystem, path);
  validateMembers(members);
  const { entryCount, favorites } = await readManifest(members);
  const entries = await readEntries(members, entryCount);
  const photos = new Map<string, ZipMember>();
  for (const fileName of entries.flatMap(entry => entry.photoUris)) {
    const member = members.get(getPhotoMemberName(fileName));
    if (!member) {
      throw new BackupError('corrupt', `Missing photo ${fileName}`);
    }
    photos.set(fileName, member);
  }
  return { entries, favorites, photos };
}

/** Verifies every photo of `backup`, and stores those in `fileNames` that are not yet stored. */
export async function extractPhotos(
  fileSystem: FileSystemAdapter,
  { photos }: Backup,
  fileNames: readonly string[],
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const storedPhotoSizes = await readPhotoSizes(fileSystem);
  const newFileNames = new Set(
    fileNames.filter(fileName => !storedPhotoSizes.has(fileName)),
  );
  assertEnoughSpace(
    sum(newFileNames, fileName => photos.get(fileName)?.sizeBytes),
    await fileSystem.getFreeBytes(),
  );
  let verifiedCount = 0;
  for (const [fileName, member] of photos) {
    const bytes = await member.readBytes();
    if (newFileNames.has(fileName)) {
      await writePhoto(fileSystem, fileName, temporaryPath =>
        fileSystem.appendBytes(temporaryPath, bytes),
      );
    }
    assertNotAborted(signal);
    verifiedCount += 1;
    onProgress(verifiedCount / photos.size);
  }
}
