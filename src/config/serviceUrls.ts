/** Origins of the third-party services. */
export const OPEN_METEO_URL = 'https://api.open-meteo.com';
export const XENO_CANTO_URL = 'https://xeno-canto.org';
