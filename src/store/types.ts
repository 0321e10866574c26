/** Types of the Redux state, its dispatch function and its thunks. */
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { TaskQueue } from '../domain/async/TaskQueue';
import type { BackupMarker } from '../types/backup';
import type { Favorite } from '../types/favorite';
import type { ForecastCache } from '../types/forecast';
import type { IdentifyAttempt } from '../types/identifyAttempt';
import type { JournalDraft, JournalEntry } from '../types/journal';
import type { Settings } from '../types/settings';
import type { FileSystemAdapter } from '../types/storage';
import type { CollectionState, LoadResult } from './persistence/collection';

export const COLLECTION_NAMES = [
  'settings',
  'favorites',
  'forecasts',
  'identifyAttempts',
  'acknowledgedQuarantine',
  'journalDrafts',
  'journal',
  'backupMarkers',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface RootState {
  settings: CollectionState<Settings[keyof Settings]>;
  favorites: CollectionState<Favorite>;
  forecasts: CollectionState<ForecastCache>;
  identifyAttempts: CollectionState<IdentifyAttempt>;
  /** Keyed by the storage key of a quarantined record. */
  acknowledgedQuarantine: CollectionState<boolean>;
  journalDrafts: CollectionState<JournalDraft>;
  journal: CollectionState<JournalEntry>;
  /** Keyed by journal entry id. */
  backupMarkers: CollectionState<BackupMarker>;
  /** Collection name to whether its latest write failed. */
  writeFailures: Record<string, boolean>;
}

export interface ThunkDependencies {
  fileSystem: FileSystemAdapter;
  /** Serializes the operations that change journal entries or their photo files. */
  journalQueue: TaskQueue;
  loadCollection(name: CollectionName): Promise<LoadResult<unknown>>;
  /** Rejects unless the collection's current state has been stored. */
  flushCollection(name: CollectionName): Promise<void>;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
