/** Builds the device adapters that the preview injects into App. */
import type { DeviceAdapters } from '../../../src/types/device';
import { BlobStore } from './BlobStore';
import { createBrowserAudio } from './browserAudio';
import { createBrowserCamera } from './browserCamera';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserDialog } from './browserDialog';
import { BrowserFileSystem } from './BrowserFileSystem';
import { createFileTransferAdapters } from './browserFileTransfer';
import { browserGeolocation } from './browserGeolocation';
import { BrowserImageProcessor } from './BrowserImageProcessor';
import { BrowserKeyValueStorage } from './BrowserKeyValueStorage';
import { browserLinking } from './browserLinking';
import { browserMotion } from './browserMotion';
import { browserNetwork } from './browserNetwork';
import { createBrowserViews } from './createBrowserViews';

export async function createBrowserAdapters(): Promise<DeviceAdapters> {
  const blobStore = await BlobStore.openStore();
  return {
    ...createBrowserViews(blobStore),
    ...createFileTransferAdapters(blobStore),
    audio: createBrowserAudio(blobStore),
    camera: createBrowserCamera(blobStore),
    dialog: browserDialog,
    fileSystem: new BrowserFileSystem(blobStore),
    geolocation: browserGeolocation,
    imageProcessor: new BrowserImageProcessor(blobStore),
    keyValueStorage: new BrowserKeyValueStorage(),
    linking: browserLinking,
    motion: browserMotion,
    network: browserNetwork,
    DateTimePicker: BrowserDateTimePicker,
  };
}
