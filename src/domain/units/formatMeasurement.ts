/** Formats stored metric values in the user's unit system. */
import type { UnitSystem } from '../../types/settings';
import { formatNumber } from './formatNumber';

export const MM_PER_INCH = 25.4;

/** The suffix names the unit of the stored value. */
export type Quantity =
  | 'footprintMm'
  | 'bodyLengthCm'
  | 'weightKg'
  | 'distanceKm'
  | 'areaKm2';

interface DisplayUnit {
  symbol: string;
  /** Size of this unit in stored units. */
  size: number;
  /** Smallest stored value that is displayed in this unit. */
  minValue: number;
  maxDecimals: number;
}

/** Each list is ordered from the largest unit to the smallest. */
const DISPLAY_UNITS: Record<Quantity, Record<UnitSystem, DisplayUnit[]>> = {
  footprintMm: {
    metric: [{ symbol: 'mm', size: 1, minValue: 0, maxDecimals: 0 }],
    imperial: [
      { symbol: 'in', size: MM_PER_INCH, minValue: 0, maxDecimals: 2 },
    ],
  },
  bodyLengthCm: {
    metric: [
      { symbol: 'm', size: 100, minValue: 500, maxDecimals: 1 },
      { symbol: 'cm', size: 1, minValue: 0, maxDecimals: 1 },
    ],
    imperial: [
      { symbol: 'ft', size: 30.48, minValue: 150, maxDecimals: 1 },
      { symbol: 'in', size: 2.54, minValue: 0, maxDecimals: 1 },
    ],
  },
  weightKg: {
    metric: [
      { symbol: 'kg', size: 1, minValue: 1, maxDecimals: 1 },
      { symbol: 'g', size: 1e-3, minValue: 1e-3, maxDecimals: 1 },
      { symbol: 'mg', size: 1e-6, minValue: 0, maxDecimals: 1 },
    ],
    imperial: [
      { symbol: 'lb', size: 0.45359237, minValue: 0.9, maxDecimals: 1 },
      { symbol: 'oz', size: 0.028349523, minValue: 0, maxDecimals: 2 },
    ],
  },
  distanceKm: {
    metric: [{ symbol: 'km', size: 1, minValue: 0, maxDecimals: 1 }],
    imperial: [{ symbol: 'mi', size: 1.609344, minValue: 0, maxDecimals: 1 }],
  },
  areaKm2: {
    metric: [{ symbol: 'km²', size: 1, minValue: 0, maxDecimals: 1 }],
    imperial: [
      { symbol: 'sq mi', size: 2.589988, minValue: 0, maxDecimals: 1 },
    ],
  },
};

function findDisplayUnit(
  value: number,
  quantity: Quantity,
  unitSystem: UnitSystem,
): DisplayUnit {
  const units = DISPLAY_UNITS[quantity][unitSystem];
  return units.find(unit => value >= unit.minValue) ?? units[0];
}

/** Drops one decimal from 10 upward, keeps three digits of a large converted value, and never rounds to zero. */
function formatInUnit(value: number, unit: DisplayUnit): string {
  const convertedValue = value / unit.size;
  const decimals =
    convertedValue >= 10 ? Math.max(0, unit.maxDecimals - 1) : unit.maxDecimals;
  const roundedValue = Number(
    unit.size !== 1 && convertedValue >= 1000
      ? convertedValue.toPrecision(3)
      : convertedValue.toFixed(decimals),
  );
  return formatNumber(
    roundedValue === 0 ? Number(convertedValue.toPrecision(1)) : roundedValue,
  );
}

export function formatMeasurement(
  value: number,
  quantity: Quantity,
  unitSystem: UnitSystem,
): string {
  const unit = findDisplayUnit(value, quantity, unitSystem);
  return `${formatInUnit(value, unit)} ${unit.symbol}`;
}

export function formatMeasurementRange(
  minValue: number,
  maxValue: number,
  quantity: Quantity,
  unitSystem: UnitSystem,
): string {
  const unit = findDisplayUnit(maxValue, quantity, unitSystem);
  const minText = formatInUnit(minValue, unit);
  const maxText = formatInUnit(maxValue, unit);
  const rangeText = minText === maxText ? maxText : `${minText}–${maxText}`;
  return `${rangeText} ${unit.symbol}`;
}

export function formatTemperature(
  celsius: number,
  unitSystem: UnitSystem,
): string {
  return unitSystem === 'metric'
    ? `${Math.round(celsius)}°C`
    : `${Math.round(celsius * 1.8 + 32)}°F`;
}
