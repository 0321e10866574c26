/** The common scale of several footprint drawings, and its scale bar. */
import type { DrawingSize } from '../../types/drawing';
import type { IllustratedRecord } from '../../types/footprint';
import type { UnitSystem } from '../../types/settings';
import { calculateFitScale } from '../drawing/box';
import { calculateFootprintLayout } from '../drawing/footprintLayout';
import { MM_PER_INCH } from '../units/formatMeasurement';
import { calculateTypicalDimensions } from './footSize';

const MAX_SCALE_BAR_POINTS = 140;

/** Each list is in ascending order. */
const SCALE_BAR_LENGTHS_MM: Record<UnitSystem, number[]> = {
  metric: [1, 2, 5, 10, 20, 50, 100, 200, 500],
  imperial: [0.1, 0.25, 0.5, 1, 2, 4, 6, 12, 24].map(
    inches => inches * MM_PER_INCH,
  ),
};

/** The largest scale, in points per millimeter, at which every foot fits `cellSize`. */
export function calculateSharedScale(
  illustratedRecords: readonly IllustratedRecord[],
  cellSize: DrawingSize,
): number {
  const scales = illustratedRecords.flatMap(({ record, form }) =>
    record.feet.map(foot => {
      const layout = calculateFootprintLayout(
        form[foot.foot],
        calculateTypicalDimensions(foot),
      );
      return calculateFitScale(layout, cellSize);
    }),
  );
  return Math.min(...scales);
}

/** The longest round length that fits the scale bar. */
export function chooseScaleBarLengthMm(
  pointsPerMm: number,
  unitSystem: UnitSystem,
): number {
  const lengthsMm = SCALE_BAR_LENGTHS_MM[unitSystem];
  const fittingLengthsMm = lengthsMm.filter(
    lengthMm => lengthMm * pointsPerMm <= MAX_SCALE_BAR_POINTS,
  );
  return Math.max(lengthsMm[0], ...fittingLengthsMm);
}
