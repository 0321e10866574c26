/** The phone build's settings, from the variables in `.env.example`. */
import {
  BACKEND_URL,
  MAPBOX_ACCESS_TOKEN,
  MEDIA_URL,
  OPEN_METEO_API_KEY,
  XENO_CANTO_API_KEY,
} from '@env';
import { version } from '../../app.json';
import type { AppConfig } from '../types/config';
import {
  OPEN_METEO_CUSTOMER_URL,
  OPEN_METEO_URL,
  XENO_CANTO_URL,
} from './serviceUrls';

function normalizeUrl(url: string | undefined): string | null {
  return url ? url.replace(/\/+$/, '') : null;
}

const backendUrl = normalizeUrl(BACKEND_URL);

export const mapboxAccessToken: string | null = MAPBOX_ACCESS_TOKEN || null;

export const appConfig: AppConfig = {
  appVersion: version,
  backendUrl,
  mediaUrl:
    normalizeUrl(MEDIA_URL) ?? (backendUrl && `${backendUrl}/api/v1/media`),
  openMeteoUrl: OPEN_METEO_API_KEY ? OPEN_METEO_CUSTOMER_URL : OPEN_METEO_URL,
  openMeteoApiKey: OPEN_METEO_API_KEY || null,
  xenoCantoUrl: XENO_CANTO_URL,
  xenoCantoApiKey: XENO_CANTO_API_KEY || null,
};
