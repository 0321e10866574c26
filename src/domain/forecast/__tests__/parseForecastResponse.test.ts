/** Tests the validation and conversion of Open-Meteo responses. */
import { createForecastResponse } from '../../../../test/factories/forecast';
import { parseForecastResponse } from '../parseForecastResponse';

describe('parseForecastResponse', () => {
  it('joins the parallel arrays by index', () => {
    expect(parseForecastResponse(createForecastResponse()).days[3]).toEqual({
      date: '2025-01-08',
      minC: 21,
      maxC: 29,
      rainPct: 85,
      code: 95,
    });
  });

  it('keeps a UTC offset that is not a whole hour', () => {
    const body = { ...createForecastResponse(), utc_offset_seconds: 20700 };
    expect(parseForecastResponse(body).utcOffsetSeconds).toBe(20700);
  });

  it.each([
    ['null', [null]],
    ['beyond the end of its array', []],
    ['in a missing array', undefined],
  ])('keeps the rest of a day when a value is %s', (_description, values) => {
    const body = createForecastResponse({
      precipitation_probability_max: values,
    });
    expect(parseForecastResponse(body).days[0]).toMatchObject({
      rainPct: null,
      maxC: 31.2,
    });
  });

  it('accepts fewer than seven days', () => {
    expect(
      parseForecastResponse(createForecastResponse({ time: ['2025-01-05'] }))
        .days,
    ).toHaveLength(1);
  });

  it('keeps only the first seven days', () => {
    const time = Array.from(
      { length: 16 },
      (_item, index) => `2025-01-${10 + index}`,
    );
    expect(
      parseForecastResponse(createForecastResponse({ time })).days,
    ).toHaveLength(7);
  });

  it.each([
    ['truncated JSON text', '{"latitude":-24,"daily":{"ti'],
    ['an error body', { error: true, reason: 'Invalid latitude' }],
    ['an invalid date', createForecastResponse({ time: ['2025-02-30'] })],
    [
      'a string instead of a number',
      createForecastResponse({ temperature_2m_max: ['31'] }),
    ],
    ['no days', createForecastResponse({ time: [] })],
    [
      'only null values',
      {
        utc_offset_seconds: 0,
        daily: { time: ['2025-01-05'], weather_code: [null] },
      },
    ],
  ])('rejects %s', (_description, body) => {
    expect(() => parseForecastResponse(body)).toThrow();
  });
});
