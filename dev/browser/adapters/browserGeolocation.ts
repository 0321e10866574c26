/** GeolocationAdapter over the panel's position or the browser's geolocation. */
import type {
  GeolocationAdapter,
  GeolocationResult,
} from '../../../src/types/device';
import { readPreviewSettings } from '../previewSettings';

const TIMEOUT_MS = 10000;
const STATUS_BY_ERROR_CODE = {
  1: 'denied',
  2: 'unavailable',
  3: 'timeout',
} as const;

function requestBrowserPosition(): Promise<GeolocationResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinates: { lat: coords.latitude, lon: coords.longitude },
        }),
      ({ code }) =>
        resolve({ status: STATUS_BY_ERROR_CODE[code as 1 | 2 | 3] }),
      { timeout: TIMEOUT_MS },
    );
  });
}

export const browserGeolocation: GeolocationAdapter = {
  async getCurrentPosition() {
    const { isLocationDenied, coordinates } = readPreviewSettings();
    if (isLocationDenied) {
      return { status: 'denied' };
    }
    return coordinates
      ? { status: 'located', coordinates }
      : requestBrowserPosition();
  },
};
