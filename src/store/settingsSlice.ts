/** Settings, stored one record per setting so that a change never overwrites the others. */
import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import { settingsSchema, type Settings } from '../types/settings';
import { createCollection } from './persistence/collection';
import type { RootState } from './types';

const DEFAULT_SETTINGS = settingsSchema.parse({});
const settingNameSchema = settingsSchema.keyof();

export const settingsCollection = createCollection<Settings[keyof Settings]>({
  name: 'settings',
  version: 1,
  knownIds: settingNameSchema.options,
  parseRecord: (value, id) =>
    settingsSchema.shape[settingNameSchema.parse(id)].parse(value),
});

export function changeSettings(changes: Partial<Settings>): UnknownAction {
  return settingsCollection.upsertRecords(changes);
}

export const selectSettings = createSelector(
  (state: RootState) => state.settings.records,
  (records): Settings => ({ ...DEFAULT_SETTINGS, ...records }),
);

export function selectIsLoadingSettings(state: RootState): boolean {
  return state.settings.loadStatus === 'loading';
}
