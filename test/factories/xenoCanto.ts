/** Invented Xeno-canto v3 records and responses. */
export function createRecordingRecord(overrides = {}) {
  const { id = '101' } = overrides;
  return {
    id,
    type: 'call',
    rec: 'Test Recordist',
    cnt: 'Norway',
    q: 'A',
    length: '0:20',
    url: `https://xeno-canto.test/${id}`,
    file: `https://xeno-canto.test/${id}/download`,
    'file-name': `XC${id}-call.mp3`,
    lic: 'https://creativecommons.org/licenses/by-nc-sa/4.0/',
    ...overrides,
  };
}

export function createRecordingsResponse(recordings) {
  return {
    numRecordings: String(recordings.length),
    numSpecies: '1',
    page: 1,
    numPages: 1,
    recordings,
  };
}
