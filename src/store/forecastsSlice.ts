/** The most recently fetched forecasts by park id. */
import { forecastCacheSchema, type ForecastCache } from '../types/forecast';
import { createCollection, findRecord } from './persistence/collection';
import type { AppThunk, RootState } from './types';

export const MAX_CACHED_FORECAST_COUNT = 100;

export const forecastsCollection = createCollection({
  name: 'forecasts',
  version: 1,
  parseRecord: value => forecastCacheSchema.parse(value),
});

export function selectForecast(
  state: RootState,
  parkId: string,
): ForecastCache | undefined {
  return findRecord(state.forecasts, parkId);
}

/** Stores `forecast` and evicts the oldest others beyond the cache limit. */
export function cacheForecast(forecast: ForecastCache): AppThunk {
  return (dispatch, getState) => {
    const evictedParkIds = Object.values(getState().forecasts.records)
      .filter(({ parkId }) => parkId !== forecast.parkId)
      .sort(
        (left, right) =>
          Date.parse(right.fetchedAt) - Date.parse(left.fetchedAt),
      )
      .slice(MAX_CACHED_FORECAST_COUNT - 1)
      .map(({ parkId }) => parkId);
    dispatch(forecastsCollection.removeRecords(evictedParkIds));
    dispatch(
      forecastsCollection.upsertRecords({ [forecast.parkId]: forecast }),
    );
  };
}
