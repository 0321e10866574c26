/** Every journal entry, newest first. */
import { useAppSelector } from '../store/hooks';
import { selectJournalEntries } from '../store/journal/journalSelectors';
import type { JournalEntry } from '../types/journal';

export function useJournalEntries(): readonly JournalEntry[] {
  return useAppSelector(selectJournalEntries);
}
