import {
  createFakeStorage,
  readStoredState,
} from '../../../test/support/testStore';
import { createAppStore } from '../createAppStore';
import { selectFavoriteParkIds, toggleFavorite } from '../favoritesSlice';
import { INITIAL_READ_TIMEOUT_MS } from '../persistence/ReadTimeoutStorage';
import { selectIsLoadingSettings } from '../settingsSlice';
import { retryStorage, selectStorageError } from '../storageStatusSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function launchWithPausedRead(operation: 'getAllKeys' | 'getMany') {
  const storage = createFakeStorage({
    favorites: [{ parkId: 'za-kruger', addedAt: '2025-01-01T00:00:00.000Z' }],
  });
  const resumeRead = storage.keyValueStorage.pauseOperation(operation);
  return { storage, resumeRead, store: createAppStore(storage) };
}

describe('a favorite toggled during a slow first read', () => {
  async function toggleDuringRead(readDurationMs: number) {
    const { storage, store, resumeRead } = launchWithPausedRead('getAllKeys');
    store.dispatch(toggleFavorite('us-yellowstone'));
    await jest.advanceTimersByTimeAsync(readDurationMs);
    resumeRead();
    await jest.advanceTimersByTimeAsync(100);
    return { storage, store };
  }

  it('is stored with the old favorite when the read ends in time', async () => {
    const { storage } = await toggleDuringRead(INITIAL_READ_TIMEOUT_MS - 1000);
    expect(selectFavoriteParkIds(await readStoredState(storage))).toEqual(
      new Set(['za-kruger', 'us-yellowstone']),
    );
  });

  it('reports a failed load when the read times out', async () => {
    const { store } = await toggleDuringRead(INITIAL_READ_TIMEOUT_MS);
    expect(selectStorageError(store.getState())).toBe('loadFailed');
  });

  it('causes no write when the read times out', async () => {
    const { storage } = await toggleDuringRead(INITIAL_READ_TIMEOUT_MS);
    expect(storage.keyValueStorage.writtenByteCount).toBe(0);
  });

  it('is stored with the old favorite after a timeout and a retry', async () => {
    const { storage, store } = await toggleDuringRead(INITIAL_READ_TIMEOUT_MS);
    await store.dispatch(retryStorage());
    expect(selectFavoriteParkIds(await readStoredState(storage))).toEqual(
      new Set(['za-kruger', 'us-yellowstone']),
    );
  });
});

describe('the settings', () => {
  it('do not wait for a slow key listing', async () => {
    const { store } = launchWithPausedRead('getAllKeys');
    await jest.advanceTimersByTimeAsync(100);
    expect(selectIsLoadingSettings(store.getState())).toBe(false);
  });

  it('stop blocking the first render when their read times out', async () => {
    const { store } = launchWithPausedRead('getMany');
    await jest.advanceTimersByTimeAsync(INITIAL_READ_TIMEOUT_MS);
    expect(selectIsLoadingSettings(store.getState())).toBe(false);
  });
});

it('loads on a retry from storage that always exceeds the initial timeout', async () => {
  const readDurationMs = 1.5 * INITIAL_READ_TIMEOUT_MS;
  const storage = createFakeStorage();
  jest
    .spyOn(storage.keyValueStorage, 'getAllKeys')
    .mockImplementation(
      () =>
        new Promise(resolve => setTimeout(() => resolve([]), readDurationMs)),
    );
  const store = createAppStore(storage);
  await jest.advanceTimersByTimeAsync(readDurationMs);
  store.dispatch(retryStorage());
  await jest.advanceTimersByTimeAsync(readDurationMs + 100);
  expect(selectStorageError(store.getState())).toBeNull();
});
