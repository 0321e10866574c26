/** Replaces tokens such as "{50 mm}" and "{2-3 m}" in a guide's text with values in the user's units. */
import type { UnitSystem } from '../../types/settings';
import { MM_PER_INCH } from '../units/formatMeasurement';
import { formatNumber } from '../units/formatNumber';

const MEASUREMENT_TOKEN_PATTERN =
  /\{(\d+(?:\.\d+)?(?:-\d+(?:\.\d+)?)?) (mm|cm|m|km)\}/g;

const MM_PER_METRIC_UNIT = { mm: 1, cm: 10, m: 1e3, km: 1e6 };
type MetricUnit = keyof typeof MM_PER_METRIC_UNIT;

const INCH = { symbol: 'in', sizeMm: MM_PER_INCH };
/** Ordered from the largest. `minMm` is the shortest length that is displayed in the unit. */
const LARGER_IMPERIAL_UNITS = [
  { symbol: 'mi', sizeMm: 63360 * MM_PER_INCH, minMm: 1e6 },
  { symbol: 'yd', sizeMm: 36 * MM_PER_INCH, minMm: 2e4 },
  { symbol: 'ft', sizeMm: 12 * MM_PER_INCH, minMm: 1e3 },
];

/** Lengths in prose are round numbers, so a conversion must not look more exact than they are. */
const SIGNIFICANT_DIGITS = 2;

function formatBounds(bounds: number[], symbol: string): string {
  return `${[...new Set(bounds)].map(formatNumber).join('–')}\u00a0${symbol}`;
}

function formatImperialBounds(
  bounds: number[],
  metricUnit: MetricUnit,
): string {
  const boundsMm = bounds.map(bound => bound * MM_PER_METRIC_UNIT[metricUnit]);
  const { symbol, sizeMm } =
    LARGER_IMPERIAL_UNITS.find(({ minMm }) => Math.max(...boundsMm) >= minMm) ??
    INCH;
  return formatBounds(
    boundsMm.map(boundMm =>
      Number((boundMm / sizeMm).toPrecision(SIGNIFICANT_DIGITS)),
    ),
    symbol,
  );
}

export function formatMeasurementTokens(
  text: string,
  unitSystem: UnitSystem,
): string {
  return text.replace(
    MEASUREMENT_TOKEN_PATTERN,
    (_token, range: string, metricUnit: MetricUnit) => {
      const bounds = range.split('-').map(Number);
      return unitSystem === 'metric'
        ? formatBounds(bounds, metricUnit)
        : formatImperialBounds(bounds, metricUnit);
    },
  );
}

export function removeMeasurementTokens(text: string): string {
  return text.replace(MEASUREMENT_TOKEN_PATTERN, '');
}
