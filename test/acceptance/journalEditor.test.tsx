import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { getPhotoPath } from '../../src/services/journalPhotoService';
import {
  enterText,
  findEntryCard,
  openStoredEntry,
  readStoredEntries,
  startNewEntry,
  submitEntryForm,
} from '../support/journalActions';
import {
  createTestDevice,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/renderApp';
import { readPhotoTexts } from '../support/testStore';

describe('leaving the editor', () => {
  it('does not prompt when nothing changed', async () => {
    const device = await openStoredEntry();
    await pressButton('Cancel');
    await findEntryCard(/^Red Fox, 10 Apr/);
    expect(device.dialog.requestConfirmation).not.toHaveBeenCalled();
  });

  it('prompts after one typed letter', async () => {
    const device = await openStoredEntry({ text: '' });
    await enterText('Note', 'a');
    await pressButton('Cancel');
    await findEntryCard(/^Red Fox, 10 Apr/);
    expect(device.dialog.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('prompts on the hardware back button', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const device = await openStoredEntry({ text: '' });
    await enterText('Note', 'a');
    const [, handleBackPress] = addListenerSpy.mock.calls[0];
    await act(async () => handleBackPress());
    expect(device.dialog.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('keeps the text when the prompt is declined', async () => {
    const device = await openStoredEntry({ text: '' });
    device.dialog.requestConfirmation.mockResolvedValue(false);
    await enterText('Note', 'a');
    await pressButton('Cancel');
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('a');
  });

  it('keeps a photo that was removed before the changes were discarded', async () => {
    const device = await openStoredEntry();
    await pressButton('Open photo 1');
    await pressButton('Remove photo');
    await pressButton('Cancel');
    await findEntryCard(/^Red Fox, 10 Apr/);
    const [entry] = await readStoredEntries(device);
    expect(readPhotoTexts(device.fileSystem, entry.photoUris)).toEqual([
      'photo content',
    ]);
  });
});

describe('invalid input', () => {
  it('reports a missing species', async () => {
    await renderRoute('JournalEditor', {});
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^Choose an animal/,
    );
  });

  it('reports excess text', async () => {
    await openStoredEntry();
    await enterText('Note', 'a'.repeat(5003));
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Shorten the note by 3 characters.',
    );
  });

  it('does not save an unparseable length', async () => {
    const device = await openStoredEntry({ printLengthMm: 50 });
    await enterText('Print length (mm)', 'large');
    await pressButton('Save');
    await screen.findByRole('alert');
    expect(await readStoredEntries(device)).toMatchObject([
      { printLengthMm: 50 },
    ]);
  });
});

describe('saving', () => {
  it('stores lengths typed in inches as millimeters', async () => {
    const device = await openStoredEntry(
      {},
      createTestDevice({ settings: { unitSystem: 'imperial' } }),
    );
    await enterText('Print length (in)', '2 1/2');
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { printLengthMm: 63.5 },
    ]);
  });

  it('stores the track fields', async () => {
    const device = await openStoredEntry();
    await pressControl('radio', 'Hind');
    await pressControl('radio', 'Snow');
    await pressControl('radio', 'Trot');
    await enterText('Stride (mm)', '700');
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { foot: 'hind', substrate: 'snow', gait: 'trot', strideMm: 700 },
    ]);
  });

  it('stores a picked date and UTC offset', async () => {
    const device = await openStoredEntry();
    await pressButton('Date, 10 Apr 2025');
    await fireEventAsync(
      screen.getByLabelText('Date and time picker'),
      'confirm',
      new Date(2025, 2, 5),
    );
    await pressButton(/^Time zone, /);
    await pressControl('radio', 'UTC+5:30');
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { observedAt: '2025-03-05T23:30:00+05:30' },
    ]);
  });

  it('stores the device position on request', async () => {
    const device = await openStoredEntry();
    await pressButton('Add my position');
    await screen.findByRole('button', { name: 'Remove position' });
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { lat: 40.377, lon: -105.522 },
    ]);
  });

  it('stores a camera photo', async () => {
    const device = await startNewEntry();
    await pressButton('Camera');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Open photo 1' });
    await submitEntryForm();
    const [entry] = await readStoredEntries(device);
    expect(
      device.fileSystem.listPaths(device.fileSystem.documentDirectory),
    ).toContain(getPhotoPath(device.fileSystem, entry.photoUris[0]));
  });

  it('succeeds offline after locating times out', async () => {
    const device = await startNewEntry(createTestDevice({ isOnline: false }));
    device.geolocation.getCurrentPosition.mockResolvedValue({
      status: 'timeout',
    });
    await pressButton('Add my position');
    await screen.findByText(/^No position arrived in time/);
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([{ lat: null }]);
  });
});

describe('a save whose second photo copy fails', () => {
  async function saveWithFailingCopy() {
    const device = await startNewEntry();
    device.fileSystem.injectFailure('copyFile', { skipCount: 1 });
    await enterText('Note', 'Keep this text');
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Open photo 1' });
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Open photo 2' });
    await pressButton('Save');
    await screen.findByText('Not saved');
    return device;
  }

  it('does not show "Saved"', async () => {
    await saveWithFailingCopy();
    expect(
      screen.queryByText('Saved', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('keeps the typed text', async () => {
    await saveWithFailingCopy();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Keep this text');
  });

  it('stores both photos when repeated after the failure clears', async () => {
    const device = await saveWithFailingCopy();
    device.fileSystem.clearFailures();
    await submitEntryForm();
    const [entry] = await readStoredEntries(device);
    expect(readPhotoTexts(device.fileSystem, entry.photoUris)).toHaveLength(2);
  });
});
