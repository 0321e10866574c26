/** Runs once per launch to remove what an earlier export, backup or crash left behind. */
import { getBackupDirectory } from '../../services/backup/backupWriter';
import { deleteExportDirectory } from '../../services/exportDirectoryService';
import { readPhotoSizes } from '../../services/journalPhotoService';
import type { JournalDraft } from '../../types/journal';
import type { AppThunk } from '../types';
import { updateDraft } from './entryThunks';
import { selectJournalDraft, selectJournalDrafts } from './journalSelectors';
import { deleteUnreferencedPhotos } from './journalTransactions';

/** Drops draft photos that were never copied, and deletes files that nothing references. */
function reconcilePhotos(
  loadedDrafts: JournalDraft[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileSystem }) => {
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
  };
}

/** Never rejects: whatever fails is attempted again at the next launch. */
export function cleanUpJournalFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileSystem, journalQueue }) => {
    const loadedDrafts = selectJournalDrafts(getState());
    await Promise.allSettled([
      journalQueue.enqueueTask(() => deleteExportDirectory(fileSystem)),
      journalQueue.enqueueTask(() =>
        fileSystem.deletePath(getBackupDirectory(fileSystem)),
      ),
      journalQueue.enqueueTask(() => dispatch(reconcilePhotos(loadedDrafts))),
    ]);
  };
}
