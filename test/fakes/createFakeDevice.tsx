/** Device adapters for Jest: in-memory storage, and mock functions that a test can reprogram. */
import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';

/** An adapter that emits its current value on subscription and on `emitValue`. */
function createFakeEventSource(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** The view keeps its props, so a test can call `fireEvent(view, 'confirm', date)`. */
function createFakeView(label) {
  return props => <View accessible aria-label={label} {...props} />;
}

function createFakeCamera(capturePhoto) {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    Preview: function FakeCameraPreview({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ capturePhoto }));
      const emitReady = useEffectEvent(() => props.onReady({ hasTorch: true }));
      useEffect(() => emitReady(), []);
      return <View accessible aria-label="Camera preview" {...props} />;
    },
  };
}

export function createFakeDevice({ storedValues = {}, isOnline = true } = {}) {
  const fileSystem = new FakeFileSystem();

  async function writeTemporaryPhoto() {
    const path = `${fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
    fileSystem.writeFile(path, `JPEG ${path}`);
    return path;
  }

  return {
    fileSystem,
    keyValueStorage: new FakeKeyValueStorage(storedValues),
    network: createFakeEventSource(isOnline),
    motion: createFakeEventSource({ x: 0, y: 0, z: 1 }),
    camera: createFakeCamera(writeTemporaryPhoto),
    photoPicker: {
      pickPhotos: jest.fn(async () => [await writeTemporaryPhoto()]),
    },
    imageProcessor: {
      resizeImage: jest.fn(async (_path, maxSidePx) => ({
        path: await writeTemporaryPhoto(),
        width: maxSidePx * 0.75,
        height: maxSidePx,
      })),
      cropImage: jest.fn(async (_path, { width, height }) => ({
        path: await writeTemporaryPhoto(),
        width,
        height,
      })),
    },
    geolocation: {
      getCurrentPosition: jest.fn(async () => ({
        status: 'located',
        coordinates: { lat: 40.377, lon: -105.522 },
      })),
    },
    audio: {
      loadPlayer: jest.fn(async () => ({
        play: jest.fn(),
        pause: jest.fn(),
        release: jest.fn(),
      })),
    },
    dialog: {
      requestConfirmation: jest.fn(async () => true),
      showMessage: jest.fn(async () => undefined),
    },
    linking: {
      openUrl: jest.fn(async () => undefined),
      canOpenUrl: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => undefined),
    },
    sharing: { shareContent: jest.fn(async () => true) },
    documentPicker: { pickZipFile: jest.fn(async () => null) },
    DateTimePicker: createFakeView('Date and time picker'),
    MapView: createFakeView('Tile map'),
    PdfView: createFakeView('PDF document'),
    VideoPlayer: createFakeView('Video player'),
  };
}
