/** Stores that start with a saved entry or with an unsaved draft. */
import {
  createTestDraft,
  createTestEntry,
  createTestEntryWithPhotos,
} from '../../../../test/factories/journalEntry';
import { FakeFileSystem } from '../../../../test/fakes/FakeFileSystem';
import {
  createFakeStorage,
  launchStore,
} from '../../../../test/support/testStore';
import { createPhotoFileName } from '../../../services/journalPhotoService';

export async function launchWithStoredEntry() {
  const fileSystem = new FakeFileSystem();
  const entry = createTestEntryWithPhotos(fileSystem, ['first', 'second']);
  const storage = createFakeStorage({ journalEntries: [entry] }, fileSystem);
  return { entry, storage, fileSystem, store: await launchStore(storage) };
}

/** The draft has two photos of five bytes each, both still in the cache directory. */
export async function launchWithNewDraft() {
  const storage = createFakeStorage();
  const { fileSystem } = storage;
  const entry = createTestEntry();
  const sourcePaths: Record<string, string> = {};
  for (const content of ['11111', '22222']) {
    const path = `${fileSystem.cacheDirectory}/${content}.jpg`;
    fileSystem.writeFile(path, content);
    sourcePaths[createPhotoFileName(entry.id)] = path;
  }
  const draft = createTestDraft(entry, { photoUris: Object.keys(sourcePaths) });
  return {
    draft,
    sourcePaths,
    storage,
    fileSystem,
    store: await launchStore(storage),
  };
}

export function listDocumentPaths(fileSystem: FakeFileSystem) {
  return fileSystem.listPaths(fileSystem.documentDirectory);
}
