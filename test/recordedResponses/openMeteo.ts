/** Checks the forecast parser against recorded Open-Meteo responses. Usage: tsx openMeteo.ts DIRECTORY */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseForecastResponse } from '../../src/domain/forecast/parseForecastResponse';
import { readRecordedResponses } from './readRecordedResponses';

for (const { fileName, body } of readRecordedResponses('open-meteo')) {
  if (body.error) {
    test(`rejects the error in ${fileName}`, () => {
      assert.throws(() => parseForecastResponse(body));
    });
    continue;
  }

  test(`reads every daily value in ${fileName}`, () => {
    const { daily } = body;
    const expectedDays = daily.time.map((date: string, index: number) => ({
      date,
      minC: daily.temperature_2m_min?.[index] ?? null,
      maxC: daily.temperature_2m_max?.[index] ?? null,
      rainPct: daily.precipitation_probability_max?.[index] ?? null,
      code: daily.weather_code?.[index] ?? null,
    }));
    assert.deepEqual(parseForecastResponse(body), {
      utcOffsetSeconds: body.utc_offset_seconds,
      days: expectedDays,
    });
  });
}
