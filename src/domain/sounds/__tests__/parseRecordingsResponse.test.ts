import {
  createRecordingRecord,
  createRecordingsResponse,
} from '../../../../test/factories/xenoCanto';
import { parseRecordingsResponse } from '../parseRecordingsResponse';

function parseRecord(overrides, serviceUrl = 'https://xeno-canto.test') {
  const body = createRecordingsResponse([createRecordingRecord(overrides)]);
  return parseRecordingsResponse(body, serviceUrl)[0];
}

it('adds https to a protocol-relative URL', () => {
  expect(parseRecord({ url: '//xeno-canto.test/101' }).pageUrl).toBe(
    'https://xeno-canto.test/101',
  );
});

it.each([
  ['0:07', 7],
  ['4:13', 253],
  ['1:02:03', 3723],
])('reads the length %s as %d seconds', (length, expectedSeconds) => {
  expect(parseRecord({ length }).durationSeconds).toBe(expectedSeconds);
});

it('takes the extension from file-name in any letter case', () => {
  expect(parseRecord({ 'file-name': 'XC101-A.Name.WAV' }).fileExtension).toBe(
    'wav',
  );
});

it('decodes HTML entities in text', () => {
  expect(parseRecord({ rec: 'O&#039;Test &amp; Co' }).recordist).toBe(
    "O'Test & Co",
  );
});

it.each([undefined, null, ''])(
  'drops a restricted record whose file is %p',
  file => {
    expect(parseRecord({ file })).toBeUndefined();
  },
);

it.each(['file', 'url', 'lic'])(
  'drops a record whose %s is not https',
  field => {
    expect(
      parseRecord({ [field]: 'http://xeno-canto.test/101' }),
    ).toBeUndefined();
  },
);

it('accepts http under a service URL that is configured as http', () => {
  const file = 'http://sounds.test/101/download';
  expect(parseRecord({ file }, 'http://sounds.test').audioUrl).toBe(file);
});

it('drops a record whose id is not a number', () => {
  expect(parseRecord({ id: '../101' })).toBeUndefined();
});

it('keeps the valid records beside a malformed one', () => {
  const body = createRecordingsResponse([null, createRecordingRecord()]);
  expect(parseRecordingsResponse(body, 'https://xeno-canto.test')).toHaveLength(
    1,
  );
});

it('rejects an HTML page', () => {
  expect(() =>
    parseRecordingsResponse('<html>', 'https://xeno-canto.test'),
  ).toThrow('expected object');
});
