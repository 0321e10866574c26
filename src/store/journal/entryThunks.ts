/** Saves and deletes journal entries and their drafts, with their photo files. */
import { convertFormValuesToContent } from '../../domain/journal/journalForm';
import {
  copyPhotos,
  type PhotoSourcePaths,
} from '../../services/journalPhotoService';
import {
  journalEntrySchema,
  type JournalDraft,
  type JournalEntry,
} from '../../types/journal';
import type { AppThunk } from '../types';
import {
  backupMarkersCollection,
  journalDraftsCollection,
} from './journalCollections';
import { selectJournalDraft, selectJournalEntry } from './journalSelectors';
import { commitEntries, deleteUnreferencedPhotos } from './journalTransactions';

function createJournalEntry(
  { entryId, values }: JournalDraft,
  previousEntry: JournalEntry | undefined,
): JournalEntry {
  // A restore keeps the later updatedAt, so it must grow even if the clock is set back.
  const minTimeMs = previousEntry ? Date.parse(previousEntry.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(Date.now(), minTimeMs)).toISOString();
  return journalEntrySchema.parse({
    ...convertFormValuesToContent(values),
    id: entryId,
    createdAt: previousEntry?.createdAt ?? updatedAt,
    updatedAt,
  });
}

/** Returns the removed draft's photo file names. */
function removeDraft(entryId: string): AppThunk<string[]> {
  return (dispatch, getState) => {
    const draft = selectJournalDraft(getState(), entryId);
    dispatch(journalDraftsCollection.removeRecords([entryId]));
    return draft?.values.photoUris ?? [];
  };
}

/** Stores or deletes the entry, then removes its draft and the photos that it no longer uses. */
function replaceEntry(
  entryId: string,
  entry: JournalEntry | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousPhotoUris =
      selectJournalEntry(getState(), entryId)?.photoUris ?? [];
    await dispatch(commitEntries(new Map([[entryId, entry]])));
    const draftPhotoUris = dispatch(removeDraft(entryId));
    await dispatch(
      deleteUnreferencedPhotos([...draftPhotoUris, ...previousPhotoUris]),
    );
  };
}

export function updateDraft(draft: JournalDraft): AppThunk {
  return (dispatch, getState, { journalQueue }) => {
    const previousDraft = selectJournalDraft(getState(), draft.entryId);
    const removedPhotoUris = (previousDraft?.values.photoUris ?? []).filter(
      fileName => !draft.values.photoUris.includes(fileName),
    );
    dispatch(journalDraftsCollection.upsertRecords({ [draft.entryId]: draft }));
    if (removedPhotoUris.length > 0) {
      journalQueue.enqueueTask(() =>
        dispatch(deleteUnreferencedPhotos(removedPhotoUris)),
      );
    }
  };
}

/** Copies a draft's new photos out of temporary storage, so that they survive a relaunch. */
export function storeDraftPhotos(
  sourcePaths: PhotoSourcePaths,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileSystem, journalQueue }) =>
    journalQueue.enqueueTask(() =>
      copyPhotos(fileSystem, Object.keys(sourcePaths), sourcePaths),
    );
}

export function discardDraft(entryId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { journalQueue }) => {
    const photoUris = dispatch(removeDraft(entryId));
    return journalQueue.enqueueTask(() =>
      dispatch(deleteUnreferencedPhotos(photoUris)),
    );
  };
}

/** Resolves only when the entry and all its photos are stored. A failure keeps the draft. */
export function saveEntry(
  draft: JournalDraft,
  sourcePaths: PhotoSourcePaths,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { fileSystem, journalQueue }) =>
    journalQueue.enqueueTask(async () => {
      dispatch(updateDraft(draft));
      const previousEntry = selectJournalEntry(getState(), draft.entryId);
      const entry = createJournalEntry(draft, previousEntry);
      const addedPhotoUris = entry.photoUris.filter(
        fileName => !previousEntry?.photoUris.includes(fileName),
      );
      await copyPhotos(fileSystem, addedPhotoUris, sourcePaths);
      await dispatch(replaceEntry(entry.id, entry));
    });
}

export function deleteEntry(entryId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { journalQueue }) =>
    journalQueue.enqueueTask(async () => {
      await dispatch(replaceEntry(entryId, undefined));
      dispatch(backupMarkersCollection.removeRecords([entryId]));
    });
}
