import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createLocalTimestamp } from '../../src/domain/time/timestamps';
import {
  createTestEntry,
  createTestEntryWithPhotos,
} from '../factories/journalEntry';
import { createStoredValues } from '../factories/storedValues';
import {
  enterText,
  openStoredEntry,
  readStoredEntries,
  submitEntryForm,
} from '../support/journalActions';
import {
  createTestDevice,
  mockHttp,
  pressButton,
  renderRoute,
} from '../support/renderApp';
import { createCandidate } from '../support/scanActions';

describe('a new entry from a measured gallery photo of an earlier date', () => {
  const capturedAt = '2025-03-03T08:00:00+01:00';

  async function openPrefilledEditor() {
    const device = createTestDevice();
    const photo = {
      path: '/gallery/photo.jpg',
      width: 800,
      height: 600,
      origin: 'gallery',
      capturedAt,
    };
    device.fileSystem.writeFile(photo.path, 'photo content');
    const observation = {
      source: 'ruler',
      photo,
      printLengthMm: 55,
      printWidthMm: 42,
    };
    await renderRoute(
      'JournalEditor',
      { speciesId: 'vulpes-vulpes', observation },
      device,
    );
    await screen.findByRole('button', { name: 'Open photo 1' });
    return device;
  }

  it('stores the species, the measurements and the photo', async () => {
    const device = await openPrefilledEditor();
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      {
        speciesId: 'vulpes-vulpes',
        source: 'ruler',
        printLengthMm: 55,
        printWidthMm: 42,
        photoUris: [expect.any(String)],
      },
    ]);
  });

  it('applies the date of the photo when it is accepted', async () => {
    const device = await openPrefilledEditor();
    await pressButton('Use the photo’s date');
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { observedAt: capturedAt },
    ]);
  });

  it('does not attach the current position', async () => {
    const device = await openPrefilledEditor();
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { lat: null, lon: null },
    ]);
  });
});

it('prompts before discarding a measurement that has no photo', async () => {
  const device = await renderRoute('JournalEditor', {
    observation: { source: 'ruler', printLengthMm: 55 },
  });
  await screen.findByDisplayValue('55');
  await pressButton('Cancel');
  await waitFor(() =>
    expect(device.dialog.requestConfirmation).toHaveBeenCalled(),
  );
});

describe('identifying the photo of an existing entry', () => {
  const overrides = {
    speciesId: 'unidentified',
    speciesName: 'Unidentified animal',
    scientificName: null,
    lat: 40,
    lon: -105,
  };

  async function identifyAfterEditing() {
    mockHttp.onPost().reply(200, [createCandidate('Canis latrans', 0.9)]);
    const device = await openStoredEntry(overrides);
    await enterText('Note', 'Typed before the scan');
    await pressButton('Open photo 1');
    await pressButton('Identify');
    await pressButton('Print');
    await pressButton('Save to journal: Coyote');
    await submitEntryForm();
    return readStoredEntries(device);
  }

  it('updates the species of that entry', async () => {
    expect(await identifyAfterEditing()).toMatchObject([
      { speciesId: 'canis-latrans' },
    ]);
  });

  it('keeps its time, position, photo and unsaved text', async () => {
    expect(await identifyAfterEditing()).toMatchObject([
      {
        observedAt: '2025-04-10T23:30:00-05:00',
        lat: 40,
        lon: -105,
        photoUris: [expect.any(String)],
        text: 'Typed before the scan',
      },
    ]);
  });
});

it('changes only the measurement of an existing entry after the ruler', async () => {
  const entry = createTestEntry({ lat: 40, lon: -105 });
  const device = createTestDevice({ journalEntries: [entry] });
  const observation = {
    source: 'ruler',
    journalEntryId: entry.id,
    printLengthMm: 55,
  };
  await renderRoute(
    'JournalEditor',
    { speciesId: 'unidentified', observation },
    device,
  );
  await screen.findByDisplayValue('55');
  await submitEntryForm();
  expect(await readStoredEntries(device)).toEqual([
    { ...entry, printLengthMm: 55, updatedAt: expect.any(String) },
  ]);
});

it('keeps an edit that another tab saved during the scan', async () => {
  mockHttp.onPost().reply(200, [createCandidate('Canis latrans', 0.9)]);
  const device = createTestDevice();
  const entry = createTestEntryWithPhotos(device.fileSystem, ['photo content']);
  await device.keyValueStorage.setMany(
    createStoredValues({ journalEntries: [entry] }),
  );
  await renderRoute('JournalEditor', { entryId: entry.id }, device);
  await pressButton('Open photo 1');
  await pressButton('Identify');
  await pressButton('Print');

  await fireEventAsync.press(await screen.findByLabelText('Journal tab'));
  await pressButton(/^Red Fox, 10 Apr/);
  await enterText('Note', 'Saved in the Journal tab');
  await submitEntryForm();

  await fireEventAsync.press(await screen.findByLabelText('Animals tab'));
  await pressButton('Save to journal: Coyote');
  await submitEntryForm();
  expect(await readStoredEntries(device)).toMatchObject([
    { speciesId: 'canis-latrans', text: 'Saved in the Journal tab' },
  ]);
});

it('copies the species and substrate of the previous entry on request', async () => {
  const previousEntry = createTestEntry({
    observedAt: createLocalTimestamp(new Date()),
    substrate: 'snow',
  });
  const device = createTestDevice({ journalEntries: [previousEntry] });
  await renderRoute('JournalEditor', {}, device);
  await pressButton('Same as last note: Red Fox · Snow');
  await submitEntryForm();
  expect(await readStoredEntries(device)).toMatchObject(
    Array(2).fill({ speciesId: 'vulpes-vulpes', substrate: 'snow' }),
  );
});
