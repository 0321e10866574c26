/** A key that changes when another tab saves or deletes the entry, so that a stale form reloads instead of overwriting it. */
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectJournalEntry } from '../store/journal/journalSelectors';

export function useEntryFormKey(entryId: string): string | undefined {
  const isFocused = useIsFocused();
  const updatedAt = useAppSelector(
    state => selectJournalEntry(state, entryId)?.updatedAt,
  );
  const [formKey, setFormKey] = useState(updatedAt);

  if (!isFocused && formKey !== updatedAt) {
    setFormKey(updatedAt);
  }
  return formKey;
}
