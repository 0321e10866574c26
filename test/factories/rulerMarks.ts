/** Builds ruler marks at exact pixels. */
import { createMarkPosition } from '../../src/domain/ruler/markPosition';
import type { DrawingPoint } from '../../src/types/drawing';
import {
  MARK_ROLES,
  type InputMethod,
  type Mark,
  type MarkRole,
} from '../../src/types/ruler';

export function createTestMarks(
  pixels: Partial<Record<MarkRole, DrawingPoint[]>>,
  inputMethod: InputMethod = 'magnifier',
  pointsPerPixel: number = 0.325,
): Mark[] {
  return MARK_ROLES.flatMap(role =>
    (pixels[role] ?? []).map(pixel => ({
      ...createMarkPosition(pixel, inputMethod, pointsPerPixel),
      role,
    })),
  );
}
