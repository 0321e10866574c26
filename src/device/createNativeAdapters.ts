/** Builds the device adapters that index.js injects into App. */
import type { DeviceAdapters } from '../types/device';
import { nativeAudio } from './nativeAudio';
import { nativeCamera } from './nativeCamera';
import NativeDateTimePicker from './NativeDateTimePicker';
import { nativeDialog } from './nativeDialog';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileSystem } from './nativeFileSystem';
import { createNativeGeolocation } from './nativeGeolocation';
import { nativeImageProcessor } from './nativeImageProcessor';
import { nativeKeyValueStorage } from './nativeKeyValueStorage';
import { nativeLinking } from './nativeLinking';
import { createNativeMapView } from './nativeMapView';
import { nativeMotion } from './nativeMotion';
import { createNativeNetwork } from './nativeNetwork';
import NativePdfView from './NativePdfView';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSharing } from './nativeSharing';
import NativeVideoPlayer from './NativeVideoPlayer';

export function createNativeAdapters(
  mapboxAccessToken: string | null,
): DeviceAdapters {
  return {
    audio: nativeAudio,
    camera: nativeCamera,
    dialog: nativeDialog,
    documentPicker: nativeDocumentPicker,
    fileSystem: nativeFileSystem,
    geolocation: createNativeGeolocation(),
    imageProcessor: nativeImageProcessor,
    keyValueStorage: nativeKeyValueStorage,
    linking: nativeLinking,
    motion: nativeMotion,
    network: createNativeNetwork(),
    photoPicker: nativePhotoPicker,
    sharing: nativeSharing,
    DateTimePicker: NativeDateTimePicker,
    MapView: createNativeMapView(mapboxAccessToken),
    PdfView: NativePdfView,
    VideoPlayer: NativeVideoPlayer,
  };
}
