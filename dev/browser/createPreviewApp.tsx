/** Injects the browser adapters and the preview's service URLs into App. */
import type { ReactElement } from 'react';
import { version } from '../../app.json';
import App from '../../src/App';
import { OPEN_METEO_URL, XENO_CANTO_URL } from '../../src/config/serviceUrls';
import type { AppConfig } from '../../src/types/config';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { polyfillTextInputState } from './polyfillTextInputState';
import { readPreviewSettings } from './previewSettings';
import { simulateLargeText } from './simulateLargeText';

function createPreviewConfig(usesLiveServices: boolean): AppConfig {
  const { origin } = window.location;
  return {
    appVersion: version,
    backendUrl: origin,
    mediaUrl: `${origin}/api/v1/media`,
    openMeteoUrl: usesLiveServices
      ? OPEN_METEO_URL
      : `${origin}/mock/open-meteo`,
    openMeteoApiKey: null,
    xenoCantoUrl: usesLiveServices
      ? XENO_CANTO_URL
      : `${origin}/mock/xeno-canto`,
    xenoCantoApiKey: usesLiveServices
      ? import.meta.env.XENO_CANTO_API_KEY || null
      : 'preview-key',
  };
}

export async function createPreviewApp(): Promise<ReactElement> {
  const settings = readPreviewSettings();
  polyfillTextInputState();
  if (settings.isLargeText) {
    simulateLargeText();
  }
  // A phone has its catalog and fonts before launch; the preview must not need them once offline.
  const [device, bundledCatalog] = await Promise.all([
    createBrowserAdapters(),
    fetch('/preview/bundled-catalog').then(response => response.json()),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  return (
    <App
      device={device}
      config={createPreviewConfig(settings.usesLiveServices)}
      bundledCatalog={bundledCatalog}
    />
  );
}
