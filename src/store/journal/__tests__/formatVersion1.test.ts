/** The fixtures hold what version 1 wrote. Every later release must open them unchanged. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FakeFileSystem } from '../../../../test/fakes/FakeFileSystem';
import { FakeKeyValueStorage } from '../../../../test/fakes/FakeKeyValueStorage';
import {
  createFakeStorage,
  launchStore,
  NO_PROGRESS,
  readPhotoTexts,
  readStoredState,
} from '../../../../test/support/testStore';
import { selectStorageError } from '../../storageStatusSlice';
import { restoreBackup } from '../backupThunks';
import { selectJournalEntries } from '../journalSelectors';
import storedValues from './fixtures/storage-v1.json';

const ENTRY_ID = '3f0c8f5e-6a1d-4c57-9b0e-2d7a41c9e801';
const PHOTO_FILE_NAME = `${ENTRY_ID}_b7d2e4a0-1c3f-4e68-8a95-6f0d2c7b9e12.jpg`;
const EXPECTED_ENTRY = {
  id: ENTRY_ID,
  speciesId: 'lynx-lynx',
  speciesName: 'Eurasian Lynx',
  observedAt: '2026-02-03T07:15:00+01:00',
  lat: 52.7472,
  lon: 23.8733,
  text: 'Ryś 🐾\nRound print, no claws',
  photoUris: [PHOTO_FILE_NAME],
  printLengthMm: 78,
  printWidthMm: 82.5,
  strideMm: 900,
  foot: 'front',
  substrate: 'snow',
  gait: 'walk',
  source: 'ruler',
};

describe('storage written by version 1', () => {
  function loadFixtureState() {
    return readStoredState({
      keyValueStorage: new FakeKeyValueStorage(storedValues),
      fileSystem: new FakeFileSystem(),
    });
  }

  it('loads the entry', async () => {
    expect(selectJournalEntries(await loadFixtureState())).toMatchObject([
      EXPECTED_ENTRY,
    ]);
  });

  it('quarantines no record', async () => {
    expect(selectStorageError(await loadFixtureState())).toBeNull();
  });

  it('resolves photos in the journal-photos directory', () => {
    const fileSystem = new FakeFileSystem();
    fileSystem.writeFile(
      `${fileSystem.documentDirectory}/journal-photos/${PHOTO_FILE_NAME}`,
      'photo content',
    );
    expect(readPhotoTexts(fileSystem, [PHOTO_FILE_NAME])).toEqual([
      'photo content',
    ]);
  });
});

describe('a backup written by version 1', () => {
  it('restores the entry', async () => {
    const storage = createFakeStorage();
    storage.fileSystem.writeFile(
      '/backup.zip',
      readFileSync(join(__dirname, 'fixtures/backup-v1.zip')),
    );
    const store = await launchStore(storage);
    await store.dispatch(restoreBackup('/backup.zip', NO_PROGRESS));
    expect(selectJournalEntries(store.getState())).toMatchObject([
      EXPECTED_ENTRY,
    ]);
  });
});
