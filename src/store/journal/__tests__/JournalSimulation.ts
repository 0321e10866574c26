/** Runs journal operations under injected failures, and tracks what storage may then hold. */
import {
  createTestDraft,
  createTestEntry,
} from '../../../../test/factories/journalEntry';
import {
  createBackupArchive,
  createFakeStorage,
  launchStore,
  NO_PROGRESS,
} from '../../../../test/support/testStore';
import { createPhotoFileName } from '../../../services/journalPhotoService';
import type { JournalEntry } from '../../../types/journal';
import { flushStorage } from '../../storageStatusSlice';
import type { AppStore } from '../../types';
import { restoreBackup } from '../backupThunks';
import { cleanUpJournalFiles } from '../cleanUpJournalFiles';
import {
  deleteEntry,
  discardDraft,
  saveEntry,
  storeDraftPhotos,
  updateDraft,
} from '../entryThunks';
import {
  selectJournalDraft,
  selectJournalEntries,
  selectJournalEntry,
} from '../journalSelectors';
import { UnreliableStorage, type InjectedFailure } from './UnreliableStorage';

export const OPERATION_TYPES = [
  'save',
  'editDraft',
  'discardDraft',
  'delete',
  'backUp',
  'restore',
  'cleanUp',
] as const;

export interface Operation {
  type: (typeof OPERATION_TYPES)[number];
  /** Indexes the ids used so far; an index past them creates an entry. */
  entryIndex: number;
  addedPhotoCount: number;
  removedPhotoCount: number;
  failure: InjectedFailure | null;
}

const ARCHIVE_PATH = '/external/backup.zip';

/** Identifies one version of an entry; every edit has unique text. */
export function getVersionKey(
  entry: Pick<JournalEntry, 'text' | 'photoUris'> | undefined,
): string {
  return entry ? JSON.stringify([entry.text, entry.photoUris]) : 'absent';
}

export class JournalSimulation {
  readonly storage = createFakeStorage();
  /** By entry id: the last version reported as stored, and those attempted since. */
  readonly allowedVersions = new Map<string, string[]>();
  store!: AppStore;
  private process = new UnreliableStorage(this.storage);
  private sourcePaths: Record<string, string> = {};
  private backedUpEntries: JournalEntry[] | null = null;
  private editCount = 0;

  async relaunchApp(): Promise<void> {
    const { fileSystem } = this.storage;
    this.process.terminateProcess();
    await new Promise(resolve => setImmediate(resolve));
    await fileSystem.deletePath(fileSystem.cacheDirectory);
    this.sourcePaths = {};
    this.process = new UnreliableStorage(this.storage);
    this.store = await launchStore(this.process.dependencies);
    await this.store.dispatch(cleanUpJournalFiles());
  }

  /** A failure can outlast its operation. Rethrows any error that was not injected. */
  async runOperation(operation: Operation): Promise<void> {
    if (operation.failure) {
      this.process.scheduleFailure(operation.failure);
    }
    await this.dispatchOperation(operation).catch(error => {
      if (!error.message.startsWith('Injected failure')) {
        throw error;
      }
    });
  }

  private async dispatchOperation(operation: Operation): Promise<unknown> {
    const { dispatch } = this.store;
    const entryId = this.resolveEntryId(operation.entryIndex);
    switch (operation.type) {
      case 'save': {
        const draft = this.createEditedDraft(entryId, operation);
        return this.trackVersions(
          [[entryId, getVersionKey(draft.values)]],
          dispatch(saveEntry(draft, this.sourcePaths)),
        );
      }
      case 'editDraft':
        dispatch(updateDraft(this.createEditedDraft(entryId, operation)));
        await dispatch(flushStorage());
        return dispatch(storeDraftPhotos(this.sourcePaths));
      case 'discardDraft':
        return dispatch(discardDraft(entryId));
      case 'delete':
        return this.trackVersions(
          [[entryId, getVersionKey(undefined)]],
          dispatch(deleteEntry(entryId)),
        );
      case 'backUp':
        return this.createBackup();
      case 'restore':
        return this.restoreLastBackup();
      case 'cleanUp':
        return dispatch(cleanUpJournalFiles());
    }
  }

  private resolveEntryId(entryIndex: number): string {
    const entryId =
      [...this.allowedVersions.keys()][entryIndex] ?? createTestEntry().id;
    if (!this.allowedVersions.has(entryId)) {
      this.allowedVersions.set(entryId, [getVersionKey(undefined)]);
    }
    return entryId;
  }

  /** Each new photo's content is its own file name. */
  private createEditedDraft(
    entryId: string,
    { addedPhotoCount, removedPhotoCount }: Operation,
  ) {
    const { fileSystem } = this.storage;
    const state = this.store.getState();
    const entry =
      selectJournalEntry(state, entryId) ?? createTestEntry({ id: entryId });
    const { values } =
      selectJournalDraft(state, entryId) ?? createTestDraft(entry);
    const addedPhotoUris = Array.from({ length: addedPhotoCount }, () =>
      createPhotoFileName(entryId),
    );
    for (const fileName of addedPhotoUris) {
      this.sourcePaths[fileName] = `${fileSystem.cacheDirectory}/${fileName}`;
      fileSystem.writeFile(this.sourcePaths[fileName], fileName);
    }
    this.editCount += 1;
    return createTestDraft(entry, {
      text: `Edit ${this.editCount}`,
      photoUris: [
        ...values.photoUris.slice(removedPhotoCount),
        ...addedPhotoUris,
      ].slice(-6),
    });
  }

  private async trackVersions(
    versions: Array<[string, string]>,
    result: Promise<unknown>,
  ): Promise<void> {
    versions.forEach(([id, version]) =>
      this.allowedVersions.get(id)?.push(version),
    );
    await result;
    versions.forEach(([id, version]) =>
      this.allowedVersions.set(id, [version]),
    );
  }

  private async createBackup(): Promise<void> {
    const { fileSystem } = this.storage;
    fileSystem.writeFile(
      ARCHIVE_PATH,
      await createBackupArchive(this.store, fileSystem),
    );
    this.backedUpEntries = selectJournalEntries(this.store.getState());
  }

  private async restoreLastBackup(): Promise<void> {
    if (!this.backedUpEntries) {
      return;
    }
    const state = this.store.getState();
    const newerEntries = this.backedUpEntries.filter(
      ({ id, updatedAt }) =>
        updatedAt > (selectJournalEntry(state, id)?.updatedAt ?? ''),
    );
    await this.trackVersions(
      newerEntries.map(entry => [entry.id, getVersionKey(entry)]),
      this.store.dispatch(restoreBackup(ARCHIVE_PATH, NO_PROGRESS)),
    );
  }
}
