import {
  createFakeStorage,
  launchStore,
} from '../../../test/support/testStore';
import {
  cacheForecast,
  MAX_CACHED_FORECAST_COUNT,
  selectForecast,
} from '../forecastsSlice';

function createForecast(index: number) {
  return {
    parkId: `park-${index}`,
    fetchedAt: new Date(index * 1000).toISOString(),
    utcOffsetSeconds: 0,
    days: [],
  };
}

it('evicts the oldest forecast beyond the cache limit', async () => {
  const forecasts = Array.from(
    { length: MAX_CACHED_FORECAST_COUNT + 1 },
    (_, index) => createForecast(index),
  );
  const store = await launchStore(createFakeStorage());
  forecasts.forEach(forecast => store.dispatch(cacheForecast(forecast)));
  expect(Object.values(store.getState().forecasts.records)).toEqual(
    forecasts.slice(1),
  );
});

it('finds no forecast for a parkId that names an Object.prototype member', async () => {
  const store = await launchStore(createFakeStorage());
  expect(selectForecast(store.getState(), 'constructor')).toBeUndefined();
});
