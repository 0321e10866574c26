/** Records how precisely a mark was set, from the input method and the zoom. */
import type { DrawingPoint } from '../../types/drawing';
import type { InputMethod, MarkPosition } from '../../types/ruler';

/** Standard deviations. A tap occludes its target, which the magnifier displays during a drag or nudge. */
const DEVIATION_POINTS = { tap: 3, magnifier: 0.5 };
/** No zoom resolves an edge more finely than the photo does. */
const MIN_DEVIATION_PX = 0.5;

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
    deviationPx: Math.max(
      MIN_DEVIATION_PX,
      DEVIATION_POINTS[inputMethod] / pointsPerPixel,
    ),
  };
}
