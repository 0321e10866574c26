import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  createTestDevice,
  mockHttp,
  pressButton,
  renderApp,
} from '../support/renderApp';
import { createCandidate } from '../support/scanActions';

describe('acceptance check 4: scanning a footprint with the camera', () => {
  beforeEach(async () => {
    mockHttp
      .onPost('https://backend.test/api/v1/identify')
      .reply(200, [
        createCandidate('Canis latrans', 0.8),
        createCandidate('Vulpes vulpes', 0.12),
      ]);
    await renderApp('/identify');
    await pressButton('Scan print');
    await pressButton('Take photo');
    await pressButton('Print');
  });

  it('shows each candidate with its percentage', async () => {
    const candidates = await screen.findAllByRole('button', { name: /%/ });
    expect(
      candidates.map(candidate => candidate.props.accessibilityLabel),
    ).toEqual(['Coyote, 80%', 'Red Fox, 12%']);
  });

  it('opens the species page of a tapped candidate', async () => {
    await pressButton('Coyote, 80%');
    expect(
      await screen.findByRole('heading', { name: 'Coyote' }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 5: camera permission denied', () => {
  let device;

  beforeEach(async () => {
    AppState.addEventListener.mockClear();
    device = await renderApp('/identify');
    device.camera.requestPermission.mockResolvedValue(false);
    await pressButton('Scan print');
  });

  it('explains why the camera is needed', async () => {
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    await pressButton('Open Settings');
    expect(device.linking.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('continues with a gallery photo', async () => {
    await pressButton('Choose from gallery');
    expect(
      await screen.findByRole('button', { name: 'Print' }),
    ).toBeOnTheScreen();
  });

  it('shows the preview on return after permission is granted', async () => {
    await screen.findByText('Camera access is off');
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
    );
    expect(await screen.findByLabelText('Camera preview')).toBeOnTheScreen();
  });
});

describe('acceptance check 6: gallery photo while offline', () => {
  beforeEach(async () => {
    await renderApp('/identify', createTestDevice({ isOnline: false }));
    await pressButton('Photo from gallery');
  });

  it('suggests Quick identify', async () => {
    expect(
      await screen.findByText(
        'Identification needs a connection; try Quick identify',
      ),
    ).toBeOnTheScreen();
  });

  it('sends no request', () => {
    expect(mockHttp.history).toHaveLength(0);
  });
});
