/** Validates an Open-Meteo response and converts its parallel arrays to one record per day. */
import { z } from 'zod';
import type { ForecastCache, ForecastDay } from '../../types/forecast';

export const DAILY_VARIABLES = [
  'temperature_2m_min',
  'temperature_2m_max',
  'precipitation_probability_max',
  'weather_code',
] as const;
export const FORECAST_DAY_COUNT = 7;

const MAX_UTC_OFFSET_SECONDS = 24 * 60 * 60;

const dailyValuesSchema = z.array(z.number().nullable()).default([]);

const responseSchema = z.object({
  utc_offset_seconds: z
    .number()
    .min(-MAX_UTC_OFFSET_SECONDS)
    .max(MAX_UTC_OFFSET_SECONDS),
  daily: z.object({
    time: z.array(z.iso.date()),
    temperature_2m_min: dailyValuesSchema,
    temperature_2m_max: dailyValuesSchema,
    precipitation_probability_max: dailyValuesSchema,
    weather_code: dailyValuesSchema,
  }),
});

function hasAnyValue({ minC, maxC, rainPct, code }: ForecastDay): boolean {
  return [minC, maxC, rainPct, code].some(value => value !== null);
}

/** Throws unless `body` has at least one value, so that an empty response never replaces a cached one. */
export function parseForecastResponse(
  body: unknown,
): Pick<ForecastCache, 'utcOffsetSeconds' | 'days'> {
  const { utc_offset_seconds: utcOffsetSeconds, daily } =
    responseSchema.parse(body);
  const days = daily.time.slice(0, FORECAST_DAY_COUNT).map((date, index) => ({
    date,
    minC: daily.temperature_2m_min[index] ?? null,
    maxC: daily.temperature_2m_max[index] ?? null,
    rainPct: daily.precipitation_probability_max[index] ?? null,
    code: daily.weather_code[index] ?? null,
  }));
  if (!days.some(hasAnyValue)) {
    throw new Error(
      `daily must have a non-null value, received none in ${days.length} days`,
    );
  }
  return { utcOffsetSeconds, days };
}
