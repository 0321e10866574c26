/** The member names of a backup archive, and the split of a large journal over several archives. */
import { BACKUP_LIMITS } from '../../types/backup';
import type { JournalEntry } from '../../types/journal';

export const MANIFEST_MEMBER_NAME = 'manifest.json';
export const ENTRIES_PER_MEMBER = 100;

/** Leaves a tenth of each limit for the manifest and quarantined records. */
const MAX_PART_BYTES = 0.9 * BACKUP_LIMITS.maxArchiveBytes;
const MAX_PART_MEMBER_COUNT = 0.9 * BACKUP_LIMITS.maxMemberCount;
/** Covers an entry's fields other than text, and the ZIP headers of its photos. */
const ENTRY_OVERHEAD_BYTES = 4096;

export function getEntriesMemberName(batchIndex: number): string {
  return `entries/${String(batchIndex + 1).padStart(4, '0')}.json`;
}

export function isEntriesMemberName(name: string): boolean {
  return /^entries\/\d+\.json$/.test(name);
}

export function getPhotoMemberName(fileName: string): string {
  return `photos/${fileName}`;
}

/** True for a name that an extractor could resolve outside its output directory. */
export function isUnsafeMemberName(name: string): boolean {
  return /^([/\\]|[a-z]:)|\0/i.test(name) || name.split(/[/\\]/).includes('..');
}

export function estimateEntryBytes(
  entry: JournalEntry,
  photoSizes: ReadonlyMap<string, number>,
): number {
  return entry.photoUris.reduce(
    (total, fileName) => total + (photoSizes.get(fileName) ?? 0),
    ENTRY_OVERHEAD_BYTES + 3 * entry.text.length,
  );
}

/** Splits `entries` into at least one part, each within the limits of one archive. */
export function partitionEntries(
  entries: readonly JournalEntry[],
  photoSizes: ReadonlyMap<string, number>,
): JournalEntry[][] {
  const parts: JournalEntry[][] = [[]];
  let partBytes = 0;
  let partMemberCount = 0;
  for (const entry of entries) {
    const entryBytes = estimateEntryBytes(entry, photoSizes);
    if (
      partBytes + entryBytes > MAX_PART_BYTES ||
      partMemberCount > MAX_PART_MEMBER_COUNT
    ) {
      parts.push([]);
      partBytes = 0;
      partMemberCount = 0;
    }
    parts[parts.length - 1].push(entry);
    partBytes += entryBytes;
    partMemberCount += entry.photoUris.length + 1 / ENTRIES_PER_MEMBER;
  }
  return parts;
}
