import { strFromU8, unzipSync, zipSync } from 'fflate';
import { createTestDraft } from '../../../../test/factories/journalEntry';
import {
  createFakeStorage,
  NO_PROGRESS,
  readPhotoTexts,
  readStoredState,
} from '../../../../test/support/testStore';
import { getPhotoPath } from '../../../services/journalPhotoService';
import { selectFavoriteParkIds } from '../../favoritesSlice';
import { backUpJournal } from '../backupThunks';
import { saveEntry } from '../entryThunks';
import {
  selectJournalEntries,
  selectNotBackedUpCount,
} from '../journalSelectors';
import {
  launchDevice,
  launchSourceDevice,
  PHOTO_WITH_ZIP_SIGNATURES,
} from './backupDevices';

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
