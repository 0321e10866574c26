import { createTestEntryWithPhotos } from '../../../../test/factories/journalEntry';
import { launchStore } from '../../../../test/support/testStore';
import { cleanUpJournalFiles } from '../cleanUpJournalFiles';
import { updateDraft } from '../entryThunks';
import { selectJournalDrafts } from '../journalSelectors';
import {
  launchWithNewDraft,
  launchWithStoredEntry,
  listDocumentPaths,
} from './journalStores';

describe('cleanUpJournalFiles', () => {
  it('deletes only orphaned files', async () => {
    const { fileSystem, store } = await launchWithStoredEntry();
    const expectedPaths = listDocumentPaths(fileSystem);
    createTestEntryWithPhotos(fileSystem, ['orphan']);
    await store.dispatch(cleanUpJournalFiles());
    expect(listDocumentPaths(fileSystem)).toEqual(expectedPaths);
  });

  it('deletes nothing after a failed load', async () => {
    const { storage, fileSystem } = await launchWithStoredEntry();
    storage.keyValueStorage.injectFailure('getMany');
    const store = await launchStore(storage);
    await store.dispatch(cleanUpJournalFiles());
    expect(listDocumentPaths(fileSystem)).toHaveLength(2);
  });

  it('keeps the photos of a quarantined entry', async () => {
    const { entry, storage, fileSystem } = await launchWithStoredEntry();
    storage.keyValueStorage.values.set(`journal/${entry.id}`, '{"vers');
    const store = await launchStore(storage);
    await store.dispatch(cleanUpJournalFiles());
    expect(listDocumentPaths(fileSystem)).toHaveLength(2);
  });

  it('drops draft photos that were never copied', async () => {
    const { draft, store } = await launchWithNewDraft();
    store.dispatch(updateDraft(draft));
    await store.dispatch(cleanUpJournalFiles());
    expect(selectJournalDrafts(store.getState())[0].values.photoUris).toEqual(
      [],
    );
  });
});
