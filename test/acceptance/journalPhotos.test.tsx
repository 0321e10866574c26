import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  enterText,
  openStoredEntry,
  readStoredEntries,
  startNewEntry,
  submitEntryForm,
} from '../support/journalActions';
import { pressButton } from '../support/renderApp';

describe('a camera photo added to an existing entry', () => {
  async function takePhoto() {
    await pressButton('Camera');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Open photo 2' });
  }

  it('keeps the unsaved text', async () => {
    await openStoredEntry();
    await enterText('Note', 'Typed before the photo');
    await takePhoto();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Typed before the photo',
    );
  });

  it('keeps the species and the time', async () => {
    const device = await openStoredEntry();
    await takePhoto();
    await submitEntryForm();
    expect(await readStoredEntries(device)).toMatchObject([
      { speciesId: 'vulpes-vulpes', observedAt: '2025-04-10T23:30:00-05:00' },
    ]);
  });
});

describe('two gallery photos of which the first is unreadable', () => {
  async function pickTwoPhotos() {
    const device = await startNewEntry();
    const paths = ['/picked/first.jpg', '/picked/second.jpg'];
    paths.forEach(path => device.fileSystem.writeFile(path, 'content'));
    device.photoPicker.pickPhotos.mockResolvedValue(paths);
    device.imageProcessor.resizeImage.mockRejectedValueOnce(
      new Error('Injected decoding failure'),
    );
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Open photo 1' });
    return device;
  }

  it('add the readable one', async () => {
    await pickTwoPhotos();
    expect(screen.getByText('Photos (1 of 6)')).toBeOnTheScreen();
  });

  it('report the unreadable one', async () => {
    const { dialog } = await pickTwoPhotos();
    expect(dialog.showMessage).toHaveBeenCalledWith(
      'Photo not added',
      expect.any(String),
    );
  });

  it('leave no picker copy behind', async () => {
    const { fileSystem } = await pickTwoPhotos();
    expect(fileSystem.listPaths('/picked')).toEqual([]);
  });
});

it('reports a photo that the viewer cannot open', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementationOnce((_uri, _onSuccess, onFailure) =>
      onFailure(new Error('Injected decoding failure')),
    );
  await openStoredEntry();
  await pressButton('Open photo 1');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^This photo couldn’t be opened/,
  );
});
