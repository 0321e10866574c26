/** Tests catalog updates through the app's screens. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  BUNDLED_VERSION,
  createTestRelease,
  serveRelease,
  UPDATED_SPECIES_NAME,
} from '../factories/catalogRelease';
import { installCatalog } from '../support/installCatalog';
import {
  createTestDevice,
  mockHttp,
  renderApp,
  renderRoute,
} from '../support/renderApp';

const release = createTestRelease(29990108153000);

function createDeviceWithUpdate(options) {
  const device = createTestDevice(options);
  serveRelease(mockHttp, device.fileSystem, release);
  return device;
}

describe('a published update', () => {
  it('appears in the list after launch', async () => {
    await renderApp('/animals', createDeviceWithUpdate());
    expect(await screen.findByText(UPDATED_SPECIES_NAME)).toBeOnTheScreen();
  });

  it('keeps the open page mounted', async () => {
    await renderApp('/species/orycteropus-afer', createDeviceWithUpdate());
    const heading = await screen.findByRole('heading', { name: 'About' });
    await screen.findAllByText(UPDATED_SPECIES_NAME);
    expect(screen.getAllByRole('heading').includes(heading)).toBe(true);
  });

  it('keeps the text of an unsaved journal entry', async () => {
    await renderRoute(
      'JournalEditor',
      { speciesId: 'orycteropus-afer' },
      createDeviceWithUpdate(),
    );
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Fresh burrow');
    await screen.findAllByText(UPDATED_SPECIES_NAME, {
      includeHiddenElements: true,
    });
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fresh burrow');
  });

  it('is not requested while offline', async () => {
    const device = createDeviceWithUpdate({ isOnline: false });
    installCatalog(device, createTestRelease(BUNDLED_VERSION));
    await renderApp('/animals', device);
    // The superseded download is deleted at the time when the update check would start.
    await waitFor(() => expect(device.fileSystem.listPaths()).toEqual([]));
    expect(mockHttp.history).toHaveLength(0);
  });

  it('is installed when the connection returns', async () => {
    const device = await renderApp(
      '/animals',
      createDeviceWithUpdate({ isOnline: false }),
    );
    act(() => device.network.emitValue(true));
    expect(await screen.findByText(UPDATED_SPECIES_NAME)).toBeOnTheScreen();
  });
});

describe('a downloaded catalog', () => {
  it('has its version displayed in Settings', async () => {
    const device = createTestDevice();
    installCatalog(device, release);
    await renderRoute('Settings', undefined, device);
    expect(
      await screen.findByText(/Catalog 2999\.01\.08\.153000$/),
    ).toBeOnTheScreen();
  });

  it('falls back to the bundled list when a chunk is damaged', async () => {
    const device = createTestDevice({ isOnline: false });
    installCatalog(device, {
      ...release,
      bundle: release.bundle.replace('(updated)"', '(updated) '),
    });
    await renderApp('/animals', device);
    expect(await screen.findByText('Aardvark')).toBeOnTheScreen();
  });
});
