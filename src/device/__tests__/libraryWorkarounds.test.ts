import '../../../test/nativeMocks/installNativeMocks';
import { downloadFile } from '../../../test/nativeMocks/fileSystemMock';
import {
  geolocationMock,
  netInfoMock,
  sensorsMock,
} from '../../../test/nativeMocks/sensorMocks';
import {
  imagePickerMock,
  shareMock,
} from '../../../test/nativeMocks/systemUiMocks';
import { createNativeAdapters } from '../createNativeAdapters';

const device = createNativeAdapters(null);

it('rejects a download that iOS leaves pending as resumable', async () => {
  downloadFile.mockReturnValueOnce({
    jobId: 1,
    promise: new Promise(jest.fn()),
  });
  const download = device.fileSystem.downloadFile({
    url: 'https://media.test/file',
    destinationPath: '/file',
    signal: new AbortController().signal,
  });
  downloadFile.mock.lastCall[0].resumable();
  await expect(download).rejects.toThrow('interrupted');
});

it('falls back to low accuracy when high accuracy is unavailable', async () => {
  geolocationMock.getCurrentPosition.mockImplementationOnce(
    (_onSuccess, onError) => onError({ code: 2 }),
  );
  await device.geolocation.getCurrentPosition();
  expect(
    geolocationMock.getCurrentPosition.mock.calls.map(
      ([, , options]) => options.enableHighAccuracy,
    ),
  ).toEqual([true, false]);
});

it('treats an unknown connection state as online', () => {
  const listener = jest.fn();
  netInfoMock.addEventListener.mockImplementationOnce(emitState =>
    emitState({ isConnected: null }),
  );
  device.network.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(true);
});

it('rejects when the photo picker returns an error code', async () => {
  imagePickerMock.launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'permission',
  });
  await expect(device.photoPicker.pickPhotos(1)).rejects.toThrow(
    'errorCode "permission"',
  );
});

it('does not open the photo picker for a maxCount of 0', async () => {
  await expect(device.photoPicker.pickPhotos(0)).rejects.toThrow(
    'maxCount must be at least 1, received 0',
  );
});

it('delays unsubscribing from the accelerometer until it has started', async () => {
  device.motion.subscribe(jest.fn(), jest.fn())();
  const { unsubscribe } =
    sensorsMock.accelerometer.subscribe.mock.results[0].value;
  const callCountBeforeStart = unsubscribe.mock.calls.length;
  await Promise.resolve();
  expect([callCountBeforeStart, unsubscribe.mock.calls.length]).toEqual([0, 1]);
});

it('appends an upload as a file URI with a MIME type', async () => {
  const form = { append: jest.fn() };
  await device.fileSystem.appendJpegToForm(form, 'image', '/cache/photo.jpg');
  expect(form.append).toHaveBeenCalledWith('image', {
    uri: 'file:///cache/photo.jpg',
    type: 'image/jpeg',
    name: 'photo.jpg',
  });
});

it('shares one file without the multiple-file option', async () => {
  await device.sharing.shareContent({
    title: 'Waypoints',
    filePaths: ['/cache/entries.gpx'],
    mimeType: 'application/gpx+xml',
  });

  expect(shareMock.open.mock.lastCall[0]).not.toHaveProperty('urls');
});
