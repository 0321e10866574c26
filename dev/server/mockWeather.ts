/** Generates repeatable, invented daily weather that suits a latitude and season. */
import type { DAILY_VARIABLES } from '../../src/domain/forecast/parseForecastResponse';
import type { Coordinates } from '../../src/types/geography';

export type DailyVariable = (typeof DAILY_VARIABLES)[number];

const WEATHER_PATTERNS = [
  { code: 0, freezingCode: 0, rainPct: 0 },
  { code: 1, freezingCode: 1, rainPct: 5 },
  { code: 2, freezingCode: 2, rainPct: 18 },
  { code: 80, freezingCode: 85, rainPct: 55 },
  { code: 95, freezingCode: 75, rainPct: 88 },
  { code: 61, freezingCode: 71, rainPct: 64 },
  { code: 3, freezingCode: 3, rainPct: 25 },
  { code: 45, freezingCode: 48, rainPct: 8 },
  { code: 2, freezingCode: 2, rainPct: 10 },
];

export function generateDailyWeather(
  { lat, lon }: Coordinates,
  date: Date,
): Record<DailyVariable, number> {
  const seed = date.getUTCDate() + Math.round(Math.abs(lat) + Math.abs(lon));
  const pattern = WEATHER_PATTERNS[seed % WEATHER_PATTERNS.length];
  const annualMeanC = 27 - 0.007 * lat ** 2;
  const seasonalOffsetC =
    -0.15 * lat * Math.cos((date.getUTCMonth() * Math.PI) / 6);
  const meanC = annualMeanC + seasonalOffsetC + 2.5 * Math.sin(seed);
  const halfRangeC = 6 - pattern.rainPct / 30;
  return {
    temperature_2m_min: Number((meanC - halfRangeC).toFixed(1)),
    temperature_2m_max: Number((meanC + halfRangeC).toFixed(1)),
    precipitation_probability_max: pattern.rainPct,
    weather_code: meanC < 0 ? pattern.freezingCode : pattern.code,
  };
}
