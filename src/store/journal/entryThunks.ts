/** Saves and deletes journal entries and their drafts, with their photo files. */
import { convertFormValuesToContent } from '../../domain/journal/journalForm';
import {
  copyPhotos,
  readPhotoSizes,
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
import {
  selectJournalDraft,
  selectJournalDrafts,
  selectJournalEntry,
} from './journalSelectors';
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

/** Removes the draft, then those of its photos and of `otherPhotoUris` that nothing uses. */
function removeDraft(
  entryId: string,
  otherPhotoUris: readonly string[] = [],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const draftPhotoUris =
      selectJournalDraft(getState(), entryId)?.values.photoUris ?? [];
    dispatch(journalDraftsCollection.removeRecords([entryId]));
    return dispatch(
      deleteUnreferencedPhotos([...draftPhotoUris, ...otherPhotoUris]),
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
  return (dispatch, _getState, { journalQueue }) =>
    journalQueue.enqueueTask(() => dispatch(removeDraft(entryId)));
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
      await dispatch(commitEntries(new Map([[entry.id, entry]])));
      await dispatch(removeDraft(entry.id, previousEntry?.photoUris));
    });
}

export function deleteEntry(entryId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { journalQueue }) =>
    journalQueue.enqueueTask(async () => {
      const entry = selectJournalEntry(getState(), entryId);
      await dispatch(commitEntries(new Map([[entryId, undefined]])));
      dispatch(backupMarkersCollection.removeRecords([entryId]));
      await dispatch(removeDraft(entryId, entry?.photoUris));
    });
}

/** Repairs what a crash can leave: orphaned files, and draft photos that were never copied. */
export function reconcilePhotos(): AppThunk<Promise<void>> {
  return (dispatch, getState, { fileSystem, journalQueue }) => {
    const loadedDrafts = selectJournalDrafts(getState());
    return journalQueue.enqueueTask(async () => {
      const photoSizes = await readPhotoSizes(fileSystem);
      for (const draft of loadedDrafts) {
        const { entryId, values } = draft;
        const photoUris = values.photoUris.filter(name => photoSizes.has(name));
        const isUnchanged = selectJournalDraft(getState(), entryId) === draft;
        if (isUnchanged && photoUris.length < values.photoUris.length) {
          dispatch(updateDraft({ entryId, values: { ...values, photoUris } }));
        }
      }
      await dispatch(deleteUnreferencedPhotos([...photoSizes.keys()]));
    });
  };
}
