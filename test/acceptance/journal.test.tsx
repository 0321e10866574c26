import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestEntry } from '../factories/journalEntry';
import {
  enterText,
  findEntryCard,
  openStoredEntry,
  readStoredEntries,
  submitEntryForm,
  startNewEntry,
} from '../support/journalActions';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderApp,
  renderRoute,
} from '../support/renderApp';

const EMPTY_STATE_TEXT = 'No notes yet – open an animal and add one';

describe('acceptance check 9: create, edit and delete a journal entry', () => {
  it('shows the empty state for an empty journal', async () => {
    await renderApp('/journal');
    expect(await screen.findByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
  });

  it('lists a created entry', async () => {
    await renderApp('/journal');
    await pressButton('Add note');
    await pressButton(/^Choose an animal/);
    await enterText('Search by name', 'red fox');
    await pressButton(/^Red Fox, Mammal/);
    await enterText('Note', 'By the creek');
    await submitEntryForm();
    expect(await findEntryCard(/^Red Fox, .*By the creek$/)).toBeOnTheScreen();
  });

  it('lists the edited text', async () => {
    await openStoredEntry();
    await enterText('Note', 'Edited text');
    await submitEntryForm();
    expect(await findEntryCard(/Edited text$/)).toBeOnTheScreen();
  });

  it('shows the empty state after a confirmed deletion', async () => {
    await openStoredEntry();
    await pressButton('Delete note');
    expect(await screen.findByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
  });

  it('keeps the entry when the deletion is not confirmed', async () => {
    const device = await openStoredEntry();
    device.dialog.requestConfirmation.mockResolvedValue(false);
    await pressButton('Delete note');
    expect(await readStoredEntries(device)).toHaveLength(1);
  });
});

describe('the journal list', () => {
  const journalEntries = [
    createTestEntry({
      text: 'Oldest',
      observedAt: '2025-04-11T08:00:00+12:00',
    }),
    createTestEntry({
      text: 'Near Białowieża',
      observedAt: '2025-04-10T23:30:00-05:00',
    }),
    createTestEntry({
      speciesId: 'removed-species',
      speciesName: 'Removed Species',
      text: 'Newest',
      observedAt: '2025-05-01T08:00:00+00:00',
    }),
  ];

  async function renderJournal() {
    const device = await renderApp(
      '/journal',
      createTestDevice({ journalEntries }),
    );
    await findEntryCard(/Newest$/);
    return device;
  }

  function listVisibleTexts() {
    return screen
      .queryAllByText(/^(Oldest|Near Białowieża|Newest)$/)
      .map(text => text.props.children);
  }

  it('orders entries by instant, newest first', async () => {
    await renderJournal();
    expect(listVisibleTexts()).toEqual(['Newest', 'Near Białowieża', 'Oldest']);
  });

  it('counts species and entries', async () => {
    await renderJournal();
    expect(screen.getByText('2 species · 3 notes')).toBeOnTheScreen();
  });

  it('shows the name of a species that is absent from the catalog', async () => {
    await renderJournal();
    expect(screen.getByText('Removed Species')).toBeOnTheScreen();
  });

  it('searches text without regard to accents', async () => {
    await renderJournal();
    await enterText('Search notes', 'bialowieza');
    expect(listVisibleTexts()).toEqual(['Near Białowieża']);
  });

  it('filters by species', async () => {
    await renderJournal();
    await pressButton(/^Filter by animal/);
    await pressControl('radio', 'Red Fox (2)');
    expect(listVisibleTexts()).toEqual(['Near Białowieża', 'Oldest']);
  });

  it('counts the entries that are not backed up', async () => {
    await renderJournal();
    expect(await screen.findByText('3 notes not backed up')).toBeOnTheScreen();
  });

  it('hides the count after a backup', async () => {
    await renderJournal();
    await pressButton('Back up');
    await screen.findByText('Backup made');
    expect(screen.queryByText(/not backed up/)).toBeNull();
  });

  it('adds an entry for the species of a species journal', async () => {
    await renderRoute(
      'SpeciesJournal',
      { speciesId: 'vulpes-vulpes' },
      createTestDevice({ journalEntries }),
    );
    await pressButton('Add note');
    await submitEntryForm();
    expect(screen.getByText('3 notes')).toBeOnTheScreen();
  });
});

describe('a launch whose first read fails', () => {
  async function renderWithFailedRead() {
    const device = createTestDevice({ journalEntries: [createTestEntry()] });
    device.keyValueStorage.injectFailure('getAllKeys', { failureCount: 1 });
    return renderApp('/journal', device);
  }

  it('reports the failure instead of an empty journal', async () => {
    await renderWithFailedRead();
    expect(
      await screen.findByText('Your journal didn’t open'),
    ).toBeOnTheScreen();
  });

  it('lists the entries after Retry', async () => {
    await renderWithFailedRead();
    await pressButton('Retry');
    expect(await findEntryCard(/^Red Fox/)).toBeOnTheScreen();
  });
});

describe('an app that is killed with the editor open', () => {
  async function killAndResumeDraft() {
    const device = await startNewEntry();
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Open photo 1' });
    await enterText('Note', 'Half a sente');
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );
    screen.unmount();
    await renderApp('/journal', device);
    await pressButton(/^Continue unfinished note/);
  }

  it('restores the text of the draft', async () => {
    await killAndResumeDraft();
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
      'Half a sente',
    );
  });

  it('restores the photo of the draft', async () => {
    await killAndResumeDraft();
    expect(
      await screen.findByRole('button', { name: 'Open photo 1' }),
    ).toBeOnTheScreen();
  });
});
