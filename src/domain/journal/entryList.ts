/** Orders, filters and summarizes journal entries. */
import type { JournalEntry } from '../../types/journal';

export function sortEntriesNewestFirst(
  entries: readonly JournalEntry[],
): JournalEntry[] {
  return entries
    .map(entry => ({ entry, timeMs: Date.parse(entry.observedAt) }))
    .sort(
      (left, right) =>
        right.timeMs - left.timeMs ||
        Date.parse(right.entry.createdAt) - Date.parse(left.entry.createdAt),
    )
    .map(({ entry }) => entry);
}
