/** Connects each collection's reducer to its storage engine through redux-persist. */
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../../types/storage';
import type {
  Collection,
  CollectionSnapshot,
  CollectionState,
} from './collection';
import { CollectionEngine } from './CollectionEngine';
import { ReadTimeoutStorage } from './ReadTimeoutStorage';

export class CollectionRegistry {
  private readonly engines = new Map<string, CollectionEngine<unknown>>();
  private readonly storage: KeyValueStorage;

  constructor(
    storage: KeyValueStorage,
    private readonly onWriteResult: (
      collectionName: string,
      isSuccessful: boolean,
    ) => void,
  ) {
    this.storage = new ReadTimeoutStorage(storage);
  }

  createPersistedReducer<Value>(
    collection: Collection<Value>,
  ): Reducer<CollectionState<Value>> {
    const engine = new CollectionEngine(
      collection,
      this.storage,
      isSuccessful => this.onWriteResult(collection.name, isSuccessful),
    );
    this.engines.set(collection.name, engine);
    // `deserialize` is supported by redux-persist but missing from its types.
    const config: PersistConfig<CollectionState<Value>> & {
      deserialize: false;
    } = {
      key: collection.name,
      version: collection.version,
      // The default timeout treats a slow read as an empty store.
      timeout: 0,
      whitelist: ['records', 'loadCount'],
      serialize: false,
      deserialize: false,
      stateReconciler: false,
      storage: {
        getItem: () => engine.loadRecords(),
        setItem: async (_key: string, snapshot: CollectionSnapshot<Value>) =>
          engine.scheduleWrite(snapshot),
        removeItem: (key: string) =>
          Promise.reject(new Error(`Purging key ${key} is not supported`)),
      },
    };
    return persistReducer(config, collection.reducer) as Reducer;
  }

  getEngine(collectionName: string): CollectionEngine<unknown> {
    const engine = this.engines.get(collectionName);
    if (!engine) {
      throw new RangeError(
        `collectionName is not registered: ${collectionName}`,
      );
    }
    return engine;
  }
}
