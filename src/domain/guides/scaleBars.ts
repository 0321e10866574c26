/** The bars on each page of a pocket guide, which the user measures to verify the print scale. */
import type { UnitSystem } from '../../types/settings';
import { MM_PER_INCH } from '../units/formatMeasurement';

interface ScaleBar {
  label: string;
  lengthMm: number;
  divisionCount: number;
}

export const SCALE_BARS: Record<UnitSystem, ScaleBar> = {
  metric: { label: '100\u00a0mm', lengthMm: 100, divisionCount: 10 },
  imperial: { label: '4\u00a0in', lengthMm: 4 * MM_PER_INCH, divisionCount: 4 },
};
