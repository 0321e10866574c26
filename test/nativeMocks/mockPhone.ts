/** The state of the simulated phone behind the mocked native libraries. */
import { FakeFileSystem } from '../fakes/FakeFileSystem';

function createInitialState() {
  return {
    disk: new FakeFileSystem(),
    isOffline: false,
    isCameraDenied: false,
    isLocationDenied: false,
    coordinates: { lat: 40.4, lon: -105.5 },
    tiltDegrees: 0,
    pickedFileCount: 1,
    sharedFileNames: [],
  };
}

export const mockPhone = createInitialState();

export function resetMockPhone() {
  Object.assign(mockPhone, createInitialState());
}

/** The directory name has a space, so an adapter that skips percent-decoding fails. */
export function writeTemporaryFile(content) {
  const { disk } = mockPhone;
  const path = `${disk.cacheDirectory}/temporary files/${disk.files.size}`;
  disk.writeFile(path, content);
  return path;
}

export function readFileAsText(pathOrUri) {
  return Buffer.from(
    mockPhone.disk.readFile(decodeURI(pathOrUri.replace('file://', ''))),
  ).toString();
}
