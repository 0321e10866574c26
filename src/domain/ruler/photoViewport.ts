/** Zoom and pan of the photo, and conversion between screen points and photo pixels. */
import type { Size } from '../../types/device';
import type { DrawingPoint } from '../../types/drawing';

export interface PhotoViewport {
  /** The size of the view, in points. */
  size: Size;
  /** The photo pixel at the center of the view. */
  center: DrawingPoint;
  pointsPerPixel: number;
}

interface PhotoCamera {
  center: DrawingPoint;
  /** 1 fits the whole photo in the view. */
  zoom: number;
}

const MAX_ZOOM = 16;

export function convertToScreen(
  pixel: DrawingPoint,
  { size, center, pointsPerPixel }: PhotoViewport,
): DrawingPoint {
  'worklet';
  return {
    x: size.width / 2 + (pixel.x - center.x) * pointsPerPixel,
    y: size.height / 2 + (pixel.y - center.y) * pointsPerPixel,
  };
}

export function convertToPhoto(
  point: DrawingPoint,
  { size, center, pointsPerPixel }: PhotoViewport,
): DrawingPoint {
  'worklet';
  return {
    x: center.x + (point.x - size.width / 2) / pointsPerPixel,
    y: center.y + (point.y - size.height / 2) / pointsPerPixel,
  };
}

export function isWithinSize(
  { x, y }: DrawingPoint,
  { width, height }: Size,
): boolean {
  'worklet';
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Keeps `pixel` at least `insetFraction` of each side away from the photo's edges. */
export function clampToPhoto(
  pixel: DrawingPoint,
  photoSize: Size,
  insetFraction: number = 0,
): DrawingPoint {
  'worklet';
  const clampCoordinate = (value: number, side: number): number =>
    Math.min(Math.max(value, side * insetFraction), side * (1 - insetFraction));
  return {
    x: clampCoordinate(pixel.x, photoSize.width),
    y: clampCoordinate(pixel.y, photoSize.height),
  };
}

export function constrainCamera(
  { center, zoom }: PhotoCamera,
  photoSize: Size,
): PhotoCamera {
  'worklet';
  const constrainedZoom = Math.min(Math.max(zoom, 1), MAX_ZOOM);
  return {
    center: clampToPhoto(center, photoSize, 0.5 / constrainedZoom),
    zoom: constrainedZoom,
  };
}

/** Multiplies the zoom by `factor`, keeping `focalPixel` at its position on the screen. */
export function zoomCamera(
  camera: PhotoCamera,
  factor: number,
  focalPixel: DrawingPoint,
  photoSize: Size,
): PhotoCamera {
  'worklet';
  const { zoom } = constrainCamera(
    { center: camera.center, zoom: camera.zoom * factor },
    photoSize,
  );
  const center = {
    x: focalPixel.x + ((camera.center.x - focalPixel.x) * camera.zoom) / zoom,
    y: focalPixel.y + ((camera.center.y - focalPixel.y) * camera.zoom) / zoom,
  };
  return constrainCamera({ center, zoom }, photoSize);
}
