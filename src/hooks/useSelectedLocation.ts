/** The location that every screen ranks and filters by. */
import type { SelectedLocation } from '../types/geography';
import { useSetting } from './useSettings';

export function useSelectedLocation(): SelectedLocation | null {
  return useSetting('selectedLocation');
}
