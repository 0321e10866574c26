/** Starts the real store on fake storage, without rendering. */
import { Buffer } from 'node:buffer';
import { getPhotoPath } from '../../src/services/journalPhotoService';
import {
  createAppStore,
  type StoreDependencies,
} from '../../src/store/createAppStore';
import { backUpJournal } from '../../src/store/journal/backupThunks';
import {
  COLLECTION_NAMES,
  type AppStore,
  type RootState,
} from '../../src/store/types';
import type { ProgressOptions } from '../../src/types/backup';
import {
  createStoredValues,
  type StoredRecords,
} from '../factories/storedValues';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';

export interface FakeStorage {
  keyValueStorage: FakeKeyValueStorage;
  fileSystem: FakeFileSystem;
}

export const NO_PROGRESS: ProgressOptions = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

export function createFakeStorage(
  records: StoredRecords = {},
  fileSystem = new FakeFileSystem(),
): FakeStorage {
  return {
    keyValueStorage: new FakeKeyValueStorage(createStoredValues(records)),
    fileSystem,
  };
}

export function waitForState(
  store: AppStore,
  isExpected: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      if (isExpected(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

/** Resolves when every collection has loaded or failed. */
export async function launchStore(
  storage: StoreDependencies,
): Promise<AppStore> {
  const store = createAppStore(storage);
  await waitForState(store, state =>
    COLLECTION_NAMES.every(name => state[name].loadStatus !== 'loading'),
  );
  return store;
}

/** The state that the next launch would load. */
export async function readStoredState(
  storage: StoreDependencies,
): Promise<RootState> {
  return (await launchStore(storage)).getState();
}

export function readPhotoTexts(
  fileSystem: FakeFileSystem,
  fileNames: readonly string[],
): string[] {
  return fileNames.map(fileName =>
    Buffer.from(
      fileSystem.readFile(getPhotoPath(fileSystem, fileName)),
    ).toString(),
  );
}

/** Runs a backup and returns the bytes that reach the share sheet. */
export async function createBackupArchive(
  store: AppStore,
  fileSystem: FakeFileSystem,
  options = NO_PROGRESS,
): Promise<Uint8Array> {
  let archivePath = '';
  const sharing = {
    shareContent: async ({ filePaths }: { filePaths: string[] }) => {
      archivePath = filePaths[0];
      return true;
    },
  };
  await store.dispatch(backUpJournal(sharing, options));
  return fileSystem.readFile(archivePath);
}
