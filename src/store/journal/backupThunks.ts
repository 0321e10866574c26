/** Backs the journal up through the share sheet, and merges a backup into it. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { assertNotAborted } from '../../domain/backup/BackupError';
import { extractPhotos, openBackup } from '../../services/backup/backupReader';
import {
  getBackupDirectory,
  writeBackup,
} from '../../services/backup/backupWriter';
import type {
  BackupResult,
  ProgressOptions,
  RestoreResult,
} from '../../types/backup';
import type { SharingAdapter } from '../../types/device';
import type { Favorite } from '../../types/favorite';
import type { JournalEntry } from '../../types/journal';
import { favoritesCollection, selectIsFavorite } from '../favoritesSlice';
import {
  assertLoaded,
  flushStorage,
  listQuarantinedIds,
} from '../storageStatusSlice';
import type { AppThunk } from '../types';
import { backupMarkersCollection } from './journalCollections';
import { selectJournalEntries } from './journalSelectors';
import { commitEntries, deleteUnreferencedPhotos } from './journalTransactions';

function markEntriesBackedUp(entries: readonly JournalEntry[]): UnknownAction {
  const markers = entries.map(entry => [
    entry.id,
    { entryUpdatedAt: entry.updatedAt },
  ]);
  return backupMarkersCollection.upsertRecords(Object.fromEntries(markers));
}

/** Resolves with null, and marks nothing, when the user dismisses the share sheet. */
export function backUpJournal(
  sharing: SharingAdapter,
  options: ProgressOptions,
): AppThunk<Promise<BackupResult | null>> {
  return async (dispatch, getState, { fileSystem, journalQueue }) => {
    const backup = await journalQueue.enqueueTask(async () => {
      const state = getState();
      assertLoaded(state, 'journal');
      assertLoaded(state, 'favorites');
      const content = {
        entries: selectJournalEntries(state),
        favorites: Object.values(state.favorites.records),
        quarantinedRecords: Object.fromEntries(
          listQuarantinedIds(state, 'journal').map(id => [
            id,
            state.journal.quarantinedRecords[id],
          ]),
        ),
      };
      try {
        return {
          ...content,
          ...(await writeBackup(fileSystem, content, options)),
        };
      } catch (error) {
        await fileSystem.deletePath(getBackupDirectory(fileSystem));
        throw error;
      }
    });
    const isShared = await sharing.shareContent({
      title: 'Pugmark backup',
      filePaths: backup.archivePaths,
      mimeType: 'application/zip',
    });
    if (!isShared) {
      return null;
    }
    dispatch(markEntriesBackedUp(backup.entries));
    return {
      entryCount: backup.entries.length,
      archiveCount: backup.archivePaths.length,
      missingPhotoCount: backup.missingPhotoCount,
    };
  };
}

/** Returns the number of favorites added. */
function mergeFavorites(favorites: readonly Favorite[]): AppThunk<number> {
  return (dispatch, getState) => {
    const newFavorites = favorites
      .filter(({ parkId }) => !selectIsFavorite(getState(), parkId))
      .map(favorite => [favorite.parkId, favorite]);
    dispatch(
      favoritesCollection.upsertRecords(Object.fromEntries(newFavorites)),
    );
    return newFavorites.length;
  };
}

/** Merges by entry id and keeps the later edit. A failure changes nothing. */
export function restoreBackup(
  archivePath: string,
  options: ProgressOptions,
): AppThunk<Promise<RestoreResult>> {
  return (dispatch, getState, { fileSystem, journalQueue }) =>
    journalQueue.enqueueTask(async () => {
      assertLoaded(getState(), 'journal');
      const backup = await openBackup(fileSystem, archivePath);
      const localEntries = getState().journal.records;
      const addedEntries = backup.entries.filter(({ id }) => !localEntries[id]);
      const knownEntries = backup.entries.filter(({ id }) => localEntries[id]);
      const newerEntries = knownEntries.filter(
        ({ id, updatedAt }) => updatedAt > localEntries[id].updatedAt,
      );
      const identicalEntries = knownEntries.filter(
        ({ id, updatedAt }) => updatedAt === localEntries[id].updatedAt,
      );
      const importedEntries = [...addedEntries, ...newerEntries];
      // Identical entries are included so that a restore replaces their lost photo files.
      const backedUpEntries = [...importedEntries, ...identicalEntries];
      const photoUris = backedUpEntries.flatMap(entry => entry.photoUris);
      const replacedPhotoUris = newerEntries.flatMap(
        ({ id }) => localEntries[id].photoUris,
      );

      try {
        await extractPhotos(fileSystem, backup, photoUris, options);
        assertNotAborted(options.signal);
        await dispatch(
          commitEntries(
            new Map(importedEntries.map(entry => [entry.id, entry])),
          ),
        );
      } finally {
        await dispatch(
          deleteUnreferencedPhotos([...photoUris, ...replacedPhotoUris]),
        );
      }

      dispatch(markEntriesBackedUp(backedUpEntries));
      const addedFavoriteCount = dispatch(mergeFavorites(backup.favorites));
      await dispatch(flushStorage());
      return {
        addedCount: addedEntries.length,
        updatedCount: newerEntries.length,
        unchangedCount: knownEntries.length - newerEntries.length,
        addedFavoriteCount,
      };
    });
}
