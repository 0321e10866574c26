/** A forecast's age, and its calendar days in the park's own time zone. */
import type { ForecastCache } from '../../types/forecast';

export const FORECAST_VALIDITY_MS = 6 * 60 * 60 * 1000;
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** A `fetchedAt` far in the future means that the device's clock changed, so the age is unknown. */
export function isForecastStale(
  { fetchedAt }: ForecastCache,
  nowMs: number,
): boolean {
  return Math.abs(nowMs - Date.parse(fetchedAt)) > FORECAST_VALIDITY_MS;
}

/** Returns YYYY-MM-DD. */
export function getDateAtOffset(
  nowMs: number,
  utcOffsetSeconds: number,
): string {
  return new Date(nowMs + utcOffsetSeconds * 1000).toISOString().slice(0, 10);
}

/** `date` is YYYY-MM-DD. It is read in UTC, so the device's time zone cannot shift it. */
export function getWeekdayName(date: string): string {
  return WEEKDAY_NAMES[new Date(`${date}T00:00:00Z`).getUTCDay()];
}
