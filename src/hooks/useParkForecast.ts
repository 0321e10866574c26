/** A park's cached forecast, fetched again each time the park is opened online. */
import { useQuery } from '@tanstack/react-query';
import { useConfig } from '../context/DependencyContext';
import { FORECAST_VALIDITY_MS } from '../domain/forecast/forecastTime';
import { fetchForecast } from '../services/forecastService';
import { cacheForecast, selectForecast } from '../store/forecastsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { ForecastCache } from '../types/forecast';
import type { ParkSummary } from '../types/park';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';

interface ParkForecast {
  forecast: ForecastCache | undefined;
  isLoading: boolean;
  /** The last request failed, and the device is online. */
  canRetry: boolean;
  retryFetch: () => void;
}

export function useParkForecast(park: ParkSummary): ParkForecast {
  const config = useConfig();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const forecast = useAppSelector(state => selectForecast(state, park.id));
  const isCacheLoading = useAppSelector(
    state => state.forecasts.loadStatus === 'loading',
  );

  async function refreshForecast(): Promise<ForecastCache> {
    const fetchedForecast = await fetchForecast(config, park);
    dispatch(cacheForecast(fetchedForecast));
    return fetchedForecast;
  }

  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['forecast', park.id],
    queryFn: refreshForecast,
    enabled: isOnline && isAppActive,
    staleTime: FORECAST_VALIDITY_MS,
    refetchOnMount: 'always',
  });
  return {
    forecast,
    isLoading: isFetching || isCacheLoading,
    canRetry: isError && isOnline,
    retryFetch: refetch,
  };
}
