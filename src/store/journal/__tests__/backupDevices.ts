/** Simulated devices that create and restore backups. */
import { createTestEntryWithPhotos } from '../../../../test/factories/journalEntry';
import { FakeFileSystem } from '../../../../test/fakes/FakeFileSystem';
import {
  createBackupArchive,
  createFakeStorage,
  launchStore,
  NO_PROGRESS,
  type FakeStorage,
} from '../../../../test/support/testStore';
import { restoreBackup } from '../backupThunks';

const ARCHIVE_PATH = '/container/Caches/picked.zip';
export const PHOTO_WITH_ZIP_SIGNATURES =
  'jpeg PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 end';

export async function launchDevice(storage: FakeStorage = createFakeStorage()) {
  const store = await launchStore(storage);
  const { fileSystem } = storage;
  return {
    storage,
    fileSystem,
    store,
    createArchive: (options = NO_PROGRESS) =>
      createBackupArchive(store, fileSystem, options),
    restoreArchive: (archive: Uint8Array, options = NO_PROGRESS) => {
      fileSystem.writeFile(ARCHIVE_PATH, archive);
      return store.dispatch(restoreBackup(ARCHIVE_PATH, options));
    },
    listStoredData: () => [
      ...storage.keyValueStorage.values,
      ...fileSystem.listPaths(fileSystem.documentDirectory),
    ],
  };
}

export async function launchSourceDevice() {
  const fileSystem = new FakeFileSystem();
  const entries = [
    createTestEntryWithPhotos(fileSystem, ['photo-a', 'photo-b'], {
      text: 'Fox 🦊\nby the creek\r\n"quoted"',
      observedAt: '2025-03-03T08:00:00+01:00',
    }),
    createTestEntryWithPhotos(fileSystem, [PHOTO_WITH_ZIP_SIGNATURES], {
      text: 'Żubr w Białowieży',
      observedAt: '2025-03-02T08:00:00+01:00',
    }),
    createTestEntryWithPhotos(fileSystem, ['photo-d'], {
      iucnStatus: 'EN',
      lat: 26.01,
      lon: 76.5,
      observedAt: '2025-03-01T08:00:00+05:30',
    }),
  ];
  const favorites = [
    { parkId: 'za-kruger', addedAt: '2025-01-01T00:00:00.000Z' },
  ];
  const storage = createFakeStorage(
    { journalEntries: entries, favorites },
    fileSystem,
  );
  return { entries, ...(await launchDevice(storage)) };
}
