/** Zoom and pan of a photo, held in shared values so that gestures run on the UI thread. */
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { calculateFitScale } from '../domain/drawing/box';
import {
  constrainCamera,
  convertToPhoto,
  convertToScreen,
  isWithinSize,
  zoomCamera,
  type PhotoViewport,
} from '../domain/ruler/photoViewport';
import type { Size } from '../types/device';
import type { DrawingPoint } from '../types/drawing';

export interface PhotoCameraControls {
  viewport: DerivedValue<PhotoViewport>;
  panPhoto: (deltaX: number, deltaY: number) => void;
  pinchPhoto: (factor: number, focalPoint: DrawingPoint) => void;
  /** Also centers on `targetPixel`, when it is in view. */
  multiplyZoom: (factor: number, targetPixel?: DrawingPoint) => void;
}

export function usePhotoCamera(
  photoSize: Size,
  viewSize: Size,
): PhotoCameraControls {
  const fitScale = calculateFitScale(photoSize, viewSize);
  const camera = useSharedValue({
    center: { x: photoSize.width / 2, y: photoSize.height / 2 },
    zoom: 1,
  });
  const viewport = useDerivedValue(() => {
    const { center, zoom } = camera.get();
    return { size: viewSize, center, pointsPerPixel: fitScale * zoom };
  });

  function panPhoto(deltaX: number, deltaY: number): void {
    'worklet';
    const { center, zoom } = camera.get();
    const pannedCenter = {
      x: center.x - deltaX / (fitScale * zoom),
      y: center.y - deltaY / (fitScale * zoom),
    };
    camera.set(constrainCamera({ center: pannedCenter, zoom }, photoSize));
  }

  function pinchPhoto(factor: number, focalPoint: DrawingPoint): void {
    'worklet';
    const focalPixel = convertToPhoto(focalPoint, viewport.get());
    camera.set(zoomCamera(camera.get(), factor, focalPixel, photoSize));
  }

  function multiplyZoom(factor: number, targetPixel?: DrawingPoint): void {
    const { center, zoom } = camera.get();
    const isTargetInView =
      targetPixel &&
      isWithinSize(convertToScreen(targetPixel, viewport.get()), viewSize);
    camera.set(
      constrainCamera(
        { center: isTargetInView ? targetPixel : center, zoom: zoom * factor },
        photoSize,
      ),
    );
  }

  return { viewport, panPhoto, pinchPhoto, multiplyZoom };
}
