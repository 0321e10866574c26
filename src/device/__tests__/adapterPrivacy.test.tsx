import '../../../test/nativeMocks/installNativeMocks';
import { renderAsync } from '@testing-library/react-native';
import { mkdir } from '../../../test/nativeMocks/fileSystemMock';
import {
  imageResizerMock,
  mapboxMock,
  YoutubePlayerMock,
} from '../../../test/nativeMocks/mediaMocks';
import { writeTemporaryFile } from '../../../test/nativeMocks/mockPhone';
import { netInfoMock } from '../../../test/nativeMocks/sensorMocks';
import { createNativeAdapters } from '../createNativeAdapters';

describe('Mapbox', () => {
  async function renderMap() {
    const { MapView } = createNativeAdapters('token');
    await renderAsync(
      <MapView
        bounds={{ west: 0, south: 0, east: 1, north: 1 }}
        onLoad={jest.fn()}
        onError={jest.fn()}
      />,
    );
  }

  it('disables telemetry', async () => {
    await renderMap();
    expect(mapboxMock.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  it('sets the token, then telemetry, then mounts the map', async () => {
    await renderMap();
    const { setAccessToken, setTelemetryEnabled, MapView } = mapboxMock;
    const callOrders = [setAccessToken, setTelemetryEnabled, MapView].map(
      ({ mock }) => mock.invocationCallOrder[0],
    );
    expect(callOrders).toEqual(
      [...callOrders].sort((left, right) => left - right),
    );
  });

  it('is not initialized before a map is displayed', () => {
    createNativeAdapters('token');
    expect(mapboxMock.setAccessToken).not.toHaveBeenCalled();
  });

  it('provides no view without a token', () => {
    expect(createNativeAdapters(null).MapView).toBeNull();
  });
});

describe('the video player', () => {
  function renderPlayer(videoId) {
    const { VideoPlayer } = createNativeAdapters(null);
    return renderAsync(<VideoPlayer videoId={videoId} onError={jest.fn()} />);
  }

  it('loads local HTML in an incognito web view', async () => {
    await renderPlayer('abcdefghijk');
    expect(YoutubePlayerMock.mock.lastCall[0]).toMatchObject({
      useLocalHTML: true,
      webViewProps: { incognito: true },
    });
  });

  it('does not mount for a malformed video id', async () => {
    await renderPlayer("it's not an id");
    expect(YoutubePlayerMock).not.toHaveBeenCalled();
  });
});

it('disables the reachability probe of NetInfo', () => {
  createNativeAdapters(null);
  expect(netInfoMock.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it('resizes a photo without its metadata', async () => {
  await createNativeAdapters(null).imageProcessor.resizeImage(
    writeTemporaryFile('{"width":40,"height":30}'),
    1280,
  );
  const keepMetaArgument = imageResizerMock.createResizedImage.mock.lastCall[7];
  expect(keepMetaArgument).toBe(false);
});

it('excludes a created directory from cloud backup', async () => {
  await createNativeAdapters(null).fileSystem.createDirectory('/journal');
  expect(mkdir).toHaveBeenCalledWith('/journal', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
