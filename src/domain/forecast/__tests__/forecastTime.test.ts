/** Tests a forecast's age and its calendar days. */
import { createCachedForecast } from '../../../../test/factories/forecast';
import {
  FORECAST_VALIDITY_MS,
  getDateAtOffset,
  getWeekdayName,
  isForecastStale,
} from '../forecastTime';

describe('isForecastStale', () => {
  const forecast = createCachedForecast('za-kruger', 0);
  const fetchedAtMs = Date.parse(forecast.fetchedAt);

  it('is false at exactly six hours', () => {
    expect(isForecastStale(forecast, fetchedAtMs + 6 * 3_600_000)).toBe(false);
  });

  it('is true just after six hours', () => {
    expect(isForecastStale(forecast, fetchedAtMs + 6 * 3_600_000 + 1)).toBe(
      true,
    );
  });

  it('is true when the clock was set far back', () => {
    expect(
      isForecastStale(forecast, fetchedAtMs - 2 * FORECAST_VALIDITY_MS),
    ).toBe(true);
  });
});

describe('getDateAtOffset', () => {
  it.each([
    [-11, '2025-01-04'],
    [5.75, '2025-01-05'],
    [14, '2025-01-06'],
  ])(
    'returns the date at a UTC offset of %d hours',
    (offsetHours, expectedDate) => {
      expect(
        getDateAtOffset(Date.parse('2025-01-05T10:30:00Z'), offsetHours * 3600),
      ).toBe(expectedDate);
    },
  );
});

describe('getWeekdayName', () => {
  it('returns Sunday for 2025-01-05', () => {
    expect(getWeekdayName('2025-01-05')).toBe('Sunday');
  });
});
