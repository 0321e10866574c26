/**
 * The two steps that keep entries and photos consistent through a crash: photos are
 * written before `commitEntries` and deleted after it. Run both inside `journalQueue`.
 */
import {
  getPhotoEntryId,
  getPhotoPath,
} from '../../services/journalPhotoService';
import type { JournalEntry } from '../../types/journal';
import { assertLoaded } from '../storageStatusSlice';
import type { AppThunk, RootState } from '../types';
import { journalCollection } from './journalCollections';
import { selectJournalDraft, selectJournalEntry } from './journalSelectors';

/** Entry id to its new value; undefined deletes the entry. */
type EntryChanges = ReadonlyMap<string, JournalEntry | undefined>;

function applyEntryChanges(changes: EntryChanges): AppThunk {
  return dispatch => {
    const upsertedEntries: Record<string, JournalEntry> = {};
    const removedIds: string[] = [];
    changes.forEach((entry, id) => {
      if (entry) {
        upsertedEntries[id] = entry;
      } else {
        removedIds.push(id);
      }
    });
    if (removedIds.length < changes.size) {
      dispatch(journalCollection.upsertRecords(upsertedEntries));
    }
    if (removedIds.length > 0) {
      dispatch(journalCollection.removeRecords(removedIds));
    }
  };
}

/** Resolves once `changes` are stored. On failure it rolls them back and rejects. */
export function commitEntries(changes: EntryChanges): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushCollection }) => {
    const state = getState();
    assertLoaded(state, 'journal');
    const rollbackChanges = new Map(
      Array.from(changes.keys(), id => [id, selectJournalEntry(state, id)]),
    );
    dispatch(applyEntryChanges(changes));
    try {
      await flushCollection('journal');
    } catch (error) {
      dispatch(applyEntryChanges(rollbackChanges));
      throw error;
    }
  };
}

function isPhotoReferenced(state: RootState, fileName: string): boolean {
  const entryId = getPhotoEntryId(fileName);
  const fileNames = [
    ...(selectJournalEntry(state, entryId)?.photoUris ?? []),
    ...(selectJournalDraft(state, entryId)?.values.photoUris ?? []),
  ];
  return (
    fileNames.includes(fileName) ||
    Object.hasOwn(state.journal.quarantinedRecords, entryId) ||
    Object.hasOwn(state.journalDrafts.quarantinedRecords, entryId)
  );
}

/** Never rejects: a file that stays behind is deleted at a later launch. */
export function deleteUnreferencedPhotos(
  fileNames: readonly string[],
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileSystem, flushCollection }) => {
    try {
      // The state proves that a file is unreferenced only if storage matches it.
      await flushCollection('journal');
      await flushCollection('journalDrafts');
      for (const fileName of fileNames) {
        if (!isPhotoReferenced(getState(), fileName)) {
          await fileSystem.deletePath(getPhotoPath(fileSystem, fileName));
        }
      }
    } catch {
      return;
    }
  };
}
