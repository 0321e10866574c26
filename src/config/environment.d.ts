/** Build-time variables that react-native-dotenv inlines from the environment or `.env`. */
declare module '@env' {
  export const BACKEND_URL: string | undefined;
  export const MEDIA_URL: string | undefined;
  export const MAPBOX_ACCESS_TOKEN: string | undefined;
  export const OPEN_METEO_API_KEY: string | undefined;
  export const XENO_CANTO_API_KEY: string | undefined;
}
