/** The typed length and width of the footprint key. */
import type { FootprintQuery } from '../../types/footprint';
import type { UnitSystem } from '../../types/settings';
import { formatMeasurement } from '../units/formatMeasurement';
import { parseLength, type ParsedLength } from '../units/parseLength';

export const DIMENSION_NAMES = ['length', 'width'] as const;
export type DimensionName = (typeof DIMENSION_NAMES)[number];

/** `text` is parsed as it is typed, so a later change of units cannot alter the value. */
interface SizeInput {
  text: string;
  parsed: ParsedLength;
}

export type SizeInputs = Record<DimensionName, SizeInput>;

const MAX_SIZE_MM = 1000;

export function createSizeInput(
  sizeMm: number | undefined,
  unitSystem: UnitSystem,
): SizeInput {
  if (!sizeMm) {
    return { text: '', parsed: { status: 'empty' } };
  }
  return {
    text: formatMeasurement(sizeMm, 'footprintMm', unitSystem),
    parsed: { status: 'valid', lengthMm: sizeMm },
  };
}

export function parseSizeInput(
  text: string,
  unitSystem: UnitSystem,
): SizeInput {
  return { text, parsed: parseLength(text, unitSystem, MAX_SIZE_MM) };
}

export function getValidSizeMm({ parsed }: SizeInput): number | undefined {
  return parsed.status === 'valid' ? parsed.lengthMm : undefined;
}

export function formatEnteredSize(
  { lengthMm, widthMm }: FootprintQuery,
  unitSystem: UnitSystem,
): string | undefined {
  const [lengthText, widthText] = [lengthMm, widthMm].map(sizeMm =>
    sizeMm ? formatMeasurement(sizeMm, 'footprintMm', unitSystem) : undefined,
  );
  if (lengthText && widthText) {
    return `${lengthText} × ${widthText}`;
  }
  return lengthText ? `${lengthText} long` : widthText && `${widthText} wide`;
}
