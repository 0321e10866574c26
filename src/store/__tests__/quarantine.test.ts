import {
  createTestDraft,
  createTestEntry,
} from '../../../test/factories/journalEntry';
import {
  createFakeStorage,
  launchStore,
  readStoredState,
} from '../../../test/support/testStore';
import { saveEntry } from '../journal/entryThunks';
import { selectJournalEntries } from '../journal/journalSelectors';
import {
  acknowledgeQuarantine,
  flushStorage,
  selectStorageError,
} from '../storageStatusSlice';

const ENTRY = createTestEntry();

describe.each([
  ['malformed JSON', '{"version":1,"rec'],
  ['an invalid entry', '{"version":1,"record":{"id":7}}'],
  [
    'a newer format version',
    JSON.stringify({ version: 2, record: createTestEntry() }),
  ],
])('a stored record with %s', (_description, text) => {
  const quarantinedEntry = createTestEntry();
  const key = `journal/${quarantinedEntry.id}`;

  async function launchWithUnreadableRecord() {
    const storage = createFakeStorage({ journalEntries: [ENTRY] });
    storage.keyValueStorage.values.set(key, text);
    return { storage, store: await launchStore(storage) };
  }

  it('does not prevent the other entries from loading', async () => {
    const { store } = await launchWithUnreadableRecord();
    expect(selectJournalEntries(store.getState())).toEqual([ENTRY]);
  });

  it('stays in storage when another entry is saved', async () => {
    const { storage, store } = await launchWithUnreadableRecord();
    await store.dispatch(saveEntry(createTestDraft(), {}));
    expect(storage.keyValueStorage.values.get(key)).toBe(text);
  });

  it('is copied to a quarantine key before its id is written again', async () => {
    const { storage, store } = await launchWithUnreadableRecord();
    await store.dispatch(saveEntry(createTestDraft(quarantinedEntry), {}));
    expect(storage.keyValueStorage.values.get(`quarantine/${key}`)).toBe(text);
  });

  it('is not reported at later launches once acknowledged', async () => {
    const { storage, store } = await launchWithUnreadableRecord();
    store.dispatch(acknowledgeQuarantine());
    await store.dispatch(flushStorage());
    expect(selectStorageError(await readStoredState(storage))).toBeNull();
  });
});
