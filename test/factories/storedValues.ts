/** Builds key-value storage content in the app's stored format. */
import { favoritesCollection } from '../../src/store/favoritesSlice';
import { forecastsCollection } from '../../src/store/forecastsSlice';
import { identifyAttemptsCollection } from '../../src/store/identifyAttemptsSlice';
import { journalCollection } from '../../src/store/journal/journalCollections';
import type { CollectionFormat } from '../../src/store/persistence/collection';
import {
  getStorageKey,
  serializeRecord,
} from '../../src/store/persistence/recordFormat';
import { settingsCollection } from '../../src/store/settingsSlice';
import type { Favorite } from '../../src/types/favorite';
import type { ForecastCache } from '../../src/types/forecast';
import type { IdentifyAttempt } from '../../src/types/identifyAttempt';
import type { JournalEntry } from '../../src/types/journal';
import type { Settings } from '../../src/types/settings';

export interface StoredRecords {
  settings?: Partial<Settings>;
  favorites?: Favorite[];
  forecasts?: ForecastCache[];
  identifyAttempts?: IdentifyAttempt[];
  journalEntries?: JournalEntry[];
}

function createPair<Value>(
  format: CollectionFormat<Value>,
  id: string,
  record: Value,
): [string, string] {
  return [getStorageKey(format.name, id), serializeRecord(format, record)];
}

export function createStoredValues({
  settings = {},
  favorites = [],
  forecasts = [],
  identifyAttempts = [],
  journalEntries = [],
}: StoredRecords): Record<string, string> {
  return Object.fromEntries([
    ...Object.entries(settings).map(([name, value]) =>
      createPair(settingsCollection, name, value),
    ),
    ...favorites.map(favorite =>
      createPair(favoritesCollection, favorite.parkId, favorite),
    ),
    ...forecasts.map(forecast =>
      createPair(forecastsCollection, forecast.parkId, forecast),
    ),
    ...identifyAttempts.map(attempt =>
      createPair(identifyAttemptsCollection, attempt.id, attempt),
    ),
    ...journalEntries.map(entry =>
      createPair(journalCollection, entry.id, entry),
    ),
  ]);
}
