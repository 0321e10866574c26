/** Records how precisely a mark was set, from the input method and the zoom. */
import type { DrawingPoint } from '../../types/drawing';
import type { InputMethod, MarkPosition } from '../../types/ruler';

/** A fingertip covers its target; the magnifier shows it during a drag or a nudge. */
const SCATTER_POINTS = { tap: 3, magnifier: 0.5 };
/** No zoom resolves an edge more finely than the photo does. */
const MIN_SCATTER_PX = 0.5;

export function createMarkPosition(
  { x, y }: DrawingPoint,
  inputMethod: InputMethod,
  pointsPerPixel: number,
): MarkPosition {
  'worklet';
  return {
    x,
    y,
    inputMethod,
    scatterPx: Math.max(
      MIN_SCATTER_PX,
      SCATTER_POINTS[inputMethod] / pointsPerPixel,
    ),
  };
}
