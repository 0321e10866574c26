/** Origins of the third-party services. */
export const OPEN_METEO_URL = 'https://api.open-meteo.com';
export const XENO_CANTO_URL = 'https://xeno-canto.org';
export const OPEN_METEO_CUSTOMER_URL = 'https://customer-api.open-meteo.com';
