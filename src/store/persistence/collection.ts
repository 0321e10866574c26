/** A collection is a persisted slice of records by id, stored one key per record. */
import {
  createAction,
  type ActionCreatorWithPayload,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

export type RecordMap<Value> = Readonly<Record<string, Value>>;

export interface CollectionFormat<Value> {
  /** Prefix of the storage keys. Changing it orphans the stored records. */
  name: string;
  version: number;
  /** Throws when `value` is not a valid record. */
  parseRecord(value: unknown, id: string): Value;
  /** A fixed id list lets the collection load without listing every storage key. */
  knownIds?: readonly string[];
}

export interface CollectionSnapshot<Value> {
  records: RecordMap<Value>;
  /** Number of successful loads whose results `records` includes. */
  loadCount: number;
}

export interface LoadResult<Value> extends CollectionSnapshot<Value> {
  /** Unreadable stored text by record id. */
  quarantinedRecords: RecordMap<string>;
}

export interface CollectionState<Value> extends LoadResult<Value> {
  loadStatus: 'loading' | 'loaded' | 'failed';
}

export interface Collection<Value> extends CollectionFormat<Value> {
  reducer: Reducer<CollectionState<Value>>;
  upsertRecords: ActionCreatorWithPayload<RecordMap<Value>>;
  removeRecords: ActionCreatorWithPayload<readonly string[]>;
}

export function findRecord<Value>(
  { records }: CollectionState<Value>,
  id: string,
): Value | undefined {
  return Object.hasOwn(records, id) ? records[id] : undefined;
}

function applyLoadResult<Value>(
  state: CollectionState<Value>,
  result: LoadResult<Value> | undefined,
): CollectionState<Value> {
  if (result === undefined) {
    return state.loadCount > 0 ? state : { ...state, loadStatus: 'failed' };
  }
  // Records written while the load was pending are newer than the stored ones.
  const records = { ...result.records, ...state.records };
  return { ...result, records, loadStatus: 'loaded' };
}

export function createCollection<Value>(
  format: CollectionFormat<Value>,
): Collection<Value> {
  const upsertRecords = createAction<RecordMap<Value>>(
    `${format.name}/upsertRecords`,
  );
  const removeRecords = createAction<readonly string[]>(
    `${format.name}/removeRecords`,
  );
  const initialState: CollectionState<Value> = {
    records: {},
    quarantinedRecords: {},
    loadCount: 0,
    loadStatus: 'loading',
  };

  // Written without Immer, which would visit every record on each update.
  function reduceCollection(
    state: CollectionState<Value> = initialState,
    action: UnknownAction,
  ): CollectionState<Value> {
    if (upsertRecords.match(action)) {
      return { ...state, records: { ...state.records, ...action.payload } };
    }
    if (removeRecords.match(action)) {
      const records = { ...state.records };
      action.payload.forEach(id => delete records[id]);
      return { ...state, records };
    }
    if (action.type === REHYDRATE && action.key === format.name) {
      const result = action.payload as LoadResult<Value> | undefined;
      return applyLoadResult(state, result);
    }
    return state;
  }

  return { ...format, reducer: reduceCollection, upsertRecords, removeRecords };
}
