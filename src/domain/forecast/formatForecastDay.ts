/** Formats one forecast day for display and for screen readers. */
import type { ForecastDay } from '../../types/forecast';
import type { UnitSystem } from '../../types/settings';
import { formatTemperature } from '../units/formatMeasurement';
import { getWeekdayName } from './forecastTime';
import { getWeatherCondition } from './weatherCodes';

interface ForecastDayTexts {
  day: string;
  min: string;
  max: string;
  rain: string;
  /** The whole day in words. Missing values are omitted. */
  summary: string;
}

const MISSING_VALUE = '–';

/** `currentDate` is today at the park, as YYYY-MM-DD. */
export function formatForecastDay(
  { date, minC, maxC, rainPct, code }: ForecastDay,
  currentDate: string,
  unitSystem: UnitSystem,
): ForecastDayTexts {
  const weekday = getWeekdayName(date);
  const dayOfMonth = Number(date.slice(-2));
  const isToday = date === currentDate;
  const min = minC === null ? null : formatTemperature(minC, unitSystem);
  const max = maxC === null ? null : formatTemperature(maxC, unitSystem);
  const rain = rainPct === null ? null : `${Math.round(rainPct)}%`;
  const summaryParts = [
    isToday ? 'Today' : `${weekday} ${dayOfMonth}`,
    getWeatherCondition(code).label,
    min && `low ${min}`,
    max && `high ${max}`,
    rain && `${rain} chance of rain or snow`,
  ];
  return {
    day: isToday ? 'Today' : `${weekday.slice(0, 3)} ${dayOfMonth}`,
    min: min ?? MISSING_VALUE,
    max: max ?? MISSING_VALUE,
    rain: rain ?? MISSING_VALUE,
    summary: summaryParts.filter(part => part !== null).join(', '),
  };
}
