/** Drags a mark on the UI thread, and commits its position to the ruler on release. */
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { calculateDistance } from '../domain/ruler/geometry';
import { createMarkPosition } from '../domain/ruler/markPosition';
import { clampToPhoto } from '../domain/ruler/photoViewport';
import type { Size } from '../types/device';
import type { DrawingPoint } from '../types/drawing';
import type { Ruler } from './useRuler';

interface ActiveDrag {
  index: number;
  startPixel: DrawingPoint;
  /** The initial touch position. The mark keeps its offset from the touch. */
  touchPixel: DrawingPoint;
}

/** The functions are worklets. */
export interface MarkDrag {
  /** The positions to draw, by mark index. A mark that is being added comes last. */
  livePixels: SharedValue<readonly DrawingPoint[]>;
  activeDrag: SharedValue<ActiveDrag | null>;
  /** An `index` past the last mark adds a mark. */
  startDrag: (index: number, touchPixel: DrawingPoint) => void;
  updateDrag: (touchPixel: DrawingPoint) => void;
  commitDrag: (pointsPerPixel: number) => void;
  cancelDrag: () => void;
}

export function useMarkDrag(
  { marks, reference, dispatch }: Ruler,
  photoSize: Size,
): MarkDrag {
  const livePixels = useSharedValue<readonly DrawingPoint[]>(marks);
  const activeDrag = useSharedValue<ActiveDrag | null>(null);

  useEffect(() => livePixels.set(marks), [livePixels, marks]);

  function setLivePixel(index: number, pixel: DrawingPoint): void {
    'worklet';
    livePixels.set([
      ...marks.slice(0, index),
      pixel,
      ...marks.slice(index + 1),
    ]);
  }

  function startDrag(index: number, touchPixel: DrawingPoint): void {
    'worklet';
    const startPixel = marks[index] ?? touchPixel;
    setLivePixel(index, startPixel);
    activeDrag.set({ index, startPixel, touchPixel });
  }

  function updateDrag({ x, y }: DrawingPoint): void {
    'worklet';
    const drag = activeDrag.get();
    if (drag) {
      const { index, startPixel, touchPixel } = drag;
      const pixel = {
        x: startPixel.x + (x - touchPixel.x),
        y: startPixel.y + (y - touchPixel.y),
      };
      setLivePixel(index, clampToPhoto(pixel, photoSize));
    }
  }

  function commitDrag(pointsPerPixel: number): void {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) {
      return;
    }
    activeDrag.set(null);
    const { index, startPixel } = drag;
    const pixel = livePixels.get()[index] ?? startPixel;
    const hasMoved = calculateDistance(pixel, startPixel) > 0;
    const position = createMarkPosition(
      pixel,
      hasMoved ? 'magnifier' : 'tap',
      pointsPerPixel,
    );
    if (index >= marks.length) {
      scheduleOnRN(dispatch, {
        type: 'add',
        position,
        referenceKind: reference.kind,
      });
    } else if (hasMoved) {
      scheduleOnRN(dispatch, { type: 'move', index, position });
    } else {
      scheduleOnRN(dispatch, { type: 'select', index });
    }
  }

  function cancelDrag(): void {
    'worklet';
    activeDrag.set(null);
    livePixels.set(marks);
  }

  return {
    livePixels,
    activeDrag,
    startDrag,
    updateDrag,
    commitDrag,
    cancelDrag,
  };
}
