import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import {
  createTestDraft,
  createTestEntryWithPhotos,
} from '../../../../test/factories/journalEntry';
import { FakeFileSystem } from '../../../../test/fakes/FakeFileSystem';
import {
  createBackupArchive,
  createFakeStorage,
  launchStore,
  NO_PROGRESS,
  readPhotoTexts,
  readStoredState,
  type FakeStorage,
} from '../../../../test/support/testStore';
import { getPhotoPath } from '../../../services/journalPhotoService';
import { BACKUP_LIMITS } from '../../../types/backup';
import { selectFavoriteParkIds } from '../../favoritesSlice';
import { backUpJournal, restoreBackup } from '../backupThunks';
import { saveEntry } from '../entryThunks';
import {
  selectJournalEntries,
  selectNotBackedUpCount,
} from '../journalSelectors';

const ARCHIVE_PATH = '/container/Caches/picked.zip';
const PHOTO_WITH_ZIP_SIGNATURES =
  'jpeg PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 end';

async function launchDevice(storage: FakeStorage = createFakeStorage()) {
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

async function launchSourceDevice() {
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

function editMembers(
  archive: Uint8Array,
  applyEdit: (members: Unzipped) => unknown,
) {
  const members = unzipSync(archive);
  applyEdit(members);
  return zipSync(members, { level: 0 });
}

function findMemberName(members: Unzipped, prefix: string) {
  return Object.keys(members).findLast(name => name.startsWith(prefix)) ?? '';
}

function replaceMemberText(
  archive: Uint8Array,
  prefix: string,
  pattern: string | RegExp,
  replacement: string,
) {
  return editMembers(archive, members => {
    const name = findMemberName(members, prefix);
    members[name] = strToU8(
      strFromU8(members[name]).replace(pattern, replacement),
    );
  });
}

function addMember(archive: Uint8Array, name: string) {
  return editMembers(archive, members => (members[name] = strToU8('content')));
}

function removeMember(archive: Uint8Array, prefix: string) {
  return editMembers(
    archive,
    members => delete members[findMemberName(members, prefix)],
  );
}

function setLastMemberSize(archive: Uint8Array, sizeBytes: number) {
  const bytes = Buffer.from(archive);
  const originalSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(sizeBytes, originalSizeOffset);
  return bytes;
}

describe('a backup of three entries restored twice on an empty device', () => {
  async function restoreTwice() {
    const source = await launchSourceDevice();
    const archive = await source.createArchive();
    const target = await launchDevice();
    const results = [
      await target.restoreArchive(archive),
      await target.restoreArchive(archive),
    ];
    return {
      source,
      target,
      results,
      state: await readStoredState(target.storage),
    };
  }

  it('yields exactly the same entries', async () => {
    const { source, state } = await restoreTwice();
    expect(selectJournalEntries(state)).toEqual(source.entries);
  });

  it('yields identical photos', async () => {
    const { source, target } = await restoreTwice();
    const fileNames = source.entries.flatMap(entry => entry.photoUris);
    expect(readPhotoTexts(target.fileSystem, fileNames)).toEqual([
      'photo-a',
      'photo-b',
      PHOTO_WITH_ZIP_SIGNATURES,
      'photo-d',
    ]);
  });

  it('keeps the coordinates of a threatened species', async () => {
    const { state } = await restoreTwice();
    expect(selectJournalEntries(state)[2]).toMatchObject({
      iucnStatus: 'EN',
      lat: 26.01,
      lon: 76.5,
    });
  });

  it('restores the favorites', async () => {
    const { state } = await restoreTwice();
    expect(selectFavoriteParkIds(state)).toEqual(new Set(['za-kruger']));
  });

  it('reports no additions the second time', async () => {
    const { results } = await restoreTwice();
    expect(results).toEqual([
      {
        addedCount: 3,
        updatedCount: 0,
        unchangedCount: 0,
        addedFavoriteCount: 1,
      },
      {
        addedCount: 0,
        updatedCount: 0,
        unchangedCount: 3,
        addedFavoriteCount: 0,
      },
    ]);
  });

  it('counts the restored entries as backed up', async () => {
    const { state } = await restoreTwice();
    expect(selectNotBackedUpCount(state)).toBe(0);
  });
});

describe('restoreBackup', () => {
  async function createOldAndNewArchives() {
    const source = await launchSourceDevice();
    const oldArchive = await source.createArchive();
    const draft = createTestDraft(source.entries[0], {
      text: 'Edited',
      photoUris: [],
    });
    await source.store.dispatch(saveEntry(draft, {}));
    return { source, oldArchive, newArchive: await source.createArchive() };
  }

  it('keeps a local edit that is newer than the backup', async () => {
    const { source, oldArchive } = await createOldAndNewArchives();
    await source.restoreArchive(oldArchive);
    expect(selectJournalEntries(source.store.getState())[0].text).toBe(
      'Edited',
    );
  });

  it('replaces a local entry that is older than the backup', async () => {
    const { oldArchive, newArchive } = await createOldAndNewArchives();
    const target = await launchDevice();
    await target.restoreArchive(oldArchive);
    await target.restoreArchive(newArchive);
    expect(selectJournalEntries(target.store.getState())[0].text).toBe(
      'Edited',
    );
  });

  it('replaces a lost photo file of an unchanged entry', async () => {
    const source = await launchSourceDevice();
    const archive = await source.createArchive();
    const { photoUris } = source.entries[0];
    await source.fileSystem.deletePath(
      getPhotoPath(source.fileSystem, photoUris[0]),
    );
    await source.restoreArchive(archive);
    expect(readPhotoTexts(source.fileSystem, photoUris)).toEqual([
      'photo-a',
      'photo-b',
    ]);
  });

  it('accepts a backup that another tool has recompressed', async () => {
    const archive = await (await launchSourceDevice()).createArchive();
    const target = await launchDevice();
    const result = await target.restoreArchive(
      zipSync(unzipSync(archive), { level: 6 }),
    );
    expect(result.addedCount).toBe(3);
  });

  it('changes nothing when the record write fails', async () => {
    const archive = await (await launchSourceDevice()).createArchive();
    const target = await launchDevice();
    target.storage.keyValueStorage.injectFailure('setMany');
    await expect(target.restoreArchive(archive)).rejects.toThrow('setMany');
    expect(target.listStoredData()).toEqual([]);
  });

  it('changes nothing when aborted after the first photo', async () => {
    const archive = await (await launchSourceDevice()).createArchive();
    const target = await launchDevice();
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(target.restoreArchive(archive, options)).rejects.toMatchObject(
      { code: 'aborted' },
    );
    expect(target.listStoredData()).toEqual([]);
  });

  it('rejects when the photos exceed the free space', async () => {
    const archive = await (await launchSourceDevice()).createArchive();
    const target = await launchDevice();
    target.fileSystem.capacityBytes = archive.length + 10;
    await expect(target.restoreArchive(archive)).rejects.toMatchObject({
      code: 'insufficientSpace',
    });
  });
});

describe.each<[string, string, (archive: Uint8Array) => Uint8Array]>([
  ['no content', 'unknownFormat', () => new Uint8Array()],
  [
    'plain text',
    'unknownFormat',
    () => strToU8('This is not an archive, only a line of text.'),
  ],
  [
    'no manifest',
    'unknownFormat',
    archive => removeMember(archive, 'manifest'),
  ],
  ['a truncated end', 'corrupt', archive => archive.slice(0, -30)],
  [
    'a changed byte in the last photo',
    'corrupt',
    archive =>
      strToU8(strFromU8(archive, true).replace('photo-d', 'photo-x'), true),
  ],
  ['a missing photo', 'corrupt', archive => removeMember(archive, 'photos/')],
  ['missing entries', 'corrupt', archive => removeMember(archive, 'entries/')],
  [
    'a photo name that traverses directories',
    'corrupt',
    archive =>
      replaceMemberText(archive, 'entries/', /[\w-]+\.jpg/, '../../a.jpg'),
  ],
  [
    'a newer version',
    'unsupportedVersion',
    archive =>
      replaceMemberText(archive, 'manifest', '"version": 1', '"version": 2'),
  ],
  [
    'a parent directory path',
    'unsafePath',
    archive => addMember(archive, 'photos/../../a.jpg'),
  ],
  [
    'a backslash parent directory path',
    'unsafePath',
    archive => addMember(archive, '..\\a.jpg'),
  ],
  ['an absolute path', 'unsafePath', archive => addMember(archive, '/a.jpg')],
  [
    'an oversized member',
    'limitExceeded',
    archive => setLastMemberSize(archive, BACKUP_LIMITS.maxMemberBytes + 1),
  ],
  [
    'an oversized extracted total',
    'limitExceeded',
    archive =>
      setLastMemberSize(
        addMember(archive, 'extra'),
        BACKUP_LIMITS.maxArchiveBytes,
      ),
  ],
])('an archive with %s', (_description, code, corruptArchive) => {
  async function restoreInvalidArchive() {
    const archive = await (await launchSourceDevice()).createArchive();
    const target = await launchDevice();
    const error = await target
      .restoreArchive(corruptArchive(archive))
      .catch(reason => reason);
    return { target, error };
  }

  it(`is rejected as ${code}`, async () => {
    const { error } = await restoreInvalidArchive();
    expect(error).toMatchObject({ code });
  });

  it('changes nothing', async () => {
    const { target } = await restoreInvalidArchive();
    expect(target.listStoredData()).toEqual([]);
  });
});

describe('backUpJournal', () => {
  it('writes each photo before it reads the next', async () => {
    const { fileSystem, createArchive } = await launchSourceDevice();
    const readSpy = jest.spyOn(fileSystem, 'readBytes');
    const readCounts: number[] = [];
    await createArchive({
      ...NO_PROGRESS,
      onProgress: () => readCounts.push(readSpy.mock.calls.length),
    });
    expect(readCounts).toEqual([0, 0, 1, 2, 3, 4]);
  });

  it('leaves only later edits counted as not backed up', async () => {
    const { entries, store, createArchive } = await launchSourceDevice();
    await createArchive();
    await store.dispatch(saveEntry(createTestDraft(entries[0]), {}));
    expect(selectNotBackedUpCount(store.getState())).toBe(1);
  });

  it('marks nothing when the share sheet is dismissed', async () => {
    const { store } = await launchSourceDevice();
    await store.dispatch(
      backUpJournal({ shareContent: async () => false }, NO_PROGRESS),
    );
    expect(selectNotBackedUpCount(store.getState())).toBe(3);
  });

  it('stays restorable when a photo file is missing', async () => {
    const { entries, fileSystem, createArchive } = await launchSourceDevice();
    await fileSystem.deletePath(
      getPhotoPath(fileSystem, entries[0].photoUris[0]),
    );
    const target = await launchDevice();
    const result = await target.restoreArchive(await createArchive());
    expect(result.addedCount).toBe(3);
  });

  it('includes the text of quarantined records', async () => {
    const storage = createFakeStorage();
    storage.keyValueStorage.values.set('journal/1234', '{"vers');
    const members = unzipSync(
      await (await launchDevice(storage)).createArchive(),
    );
    expect(JSON.parse(strFromU8(members['quarantined.json']))).toEqual({
      1234: '{"vers',
    });
  });

  it('deletes the partial archive after a failed write', async () => {
    const { fileSystem, createArchive } = await launchSourceDevice();
    fileSystem.injectFailure('appendBytes', { skipCount: 4 });
    await expect(createArchive()).rejects.toThrow('appendBytes');
    expect(fileSystem.listPaths(fileSystem.cacheDirectory)).toEqual([]);
  });

  it('rejects instead of writing an empty backup after a failed load', async () => {
    const { storage } = await launchSourceDevice();
    storage.keyValueStorage.injectFailure('getMany');
    const device = await launchDevice(storage);
    await expect(device.createArchive()).rejects.toThrow(
      'journal.loadStatus must be loaded',
    );
  });
});
