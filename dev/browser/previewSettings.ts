/** Simulated device conditions, shared through localStorage by the panel and the app's frame. */
import type { Coordinates } from '../../src/types/geography';

export interface PreviewSettings {
  isOffline: boolean;
  isCameraDenied: boolean;
  isLocationDenied: boolean;
  /** Null uses the browser's geolocation. */
  coordinates: Coordinates | null;
  /** Null simulates a device without a motion sensor. */
  tiltDegrees: number | null;
  /** Data URL that replaces the webcam. */
  cameraPhotoUrl: string | null;
  isLargeText: boolean;
  usesLiveServices: boolean;
}

export const PREVIEW_SETTINGS_KEY = 'pugmark-preview-settings';

const DEFAULT_SETTINGS: PreviewSettings = {
  isOffline: false,
  isCameraDenied: false,
  isLocationDenied: false,
  coordinates: null,
  tiltDegrees: 0,
  cameraPhotoUrl: null,
  isLargeText: false,
  usesLiveServices: false,
};

export function readPreviewSettings(): PreviewSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}'),
  };
}

export function writePreviewSettings(settings: PreviewSettings): void {
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings));
}
