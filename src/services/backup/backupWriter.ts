/** Writes the journal, its photos and the favorites to self-contained ZIP archives. */
import { sum } from 'd3-array';
import { strToU8 } from 'fflate';
import {
  ENTRIES_PER_MEMBER,
  estimateEntryBytes,
  getEntriesMemberName,
  getPhotoMemberName,
  MANIFEST_MEMBER_NAME,
  partitionEntries,
} from '../../domain/backup/archiveLayout';
import {
  assertEnoughSpace,
  assertNotAborted,
} from '../../domain/backup/BackupError';
import { formatDeviceDate } from '../../domain/time/timestamps';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupManifest,
  type ProgressOptions,
} from '../../types/backup';
import type { Favorite } from '../../types/favorite';
import type { JournalEntry } from '../../types/journal';
import type { FileSystemAdapter } from '../../types/storage';
import {
  getPhotoEntryId,
  getPhotoPath,
  readPhotoSizes,
} from '../journalPhotoService';
import { writeZipFile, type ZipMemberSource } from './zipWriter';

interface BackupContent {
  entries: readonly JournalEntry[];
  favorites: Favorite[];
  /** Unreadable stored text by entry id. */
  quarantinedRecords: Readonly<Record<string, string>>;
}

interface WrittenBackup {
  archivePaths: string[];
  missingPhotoCount: number;
}

/** Separate from the export directory, which an export empties even while a backup is running. */
export function getBackupDirectory(fileSystem: FileSystemAdapter): string {
  return `${fileSystem.cacheDirectory}/backups`;
}

function createJsonSource(name: string, value: unknown): ZipMemberSource {
  return {
    name,
    readBytes: async () => strToU8(JSON.stringify(value, null, 2)),
  };
}

function createRecordSources(
  entries: readonly JournalEntry[],
  favorites: Favorite[],
): ZipMemberSource[] {
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    entryCount: entries.length,
    favorites,
  };
  const sources = [createJsonSource(MANIFEST_MEMBER_NAME, manifest)];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_MEMBER) {
    const name = getEntriesMemberName(start / ENTRIES_PER_MEMBER);
    const batch = entries.slice(start, start + ENTRIES_PER_MEMBER);
    sources.push(createJsonSource(name, batch));
  }
  return sources;
}

/** Returns the member sources of each archive. */
function planArchives(
  fileSystem: FileSystemAdapter,
  { entries, favorites, quarantinedRecords }: BackupContent,
  photoSizes: ReadonlyMap<string, number>,
): ZipMemberSource[][] {
  const createPhotoSource = (fileName: string): ZipMemberSource => ({
    name: getPhotoMemberName(fileName),
    readBytes: () =>
      fileSystem.readBytes(
        getPhotoPath(fileSystem, fileName),
        0,
        photoSizes.get(fileName) ?? 0,
      ),
  });
  const archives = partitionEntries(entries, photoSizes).map(part => [
    ...createRecordSources(part, favorites),
    ...part.flatMap(entry => entry.photoUris).map(createPhotoSource),
  ]);
  if (Object.keys(quarantinedRecords).length > 0) {
    const fileNames = [...photoSizes.keys()].filter(fileName =>
      Object.hasOwn(quarantinedRecords, getPhotoEntryId(fileName)),
    );
    archives[0].push(
      createJsonSource('quarantined.json', quarantinedRecords),
      ...fileNames.map(createPhotoSource),
    );
  }
  return archives;
}

/** An entry whose photo file is missing or empty is written without that photo. */
export async function writeBackup(
  fileSystem: FileSystemAdapter,
  content: BackupContent,
  { signal, onProgress }: ProgressOptions,
): Promise<WrittenBackup> {
  const directory = getBackupDirectory(fileSystem);
  await fileSystem.deletePath(directory);
  await fileSystem.createDirectory(directory);
  const allPhotoSizes = await readPhotoSizes(fileSystem);
  const photoSizes = new Map([...allPhotoSizes].filter(([, size]) => size > 0));
  const entries = content.entries.map(entry => ({
    ...entry,
    photoUris: entry.photoUris.filter(fileName => photoSizes.has(fileName)),
  }));
  assertEnoughSpace(
    sum(entries, entry => estimateEntryBytes(entry, photoSizes)),
    await fileSystem.getFreeBytes(),
  );

  const archives = planArchives(
    fileSystem,
    { ...content, entries },
    photoSizes,
  );
  const memberCount = archives.flat().length;
  const date = formatDeviceDate(new Date());
  const archivePaths: string[] = [];
  let writtenCount = 0;
  for (const [index, sources] of archives.entries()) {
    const suffix =
      archives.length > 1 ? `-part-${index + 1}-of-${archives.length}` : '';
    const path = `${directory}/pugmark-backup-${date}${suffix}.zip`;
    await writeZipFile(fileSystem, path, sources, () => {
      assertNotAborted(signal);
      writtenCount += 1;
      onProgress(writtenCount / memberCount);
    });
    archivePaths.push(path);
  }

  const missingPhotoCount = content.entries
    .flatMap(entry => entry.photoUris)
    .filter(fileName => !photoSizes.has(fileName)).length;
  return { archivePaths, missingPhotoCount };
}
