/** Describes the WMO weather codes that Open-Meteo returns. */
export type WeatherCategory =
  | 'clear'
  | 'partlyCloudy'
  | 'overcast'
  | 'fog'
  | 'rain'
  | 'heavyRain'
  | 'freezingRain'
  | 'snow'
  | 'heavySnow'
  | 'thunderstorm'
  | 'unknown';

interface WeatherCondition {
  category: WeatherCategory;
  label: string | null;
}

const UNKNOWN_CONDITION: WeatherCondition = {
  category: 'unknown',
  label: null,
};

/** The service derives 96 from storm likelihood alone, so no label mentions hail. */
const CONDITIONS_BY_CODE: Partial<Record<number, WeatherCondition>> = {
  0: { category: 'clear', label: 'Clear' },
  1: { category: 'clear', label: 'Mostly clear' },
  2: { category: 'partlyCloudy', label: 'Partly cloudy' },
  3: { category: 'overcast', label: 'Overcast' },
  45: { category: 'fog', label: 'Fog' },
  48: { category: 'fog', label: 'Freezing fog' },
  51: { category: 'rain', label: 'Light drizzle' },
  53: { category: 'rain', label: 'Drizzle' },
  55: { category: 'rain', label: 'Heavy drizzle' },
  56: { category: 'freezingRain', label: 'Light freezing drizzle' },
  57: { category: 'freezingRain', label: 'Freezing drizzle' },
  61: { category: 'rain', label: 'Light rain' },
  63: { category: 'rain', label: 'Rain' },
  65: { category: 'heavyRain', label: 'Heavy rain' },
  66: { category: 'freezingRain', label: 'Light freezing rain' },
  67: { category: 'freezingRain', label: 'Freezing rain' },
  71: { category: 'snow', label: 'Light snow' },
  73: { category: 'snow', label: 'Snow' },
  75: { category: 'heavySnow', label: 'Heavy snow' },
  77: { category: 'snow', label: 'Snow grains' },
  80: { category: 'rain', label: 'Light showers' },
  81: { category: 'rain', label: 'Showers' },
  82: { category: 'heavyRain', label: 'Violent showers' },
  85: { category: 'snow', label: 'Light snow showers' },
  86: { category: 'heavySnow', label: 'Heavy snow showers' },
  95: { category: 'thunderstorm', label: 'Thunderstorm' },
  96: { category: 'thunderstorm', label: 'Severe thunderstorm' },
  97: { category: 'thunderstorm', label: 'Severe thunderstorm' },
  99: { category: 'thunderstorm', label: 'Severe thunderstorm' },
};

export function getWeatherCondition(code: number | null): WeatherCondition {
  return code === null
    ? UNKNOWN_CONDITION
    : CONDITIONS_BY_CODE[code] ?? UNKNOWN_CONDITION;
}
