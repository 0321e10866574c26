import { formatLicenseName } from '../recordingLabels';
import {
  buildRecordingsQuery,
  selectBestRecordings,
} from '../selectRecordings';

/** Returns the indexes of the selected recordings, best first. */
function selectIndexes(overridesList) {
  const recordings = overridesList.map((overrides, index) => ({
    id: index,
    soundType: 'song',
    quality: 'A',
    fileExtension: 'mp3',
    durationSeconds: 20,
    ...overrides,
  }));
  return selectBestRecordings(recordings).map(({ id }) => id);
}

describe('buildRecordingsQuery', () => {
  it('strips quotes from the name', () => {
    expect(buildRecordingsQuery('Vulpes "vulpes"')).toBe(
      'sp:"Vulpes vulpes" len:3-90',
    );
  });
});

describe('selectBestRecordings', () => {
  it('ranks an unrated recording between grades B and D', () => {
    expect(
      selectIndexes([
        { quality: 'D' },
        { quality: 'no score' },
        { quality: 'B' },
      ]),
    ).toEqual([2, 1, 0]);
  });

  it('prefers MP3 at the same grade', () => {
    expect(selectIndexes([{ fileExtension: 'wav' }, {}])).toEqual([1, 0]);
  });

  it('prefers a short recording to a long one', () => {
    expect(selectIndexes([{ durationSeconds: 85 }, {}])).toEqual([1, 0]);
  });

  it('puts a good recording of another sound type before a second song', () => {
    expect(
      selectIndexes([{}, {}, { soundType: 'alarm call', quality: 'B' }]),
    ).toEqual([0, 2, 1]);
  });

  it('keeps at most four', () => {
    expect(selectIndexes(Array(9).fill({}))).toHaveLength(4);
  });
});

describe('formatLicenseName', () => {
  it.each([
    ['https://creativecommons.org/licenses/by-nc-nd/2.5/', 'CC BY-NC-ND 2.5'],
    ['https://creativecommons.org/publicdomain/zero/1.0/', 'CC0 1.0'],
    ['https://licenses.test/other', 'Licence'],
  ])('names %s as %s', (licenseUrl, expectedName) => {
    expect(formatLicenseName(licenseUrl)).toBe(expectedName);
  });
});
