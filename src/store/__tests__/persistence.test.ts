import {
  createTestDraft,
  createTestEntry,
} from '../../../test/factories/journalEntry';
import {
  createFakeStorage,
  launchStore,
  readStoredState,
} from '../../../test/support/testStore';
import { selectFavoriteParkIds, toggleFavorite } from '../favoritesSlice';
import { saveEntry, updateDraft } from '../journal/entryThunks';
import { selectJournalEntries } from '../journal/journalSelectors';
import { changeSettings, selectSettings } from '../settingsSlice';
import {
  flushStorage,
  retryStorage,
  selectStorageError,
} from '../storageStatusSlice';

const ENTRY = createTestEntry();

function createPopulatedStorage() {
  return createFakeStorage({
    settings: { unitSystem: 'imperial' },
    favorites: [{ parkId: 'za-kruger', addedAt: '2025-01-01T00:00:00.000Z' }],
    journalEntries: [ENTRY],
  });
}

describe.each([
  {
    failure: 'throws',
    expectedError: 'loadFailed',
    corruptValue: (): string => {
      throw new Error('Injected read failure');
    },
  },
  {
    failure: 'returns truncated JSON',
    expectedError: 'quarantined',
    corruptValue: (text: string) => text.slice(0, -5),
  },
])(
  'a favorite toggled after the first read $failure',
  ({ expectedError, corruptValue }) => {
    async function toggleAfterFailedRead() {
      const storage = createPopulatedStorage();
      const { values } = storage.keyValueStorage;
      const originalValues = Object.fromEntries(values);
      const getManySpy = jest
        .spyOn(storage.keyValueStorage, 'getMany')
        .mockImplementation(async keys =>
          Object.fromEntries(
            keys
              .filter(key => values.has(key))
              .map(key => [key, corruptValue(originalValues[key])]),
          ),
        );
      const store = await launchStore(storage);
      getManySpy.mockRestore();
      store.dispatch(toggleFavorite('us-yellowstone'));
      await store.dispatch(flushStorage());
      return { storage, store, originalValues };
    }

    it('reports the error', async () => {
      const { store } = await toggleAfterFailedRead();
      expect(selectStorageError(store.getState())).toBe(expectedError);
    });

    it('leaves the stored values untouched', async () => {
      const { storage, originalValues } = await toggleAfterFailedRead();
      expect(Object.fromEntries(storage.keyValueStorage.values)).toMatchObject(
        originalValues,
      );
    });

    it('leaves the journal readable at the next launch', async () => {
      const { storage } = await toggleAfterFailedRead();
      expect(selectJournalEntries(await readStoredState(storage))).toEqual([
        ENTRY,
      ]);
    });

    it('clears the error after a successful retry', async () => {
      const { store } = await toggleAfterFailedRead();
      await store.dispatch(retryStorage());
      expect(selectStorageError(store.getState())).toBeNull();
    });

    it('stores the old and the new favorite after a retry', async () => {
      const { storage, store } = await toggleAfterFailedRead();
      await store.dispatch(retryStorage());
      expect(selectFavoriteParkIds(await readStoredState(storage))).toEqual(
        new Set(['za-kruger', 'us-yellowstone']),
      );
    });
  },
);

describe('a failed write', () => {
  async function toggleWithFailedWrite() {
    const storage = createFakeStorage();
    const store = await launchStore(storage);
    storage.keyValueStorage.injectFailure('setMany');
    store.dispatch(toggleFavorite('za-kruger'));
    await store.dispatch(flushStorage());
    storage.keyValueStorage.clearFailures();
    return { storage, store };
  }

  it('is reported', async () => {
    const { store } = await toggleWithFailedWrite();
    expect(selectStorageError(store.getState())).toBe('writeFailed');
  });

  it('is completed by a retry', async () => {
    const { storage, store } = await toggleWithFailedWrite();
    await store.dispatch(retryStorage());
    expect(selectFavoriteParkIds(await readStoredState(storage))).toEqual(
      new Set(['za-kruger']),
    );
  });
});

describe('the 2 MB read limit', () => {
  it('does not affect 500 entries of 5,000 non-Latin characters', async () => {
    const storage = createFakeStorage();
    const store = await launchStore(storage);
    const text = '狐'.repeat(5000);
    for (let index = 0; index < 500; index += 1) {
      await store.dispatch(
        saveEntry(createTestDraft(createTestEntry({ text })), {}),
      );
    }
    const entries = selectJournalEntries(await readStoredState(storage));
    expect(entries.filter(entry => entry.text === text)).toHaveLength(500);
  });

  it('makes an oversized draft a failed write instead of an unreadable value', async () => {
    const store = await launchStore(createFakeStorage());
    store.dispatch(
      updateDraft(createTestDraft(ENTRY, { text: 'x'.repeat(3e6) })),
    );
    await store.dispatch(flushStorage());
    expect(selectStorageError(store.getState())).toBe('writeFailed');
  });
});

describe('settings', () => {
  it('keeps the other stored settings when one is changed after a failed load', async () => {
    const storage = createPopulatedStorage();
    storage.keyValueStorage.injectFailure('getMany');
    const store = await launchStore(storage);
    storage.keyValueStorage.clearFailures();
    store.dispatch(changeSettings({ themeName: 'daylight' }));
    await store.dispatch(retryStorage());
    expect(selectSettings(await readStoredState(storage))).toMatchObject({
      themeName: 'daylight',
      unitSystem: 'imperial',
    });
  });

  it('writes a change without an explicit flush', async () => {
    jest.useFakeTimers();
    const storage = createFakeStorage();
    const store = await launchStore(storage);
    store.dispatch(changeSettings({ themeName: 'daylight' }));
    await jest.advanceTimersByTimeAsync(100);
    jest.useRealTimers();
    expect(selectSettings(await readStoredState(storage)).themeName).toBe(
      'daylight',
    );
  });
});
