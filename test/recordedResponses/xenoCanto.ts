/** Checks the recordings parser against recorded Xeno-canto responses. Usage: tsx xenoCanto.ts DIRECTORY */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { XENO_CANTO_URL } from '../../src/config/serviceUrls';
import { parseRecordingsResponse } from '../../src/domain/sounds/parseRecordingsResponse';
import { formatLicenseName } from '../../src/domain/sounds/recordingLabels';
import { readRecordedResponses } from './readRecordedResponses';

for (const { fileName, body } of readRecordedResponses('xeno-canto')) {
  if (body.error) {
    test(`rejects the error in ${fileName}`, () => {
      assert.throws(() => parseRecordingsResponse(body, XENO_CANTO_URL));
    });
    continue;
  }

  test(`keeps every recording in ${fileName}`, () => {
    const recordings = parseRecordingsResponse(body, XENO_CANTO_URL);
    assert.deepEqual(
      recordings.map(({ id, recordist, audioUrl }) => [
        id,
        recordist,
        audioUrl,
      ]),
      body.recordings.map(({ id, rec, file }: Record<string, string>) => [
        id,
        rec,
        file,
      ]),
    );
  });

  test(`names every license in ${fileName}`, () => {
    for (const { licenseUrl } of parseRecordingsResponse(
      body,
      XENO_CANTO_URL,
    )) {
      assert.match(formatLicenseName(licenseUrl), /^CC BY[A-Z-]* \d\.\d$/);
    }
  });
}
