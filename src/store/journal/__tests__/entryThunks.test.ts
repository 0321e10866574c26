import {
  createTestDraft,
  createTestEntry,
} from '../../../../test/factories/journalEntry';
import {
  createFakeStorage,
  launchStore,
  readPhotoTexts,
  readStoredState,
} from '../../../../test/support/testStore';
import { getPhotoPath } from '../../../services/journalPhotoService';
import { flushStorage } from '../../storageStatusSlice';
import {
  deleteEntry,
  discardDraft,
  saveEntry,
  storeDraftPhotos,
  updateDraft,
} from '../entryThunks';
import { selectJournalDrafts, selectJournalEntries } from '../journalSelectors';
import {
  launchWithNewDraft,
  launchWithStoredEntry,
  listDocumentPaths,
} from './journalStores';

describe('saveEntry', () => {
  it('stores photo copies that outlive the cache directory', async () => {
    const { draft, sourcePaths, storage, fileSystem, store } =
      await launchWithNewDraft();
    await store.dispatch(saveEntry(draft, sourcePaths));
    await fileSystem.deletePath(fileSystem.cacheDirectory);
    const [entry] = selectJournalEntries(await readStoredState(storage));
    expect(readPhotoTexts(fileSystem, entry.photoUris)).toEqual([
      '11111',
      '22222',
    ]);
  });

  it('removes the draft', async () => {
    const { draft, sourcePaths, storage, store } = await launchWithNewDraft();
    await store.dispatch(saveEntry(draft, sourcePaths));
    expect(selectJournalDrafts(await readStoredState(storage))).toEqual([]);
  });

  it('deletes the file of a removed photo', async () => {
    const { entry, fileSystem, store } = await launchWithStoredEntry();
    const photoUris = [entry.photoUris[1]];
    await store.dispatch(saveEntry(createTestDraft(entry, { photoUris }), {}));
    expect(listDocumentPaths(fileSystem)).toEqual([
      getPhotoPath(fileSystem, photoUris[0]),
    ]);
  });

  it('keeps the previous version when the write fails', async () => {
    const { entry, storage, store } = await launchWithStoredEntry();
    storage.keyValueStorage.injectFailure('setMany');
    const draft = createTestDraft(entry, { text: 'Edited' });
    await expect(store.dispatch(saveEntry(draft, {}))).rejects.toThrow(
      'setMany',
    );
    expect(selectJournalEntries(store.getState())).toEqual([entry]);
  });

  it('rejects while the journal is not loaded', async () => {
    const storage = createFakeStorage();
    storage.keyValueStorage.injectFailure('getAllKeys');
    const store = await launchStore(storage);
    await expect(
      store.dispatch(saveEntry(createTestDraft(), {})),
    ).rejects.toThrow('journal.loadStatus must be loaded');
  });

  it('advances updatedAt when the clock is behind the previous edit', async () => {
    const entry = createTestEntry({ updatedAt: '2999-01-01T00:00:00.000Z' });
    const store = await launchStore(
      createFakeStorage({ journalEntries: [entry] }),
    );
    await store.dispatch(saveEntry(createTestDraft(entry), {}));
    expect(selectJournalEntries(store.getState())[0].updatedAt).toBe(
      '2999-01-01T00:00:00.001Z',
    );
  });

  it('writes as many bytes in a large journal as in an empty one', async () => {
    async function countWrittenBytes(entryCount: number) {
      const journalEntries = Array.from({ length: entryCount }, () =>
        createTestEntry(),
      );
      const storage = createFakeStorage({ journalEntries });
      const store = await launchStore(storage);
      await store.dispatch(saveEntry(createTestDraft(), {}));
      return storage.keyValueStorage.writtenByteCount;
    }
    expect(await countWrittenBytes(1000)).toBe(await countWrittenBytes(0));
  });
});

describe('a disk that fills during the second photo copy', () => {
  async function saveOnFullDisk() {
    const context = await launchWithNewDraft();
    const { draft, sourcePaths, fileSystem, store } = context;
    fileSystem.capacityBytes = fileSystem.getUsedBytes() + 7;
    const [result] = await Promise.allSettled([
      store.dispatch(saveEntry(draft, sourcePaths)),
    ]);
    await store.dispatch(flushStorage());
    return { ...context, result };
  }

  it('rejects the save', async () => {
    const { result } = await saveOnFullDisk();
    expect(result.status).toBe('rejected');
  });

  it('stores no entry', async () => {
    const { storage } = await saveOnFullDisk();
    expect(selectJournalEntries(await readStoredState(storage))).toEqual([]);
  });

  it('keeps the draft', async () => {
    const { draft, storage } = await saveOnFullDisk();
    expect(selectJournalDrafts(await readStoredState(storage))).toEqual([
      draft,
    ]);
  });

  it('leaves no file but the complete copy that the draft uses', async () => {
    const { draft, fileSystem } = await saveOnFullDisk();
    expect(listDocumentPaths(fileSystem)).toEqual([
      getPhotoPath(fileSystem, draft.values.photoUris[0]),
    ]);
  });

  it('allows the save once space is freed', async () => {
    const { draft, sourcePaths, fileSystem, store } = await saveOnFullDisk();
    fileSystem.capacityBytes += 100;
    await store.dispatch(saveEntry(draft, sourcePaths));
    expect(readPhotoTexts(fileSystem, draft.values.photoUris)).toEqual([
      '11111',
      '22222',
    ]);
  });
});

describe('a document directory that moves between launches', () => {
  async function relaunchInNewDirectory() {
    const context = await launchWithNewDraft();
    await context.store.dispatch(saveEntry(context.draft, context.sourcePaths));
    context.fileSystem.moveDocumentDirectory('/new-container/Documents');
    const store = await launchStore(context.storage);
    return {
      ...context,
      store,
      entry: selectJournalEntries(store.getState())[0],
    };
  }

  it('still resolves every photo', async () => {
    const { entry, fileSystem } = await relaunchInNewDirectory();
    expect(readPhotoTexts(fileSystem, entry.photoUris)).toEqual([
      '11111',
      '22222',
    ]);
  });

  it('still deletes the photos with their entry', async () => {
    const { entry, fileSystem, store } = await relaunchInNewDirectory();
    await store.dispatch(deleteEntry(entry.id));
    expect(listDocumentPaths(fileSystem)).toEqual([]);
  });
});

describe('deleteEntry', () => {
  it('keeps the photos when the record cannot be removed', async () => {
    const { entry, storage, fileSystem, store } = await launchWithStoredEntry();
    storage.keyValueStorage.injectFailure('removeMany');
    await expect(store.dispatch(deleteEntry(entry.id))).rejects.toThrow(
      'removeMany',
    );
    expect(readPhotoTexts(fileSystem, entry.photoUris)).toEqual([
      'first',
      'second',
    ]);
  });
});

describe('discardDraft', () => {
  it('keeps a saved photo that the draft had removed', async () => {
    const { entry, fileSystem, store } = await launchWithStoredEntry();
    store.dispatch(updateDraft(createTestDraft(entry)));
    store.dispatch(updateDraft(createTestDraft(entry, { photoUris: [] })));
    await store.dispatch(discardDraft(entry.id));
    expect(readPhotoTexts(fileSystem, entry.photoUris)).toEqual([
      'first',
      'second',
    ]);
  });

  it('deletes the photos that only the draft used', async () => {
    const { draft, sourcePaths, fileSystem, store } =
      await launchWithNewDraft();
    store.dispatch(updateDraft(draft));
    await store.dispatch(storeDraftPhotos(sourcePaths));
    await store.dispatch(discardDraft(draft.entryId));
    expect(listDocumentPaths(fileSystem)).toEqual([]);
  });
});
