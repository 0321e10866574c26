/** Checks, formats and forwards the readings of a measurement. */
import type { PhotoObservation } from '../../types/observation';
import type {
  FootprintReadings,
  Measurement,
  Reading,
} from '../../types/ruler';
import type { UnitSystem } from '../../types/settings';
import { formatMeasurement } from '../units/formatMeasurement';
import { formatNumber } from '../units/formatNumber';

export const MAX_EXPECTED_SIZE_MM = 400;

export function getCompleteReadings({
  length,
  width,
}: Measurement): FootprintReadings | undefined {
  return length && width ? { length, width } : undefined;
}

export function isOversized({ length, width }: Measurement): boolean {
  return [length, width].some(
    reading => reading !== undefined && reading.valueMm > MAX_EXPECTED_SIZE_MM,
  );
}

/** Keeps the decimals of a metric length, for coin sizes and uncertainties. */
export function formatExactLength(
  lengthMm: number,
  unitSystem: UnitSystem,
): string {
  return unitSystem === 'metric'
    ? `${formatNumber(lengthMm)} mm`
    : formatMeasurement(lengthMm, 'footprintMm', unitSystem);
}

export function formatReading(
  { valueMm, uncertaintyMm }: Reading,
  unitSystem: UnitSystem,
): { valueText: string; uncertaintyText: string } {
  return {
    valueText: formatExactLength(valueMm, unitSystem),
    uncertaintyText: `± ${formatExactLength(uncertaintyMm, unitSystem)}`,
  };
}

export function applyReadings(
  observation: PhotoObservation,
  { length, width }: FootprintReadings,
): PhotoObservation {
  return {
    ...observation,
    source: observation.source === 'scan' ? 'scan' : 'ruler',
    printLengthMm: length.valueMm,
    printWidthMm: width.valueMm,
    printUncertaintyMm: Math.max(length.uncertaintyMm, width.uncertaintyMm),
  };
}
