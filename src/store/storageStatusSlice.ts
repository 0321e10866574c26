/** Tracks failed loads, failed writes and quarantined records, and retries them. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { z } from 'zod';
import { createCollection, findRecord } from './persistence/collection';
import { getStorageKey } from './persistence/recordFormat';
import {
  COLLECTION_NAMES,
  type AppThunk,
  type CollectionName,
  type RootState,
} from './types';

export type StorageErrorKind = 'loadFailed' | 'writeFailed' | 'quarantined';

interface WriteResult {
  collectionName: string;
  isSuccessful: boolean;
}

const initialWriteFailures: RootState['writeFailures'] = {};

export const writeFailuresSlice = createSlice({
  name: 'writeFailures',
  initialState: initialWriteFailures,
  reducers: {
    recordWriteResult: (state, { payload }: PayloadAction<WriteResult>) => {
      state[payload.collectionName] = !payload.isSuccessful;
    },
  },
});

export const acknowledgedQuarantineCollection = createCollection({
  name: 'acknowledgedQuarantine',
  version: 1,
  parseRecord: value => z.boolean().parse(value),
});

export function selectIsLoaded(
  state: RootState,
  name: CollectionName,
): boolean {
  return state[name].loadStatus === 'loaded';
}

export function assertLoaded(state: RootState, name: CollectionName): void {
  const { loadStatus } = state[name];
  if (loadStatus !== 'loaded') {
    throw new Error(
      `${name}.loadStatus must be loaded, received ${loadStatus}`,
    );
  }
}

/** Excludes ids that a valid record has since replaced, as after a restore. */
export function listQuarantinedIds(
  state: RootState,
  name: CollectionName,
): string[] {
  const { records, quarantinedRecords } = state[name];
  return Object.keys(quarantinedRecords).filter(
    id => !Object.hasOwn(records, id),
  );
}

function listUnacknowledgedKeys(state: RootState): string[] {
  return COLLECTION_NAMES.flatMap(name =>
    listQuarantinedIds(state, name).map(id => getStorageKey(name, id)),
  ).filter(key => !findRecord(state.acknowledgedQuarantine, key));
}

export function selectStorageError(state: RootState): StorageErrorKind | null {
  if (COLLECTION_NAMES.some(name => state[name].loadStatus === 'failed')) {
    return 'loadFailed';
  }
  if (Object.values(state.writeFailures).includes(true)) {
    return 'writeFailed';
  }
  const hasNewQuarantinedRecords =
    selectIsLoaded(state, 'acknowledgedQuarantine') &&
    listUnacknowledgedKeys(state).length > 0;
  return hasNewQuarantinedRecords ? 'quarantined' : null;
}

/** Stops reporting the current quarantined records. Their stored text is kept. */
export function acknowledgeQuarantine(): AppThunk {
  return (dispatch, getState) => {
    const entries = listUnacknowledgedKeys(getState()).map(key => [key, true]);
    dispatch(
      acknowledgedQuarantineCollection.upsertRecords(
        Object.fromEntries(entries),
      ),
    );
  };
}

/** Writes all pending changes. A failure surfaces through `selectStorageError`. */
export function flushStorage(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { flushCollection }) => {
    await Promise.allSettled(COLLECTION_NAMES.map(flushCollection));
  };
}

/** Reads failed collections and quarantined records again, then retries failed writes. */
export function retryStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { loadCollection }) => {
    const state = getState();
    const names = COLLECTION_NAMES.filter(
      name =>
        state[name].loadStatus === 'failed' ||
        listQuarantinedIds(state, name).length > 0,
    );
    await Promise.allSettled(
      names.map(async key => {
        dispatch({ type: REHYDRATE, key, payload: await loadCollection(key) });
      }),
    );
    await dispatch(flushStorage());
  };
}
