import { screen } from '@testing-library/react-native';
import { createTestDevice, pressButton } from '../support/renderApp';
import {
  layOutCanvas,
  openRulerCamera,
  openRulerEditor,
  tiltDevice,
} from '../support/rulerActions';

describe('a device tilted by 20 degrees', () => {
  let device;

  beforeEach(async () => {
    device = await openRulerCamera();
    await screen.findByLabelText('Bubble level');
    tiltDevice(device, 20);
  });

  it('shows a warning over the preview', () => {
    expect(screen.getByText('Tilted 20°: hold level')).toBeOnTheScreen();
  });

  it('removes the warning at 15 degrees', () => {
    tiltDevice(device, 15);
    expect(screen.queryByText(/hold level/)).not.toBeOnTheScreen();
  });

  it('recommends four-corner calibration for the captured photo', async () => {
    await pressButton('Take photo');
    expect(
      await screen.findByText('Mark a card’s four corners to correct it'),
    ).toBeOnTheScreen();
  });

  it('ignores movement between the shutter and the end of the import', async () => {
    const resizeImage =
      device.imageProcessor.resizeImage.getMockImplementation();
    device.imageProcessor.resizeImage.mockImplementation((...parameters) => {
      tiltDevice(device, 60);
      return resizeImage(...parameters);
    });
    await pressButton('Take photo');
    expect(await screen.findByText('Photo tilted 20°')).toBeOnTheScreen();
  });

  it('does not apply the tilt to a gallery photo', async () => {
    await pressButton('Choose from gallery');
    await layOutCanvas();
    expect(screen.queryByText(/^Photo tilted/)).not.toBeOnTheScreen();
  });
});

describe('a device without a motion sensor', () => {
  function createSensorlessDevice() {
    const device = createTestDevice();
    device.motion.subscribe = (_onSample, onUnavailable) => {
      onUnavailable();
      return jest.fn();
    };
    return device;
  }

  it('shows no level', async () => {
    await openRulerCamera(createSensorlessDevice());
    await screen.findByLabelText('Camera preview');
    expect(screen.queryByLabelText('Bubble level')).not.toBeOnTheScreen();
  });

  it('opens the editor on the captured photo', async () => {
    await openRulerEditor(createSensorlessDevice());
    expect(screen.getByText('Tap one edge of the coin')).toBeOnTheScreen();
  });
});

it.each(['Open Settings', 'Choose from gallery'])(
  'offers "%s" without the camera permission',
  async name => {
    const device = createTestDevice();
    device.camera.hasPermission.mockResolvedValue(false);
    device.camera.requestPermission.mockResolvedValue(false);
    await openRulerCamera(device);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  },
);
