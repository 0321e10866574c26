/** Fetches a park's daily forecast from Open-Meteo. Only the park's coordinates are sent. */
import {
  DAILY_VARIABLES,
  parseForecastResponse,
} from '../domain/forecast/parseForecastResponse';
import type { AppConfig } from '../types/config';
import type { ForecastCache } from '../types/forecast';
import type { ParkSummary } from '../types/park';
import { sendRequest } from './httpClient';

const FORECAST_TIMEOUT_MS = 10_000;

export async function fetchForecast(
  config: Pick<AppConfig, 'openMeteoUrl' | 'openMeteoApiKey'>,
  park: Pick<ParkSummary, 'id' | 'lat' | 'lon'>,
): Promise<ForecastCache> {
  const response = await sendRequest(
    {
      url: `${config.openMeteoUrl}/v1/forecast`,
      params: {
        latitude: park.lat,
        longitude: park.lon,
        daily: DAILY_VARIABLES.join(','),
        timezone: 'auto',
        apikey: config.openMeteoApiKey ?? undefined,
      },
    },
    FORECAST_TIMEOUT_MS,
  );
  return {
    parkId: park.id,
    fetchedAt: new Date().toISOString(),
    ...parseForecastResponse(response.data),
  };
}
