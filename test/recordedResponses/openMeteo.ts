/** Checks the forecast parser against recorded Open-Meteo responses. Usage: tsx openMeteo.ts DIRECTORY */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parseForecastResponse } from '../../src/domain/forecast/parseForecastResponse';

const [directory] = process.argv.slice(2);
assert.ok(directory, 'the DIRECTORY argument is required');
const fileNames = readdirSync(directory).filter(fileName =>
  /^open-meteo-.*\.json$/.test(fileName),
);
assert.ok(
  fileNames.length > 0,
  `directory "${directory}" has no open-meteo-*.json file`,
);

for (const fileName of fileNames) {
  const body = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));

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
