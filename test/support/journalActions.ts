/** User actions and queries that the journal's Jest tests share. */
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { selectJournalEntries } from '../../src/store/journal/journalSelectors';
import type { JournalEntry } from '../../src/types/journal';
import { createTestEntryWithPhotos } from '../factories/journalEntry';
import { createStoredValues } from '../factories/storedValues';
import { createTestDevice, pressButton, renderApp } from './renderApp';
import { readStoredState, type FakeStorage } from './testStore';

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function findEntryCard(name: RegExp) {
  return screen.findByRole('button', { name });
}

/** Opens the editor on a new entry for an unidentified animal. */
export async function startNewEntry(device = createTestDevice()) {
  await renderApp('/journal', device);
  await pressButton('Add note');
  await pressButton(/^Choose an animal/);
  await pressButton('Unidentified animal');
  return device;
}

/** Opens the editor on a stored entry that has one photo. */
export async function openStoredEntry(
  overrides: Partial<JournalEntry> = {},
  device = createTestDevice(),
) {
  const entry = createTestEntryWithPhotos(
    device.fileSystem,
    ['photo content'],
    overrides,
  );
  await device.keyValueStorage.setMany(
    createStoredValues({ journalEntries: [entry] }),
  );
  await renderApp('/journal', device);
  await pressButton(new RegExp(`^${entry.speciesName}, `));
  await screen.findByLabelText('Note');
  return device;
}

export async function submitEntryForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

export async function readStoredEntries(storage: FakeStorage) {
  await act(() => new Promise(resolve => setImmediate(resolve)));
  return selectJournalEntries(await readStoredState(storage));
}
