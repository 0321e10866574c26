/** Interprets the error codes of the W3C Geolocation API. */
import type { GeolocationResult } from '../../types/device';

const PERMISSION_DENIED_CODE = 1;
const TIMEOUT_CODE = 3;

export function convertPositionErrorCode(code: number): GeolocationResult {
  if (code === PERMISSION_DENIED_CODE) {
    return { status: 'denied' };
  }
  return { status: code === TIMEOUT_CODE ? 'timeout' : 'unavailable' };
}
