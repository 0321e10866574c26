/** Builds the Redux store and starts loading its collections. */
import {
  combineReducers,
  configureStore,
  type Reducer,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { TaskQueue } from '../domain/async/TaskQueue';
import type { DeviceAdapters } from '../types/device';
import { favoritesCollection } from './favoritesSlice';
import { forecastsCollection } from './forecastsSlice';
import { identifyAttemptsCollection } from './identifyAttemptsSlice';
import {
  backupMarkersCollection,
  journalCollection,
  journalDraftsCollection,
} from './journal/journalCollections';
import { CollectionRegistry } from './persistence/CollectionRegistry';
import { settingsCollection } from './settingsSlice';
import {
  acknowledgedQuarantineCollection,
  writeFailuresSlice,
} from './storageStatusSlice';
import type { AppStore, RootState, ThunkDependencies } from './types';

export type StoreDependencies = Pick<
  DeviceAdapters,
  'keyValueStorage' | 'fileSystem'
>;

function createRootReducer(registry: CollectionRegistry): Reducer<RootState> {
  // Collections load in this order, and the first render waits for settings.
  return combineReducers({
    settings: registry.createPersistedReducer(settingsCollection),
    favorites: registry.createPersistedReducer(favoritesCollection),
    forecasts: registry.createPersistedReducer(forecastsCollection),
    identifyAttempts: registry.createPersistedReducer(
      identifyAttemptsCollection,
    ),
    acknowledgedQuarantine: registry.createPersistedReducer(
      acknowledgedQuarantineCollection,
    ),
    journalDrafts: registry.createPersistedReducer(journalDraftsCollection),
    journal: registry.createPersistedReducer(journalCollection),
    backupMarkers: registry.createPersistedReducer(backupMarkersCollection),
    writeFailures: writeFailuresSlice.reducer,
  });
}

export function createAppStore({
  keyValueStorage,
  fileSystem,
}: StoreDependencies): AppStore {
  const registry = new CollectionRegistry(
    keyValueStorage,
    (collectionName, isSuccessful) =>
      store.dispatch(
        writeFailuresSlice.actions.recordWriteResult({
          collectionName,
          isSuccessful,
        }),
      ),
  );
  const extraArgument: ThunkDependencies = {
    fileSystem,
    journalQueue: new TaskQueue(),
    loadCollection: name => registry.getEngine(name).loadRecords(),
    flushCollection: async name => {
      await persistor.flush();
      await registry.getEngine(name).flushWrites();
    },
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(registry),
    // Both development checks traverse the whole journal on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor: Persistor = persistStore(store);
  return store;
}
