/** GeolocationAdapter over the community geolocation module. */
import Geolocation from '@react-native-community/geolocation';
import type { GeolocationAdapter, GeolocationResult } from '../types/device';

const STATUSES_BY_ERROR_CODE: Partial<Record<number, 'denied' | 'timeout'>> = {
  1: 'denied',
  3: 'timeout',
};

const HIGH_ACCURACY_TIMEOUT_MS = 20000;
const LOW_ACCURACY_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 30000;

function requestPosition(
  enableHighAccuracy: boolean,
  timeoutMs: number,
): Promise<GeolocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinates: { lat: coords.latitude, lon: coords.longitude },
        }),
      ({ code }) =>
        resolve({ status: STATUSES_BY_ERROR_CODE[code] ?? 'unavailable' }),
      {
        enableHighAccuracy,
        timeout: timeoutMs,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

export function createNativeGeolocation(): GeolocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    // Only high accuracy works without a network, but Android rejects it under an "approximate" grant.
    async getCurrentPosition() {
      const result = await requestPosition(true, HIGH_ACCURACY_TIMEOUT_MS);
      const isFinal = result.status === 'located' || result.status === 'denied';
      return isFinal ? result : requestPosition(false, LOW_ACCURACY_TIMEOUT_MS);
    },
  };
}
