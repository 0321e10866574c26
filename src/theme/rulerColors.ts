/** Colors of the ruler's marks. They lie over a photo, so both themes share them. */
import type { MarkRole } from '../types/ruler';

export const MARK_COLORS: Record<MarkRole, string> = {
  reference: '#FFD23F',
  length: '#4FD8FF',
  width: '#FF8AD0',
};

/** Keeps a mark visible on snow and pale sand. */
export const MARK_OUTLINE_COLOR = '#000000B3';
