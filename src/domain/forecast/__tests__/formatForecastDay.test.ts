/** Tests the wording of forecast days and weather codes. */
import { formatForecastDay } from '../formatForecastDay';
import { getWeatherCondition } from '../weatherCodes';

const DAY = {
  date: '2025-01-05',
  minC: 18.4,
  maxC: 31.2,
  rainPct: 40,
  code: 3,
};
const PREVIOUS_DATE = '2025-01-04';

describe('formatForecastDay', () => {
  it('summarizes the whole day in words', () => {
    expect(formatForecastDay(DAY, PREVIOUS_DATE, 'metric').summary).toBe(
      'Sunday 5, Overcast, low 18°C, high 31°C, 40% chance of rain or snow',
    );
  });

  it('labels the current date at the park as Today', () => {
    expect(formatForecastDay(DAY, DAY.date, 'metric').day).toBe('Today');
  });

  it('shows a dash for each null value', () => {
    const day = { ...DAY, minC: null, maxC: null, rainPct: null };
    expect(formatForecastDay(day, PREVIOUS_DATE, 'metric')).toMatchObject({
      min: '–',
      max: '–',
      rain: '–',
    });
  });

  it('shows zero as a value', () => {
    const day = { ...DAY, minC: 0, rainPct: 0 };
    expect(formatForecastDay(day, PREVIOUS_DATE, 'metric')).toMatchObject({
      min: '0°C',
      rain: '0%',
    });
  });

  it('never shows negative zero', () => {
    expect(
      formatForecastDay({ ...DAY, minC: -0.2 }, PREVIOUS_DATE, 'metric').min,
    ).toBe('0°C');
  });

  it('converts to Fahrenheit for imperial units', () => {
    expect(formatForecastDay(DAY, PREVIOUS_DATE, 'imperial')).toMatchObject({
      min: '65°F',
      max: '88°F',
    });
  });
});

describe('getWeatherCondition', () => {
  it('has a label for every documented code', () => {
    const codes = [
      0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75,
      77, 80, 81, 82, 85, 86, 95, 96, 99,
    ];
    expect(
      codes.filter(code => getWeatherCondition(code).label === null),
    ).toEqual([]);
  });

  it.each([96, 97, 99])('labels code %d as a severe thunderstorm', code => {
    expect(getWeatherCondition(code).label).toBe('Severe thunderstorm');
  });

  it.each([4, -1, null])('returns the unknown category for code %s', code => {
    expect(getWeatherCondition(code).category).toBe('unknown');
  });
});
