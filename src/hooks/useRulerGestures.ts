/**
 * The gestures on the ruler's photo: a tap or a long press adds a mark, a drag moves
 * a mark or the photo, and a pinch zooms.
 */
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findNearestIndex } from '../domain/ruler/geometry';
import { createMarkPosition } from '../domain/ruler/markPosition';
import { convertToPhoto, isWithinSize } from '../domain/ruler/photoViewport';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { Size } from '../types/device';
import type { DrawingPoint } from '../types/drawing';
import type { MarkDrag } from './useMarkDrag';
import type { PhotoCameraControls } from './usePhotoCamera';
import type { Ruler } from './useRuler';

const HANDLE_HIT_RADIUS = MIN_TOUCH_SIZE / 2;
const TOUCH_SLOP = 8;
const LONG_PRESS_MS = 250;

export function useRulerGestures(
  { marks, nextStep, reference, dispatch }: Ruler,
  { viewport, panPhoto, pinchPhoto }: PhotoCameraControls,
  { activeDrag, startDrag, updateDrag, commitDrag, cancelDrag }: MarkDrag,
  photoSize: Size,
): ComposedGesture {
  const touchDownPixel = useSharedValue({ x: 0, y: 0 });

  function findMarkIndex(pixel: DrawingPoint): number {
    'worklet';
    return findNearestIndex(
      marks,
      pixel,
      HANDLE_HIT_RADIUS / viewport.get().pointsPerPixel,
    );
  }

  function canAddMark(pixel: DrawingPoint): boolean {
    'worklet';
    return nextStep !== undefined && isWithinSize(pixel, photoSize);
  }

  function handlePanUpdate(event: PanGestureActiveEvent): void {
    'worklet';
    if (activeDrag.get() === null) {
      panPhoto(event.changeX, event.changeY);
    } else if (event.numberOfPointers > 1) {
      cancelDrag();
    } else {
      updateDrag(convertToPhoto(event, viewport.get()));
    }
  }

  function handlePanEnd({ canceled }: { canceled: boolean }): void {
    'worklet';
    if (canceled) {
      cancelDrag();
    } else {
      commitDrag(viewport.get().pointsPerPixel);
    }
  }

  // Adding takes priority over selecting, since a coin can be narrower than a handle.
  const tapGesture = useTapGesture({
    testID: 'ruler-tap',
    onActivate: event => {
      const pixel = convertToPhoto(event, viewport.get());
      const index = findMarkIndex(pixel);
      if (canAddMark(pixel)) {
        const position = createMarkPosition(
          pixel,
          'tap',
          viewport.get().pointsPerPixel,
        );
        scheduleOnRN(dispatch, {
          type: 'add',
          position,
          referenceKind: reference.kind,
        });
      } else if (index >= 0) {
        scheduleOnRN(dispatch, { type: 'select', index });
      }
    },
  });
  const pinchGesture = usePinchGesture({
    onActivate: cancelDrag,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      pinchPhoto(scaleChange, { x: focalX, y: focalY }),
  });
  const longPressGesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    simultaneousWith: pinchGesture,
    onActivate: event => {
      const pixel = convertToPhoto(event, viewport.get());
      const index = findMarkIndex(pixel);
      if (index >= 0) {
        startDrag(index, pixel);
      } else if (canAddMark(pixel)) {
        startDrag(marks.length, pixel);
      }
    },
    onUpdate: handlePanUpdate,
    onDeactivate: handlePanEnd,
  });
  const panGesture = usePanGesture({
    testID: 'ruler-pan',
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: event => touchDownPixel.set(convertToPhoto(event, viewport.get())),
    onActivate: ({ numberOfPointers }) => {
      const index = findMarkIndex(touchDownPixel.get());
      if (index >= 0 && numberOfPointers === 1) {
        startDrag(index, touchDownPixel.get());
      }
    },
    onUpdate: handlePanUpdate,
    onDeactivate: handlePanEnd,
  });

  const panAndPinchGesture = useSimultaneousGestures(panGesture, pinchGesture);
  return useCompetingGestures(longPressGesture, panAndPinchGesture, tapGesture);
}
