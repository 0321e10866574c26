/** Selectors over journal entries, drafts and backup markers. */
import { createSelector } from '@reduxjs/toolkit';
import { sortEntriesNewestFirst } from '../../domain/journal/entryList';
import type { JournalDraft, JournalEntry } from '../../types/journal';
import { findRecord } from '../persistence/collection';
import { selectIsLoaded } from '../storageStatusSlice';
import type { RootState } from '../types';

export function selectIsJournalLoaded(state: RootState): boolean {
  return (
    selectIsLoaded(state, 'journal') && selectIsLoaded(state, 'journalDrafts')
  );
}

export function selectIsJournalLoading(state: RootState): boolean {
  return (
    state.journal.loadStatus === 'loading' ||
    state.journalDrafts.loadStatus === 'loading'
  );
}

export function selectJournalEntry(
  state: RootState,
  entryId: string,
): JournalEntry | undefined {
  return findRecord(state.journal, entryId);
}

export function selectJournalDraft(
  state: RootState,
  entryId: string,
): JournalDraft | undefined {
  return findRecord(state.journalDrafts, entryId);
}

export const selectJournalEntries = createSelector(
  (state: RootState) => state.journal.records,
  records => sortEntriesNewestFirst(Object.values(records)),
);

export const selectJournalDrafts = createSelector(
  (state: RootState) => state.journalDrafts.records,
  records => Object.values(records),
);

/** Counts entries whose current version is in no backup; 0 while the markers load. */
export const selectNotBackedUpCount = createSelector(
  (state: RootState) => state.journal.records,
  (state: RootState) => state.backupMarkers.records,
  (state: RootState) => state.backupMarkers.loadStatus === 'loading',
  (entries, markers, isLoading) =>
    isLoading
      ? 0
      : Object.values(entries).filter(
          entry => markers[entry.id]?.entryUpdatedAt !== entry.updatedAt,
        ).length,
);
