/** Interfaces of the device capabilities that an entry point injects into App. */
import type { ComponentType } from 'react';
import type {
  CameraPreviewProps,
  DateTimePickerProps,
  MapViewProps,
  PdfViewProps,
  VideoPlayerProps,
} from './deviceViews';
import type { Coordinates } from './geography';
import type { FileSystemAdapter, KeyValueStorage } from './storage';

export type Unsubscribe = () => void;

export interface Size {
  width: number;
  height: number;
}

export interface LocalImage extends Size {
  /** Absolute path. `FileSystemAdapter.getFileUri` converts it for display. */
  path: string;
}

export interface PixelRectangle extends Size {
  x: number;
  y: number;
}

export interface NetworkAdapter {
  /** Emits the current state, then every change. An unknown state counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CameraAdapter {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PhotoPickerAdapter {
  /** Paths of temporary copies with their metadata intact; empty on cancel. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export interface ImageProcessorAdapter {
  /** Writes an upright temporary JPEG without metadata. Never upscales. */
  resizeImage(path: string, maxSidePx: number): Promise<LocalImage>;
  /** Writes a temporary JPEG of `region`. The input must already be upright. */
  cropImage(path: string, region: PixelRectangle): Promise<LocalImage>;
}

export type GeolocationResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'denied' | 'unavailable' | 'timeout' };

export interface GeolocationAdapter {
  /** Prompts for permission if needed, and always settles. */
  getCurrentPosition(): Promise<GeolocationResult>;
}

/** Unit vector in screen axes (x right, y top, z out of the screen) that points up. */
export interface UpVector {
  x: number;
  y: number;
  z: number;
}

export interface MotionAdapter {
  subscribe(
    onSample: (upVector: UpVector) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}

export interface AudioPlayer {
  /** Starts or resumes playback. */
  play(onEnd: () => void): void;
  pause(): void;
  release(): void;
}

export interface AudioAdapter {
  loadPlayer(path: string): Promise<AudioPlayer>;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogAdapter {
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
}

export interface LinkingAdapter {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  canOpenUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

export interface ShareRequest {
  title: string;
  text?: string;
  /** Must be inside the cache directory, the only one that Android's share provider exposes. */
  filePaths: string[];
  mimeType: string;
}

export interface SharingAdapter {
  /** Resolves false when the user dismisses the share sheet. */
  shareContent(request: ShareRequest): Promise<boolean>;
}

export interface DocumentPickerAdapter {
  /** Path of a temporary copy; null on cancel. */
  pickZipFile(): Promise<string | null>;
}

export interface DeviceAdapters {
  audio: AudioAdapter;
  camera: CameraAdapter;
  dialog: DialogAdapter;
  documentPicker: DocumentPickerAdapter;
  fileSystem: FileSystemAdapter;
  geolocation: GeolocationAdapter;
  imageProcessor: ImageProcessorAdapter;
  keyValueStorage: KeyValueStorage;
  linking: LinkingAdapter;
  motion: MotionAdapter;
  network: NetworkAdapter;
  photoPicker: PhotoPickerAdapter;
  sharing: SharingAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build has no Mapbox token. */
  MapView: ComponentType<MapViewProps> | null;
  PdfView: ComponentType<PdfViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
