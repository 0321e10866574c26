/** User-facing labels of a journal entry's track fields. */
import type { Foot, Gait, Substrate } from '../../types/observation';

export const FOOT_LABELS: Record<Foot, string> = {
  front: 'Front',
  hind: 'Hind',
};

export const SUBSTRATE_LABELS: Record<Substrate, string> = {
  firm: 'Firm',
  mud: 'Mud',
  sand: 'Sand',
  snow: 'Snow',
};

export const GAIT_LABELS: Record<Gait, string> = {
  walk: 'Walk',
  trot: 'Trot',
  lope: 'Lope',
  bound: 'Bound',
  hop: 'Hop',
  sprawl: 'Sprawl',
};
