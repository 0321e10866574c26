/** Build-time settings. A null value disables only the feature that needs it. */
export interface AppConfig {
  appVersion: string;
  /** Backend origin without a trailing slash. */
  backendUrl: string | null;
  /** Root of media storage without a trailing slash. */
  mediaUrl: string | null;
  openMeteoUrl: string;
  openMeteoApiKey: string | null;
  xenoCantoUrl: string;
  xenoCantoApiKey: string | null;
}
