/** Props of the native views that an entry point injects into App. */
import type { MultiPolygon } from 'geojson';
import type { Ref } from 'react';
import type { Coordinates, GeoBounds } from './geography';

export interface CameraPreviewHandle {
  /** Path of a temporary JPEG whose rotation may be an EXIF flag. */
  capturePhoto(): Promise<string>;
}

/** The preview fills its parent, cropping the frame to cover it. */
export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  onUnavailable(): void;
}

/** A modal picker that opens on mount. Dates are in the device's time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface MapMarker {
  id: string;
  label: string;
  coordinates: Coordinates;
}

export interface MapContent {
  bounds: GeoBounds;
  rangeGeometry?: MultiPolygon;
  markers?: readonly MapMarker[];
  selectedMarkerId?: string;
  userCoordinates?: Coordinates;
  onMarkerPress?(markerId: string): void;
}

/** The map fills its parent. `onError` can fire repeatedly, also after `onLoad`. */
export interface MapViewProps extends MapContent {
  isInteractive: boolean;
  onLoad(): void;
  onError(): void;
}

export interface PdfViewProps {
  path: string;
  onError(): void;
}

export interface VideoPlayerProps {
  videoId: string;
  width: number;
  height: number;
  onError(): void;
}
