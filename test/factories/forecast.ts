/** Invented Open-Meteo responses and cached forecasts for tests. */
import { parseForecastResponse } from '../../src/domain/forecast/parseForecastResponse';
import type { ForecastCache } from '../../src/types/forecast';

const MS_PER_HOUR = 3_600_000;

/** Seven days from Sunday 2025-01-05. */
export function createForecastResponse(
  dailyOverrides: Record<string, unknown> = {},
): object {
  return {
    latitude: -24,
    longitude: 31.5,
    utc_offset_seconds: 7200,
    timezone: 'Africa/Johannesburg',
    daily: {
      time: ['05', '06', '07', '08', '09', '10', '11'].map(
        day => `2025-01-${day}`,
      ),
      temperature_2m_min: [18.4, 19, 20.1, 21, 17.5, 16, 18],
      temperature_2m_max: [31.2, 32, 35.6, 29, 27.4, 26, 30],
      precipitation_probability_max: [40, 10, 0, 85, 60, 20, 5],
      weather_code: [3, 1, 0, 95, 61, 2, 1],
      ...dailyOverrides,
    },
  };
}

export function createCachedForecast(
  parkId: string,
  ageHours: number,
): ForecastCache {
  return {
    parkId,
    fetchedAt: new Date(Date.now() - ageHours * MS_PER_HOUR).toISOString(),
    ...parseForecastResponse(createForecastResponse()),
  };
}
