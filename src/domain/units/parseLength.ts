/** Parses a length as people type it: "65", "6,5 cm", "2 1/2 in", "2½″". */
import type { UnitSystem } from '../../types/settings';
import { formatMeasurement, MM_PER_INCH } from './formatMeasurement';

/** `message` is shown to the user. */
export type ParsedLength =
  | { status: 'empty' }
  | { status: 'valid'; lengthMm: number }
  | { status: 'invalid'; message: string };

const UNIT_PATTERNS: { pattern: RegExp; sizeMm: number }[] = [
  { pattern: /^(mm|millimet(er|re)s?)$/, sizeMm: 1 },
  { pattern: /^(cms?|centimet(er|re)s?)$/, sizeMm: 10 },
  { pattern: /^(m|met(er|re)s?)$/, sizeMm: 1000 },
  { pattern: /^(ins?|inch(es)?|["“”]|['’′]{2})$/, sizeMm: MM_PER_INCH },
  { pattern: /^(ft|foot|feet|['’′])$/, sizeMm: 12 * MM_PER_INCH },
];
const NUMBER_AND_UNIT_PATTERN = /^([\d .,/-]*\d)[.,]? ?(\D*?)\.?$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d+$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const MAX_INPUT_LENGTH = 40;
const FORMAT_MESSAGE = 'Enter one length, such as 65 mm, 6.5 cm or 2 1/2 in.';

/** Expands "2½" to "2 1/2", and collapses white space. */
function normalizeInput(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\s*[/⁄]\s*/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseNumber(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (!fractionMatch) {
    return null;
  }
  const [, whole = '0', numerator, denominator] = fractionMatch;
  return Number(whole) + Number(numerator) / Number(denominator);
}

function getUnitSizeMm(
  unitText: string,
  unitSystem: UnitSystem,
): number | undefined {
  if (unitText === '') {
    return unitSystem === 'metric' ? 1 : MM_PER_INCH;
  }
  return UNIT_PATTERNS.find(unit => unit.pattern.test(unitText))?.sizeMm;
}

/** A number without a unit is in millimeters or inches, by `unitSystem`. */
export function parseLength(
  text: string,
  unitSystem: UnitSystem,
  maxLengthMm: number,
): ParsedLength {
  if (text.trim() === '') {
    return { status: 'empty' };
  }
  const match =
    text.length <= MAX_INPUT_LENGTH
      ? NUMBER_AND_UNIT_PATTERN.exec(normalizeInput(text))
      : null;
  if (!match) {
    return { status: 'invalid', message: FORMAT_MESSAGE };
  }
  const [, numberText, unitText] = match;
  if (GROUPED_NUMBER_PATTERN.test(numberText)) {
    return {
      status: 'invalid',
      message: `“${numberText}” can be read two ways. Enter ${numberText.replace(
        ',',
        '',
      )} or ${numberText.replace(',', '.')}.`,
    };
  }
  const value = parseNumber(numberText);
  const unitSizeMm = getUnitSizeMm(unitText, unitSystem);
  if (value === null || unitSizeMm === undefined) {
    return { status: 'invalid', message: FORMAT_MESSAGE };
  }
  const lengthMm = Math.round(value * unitSizeMm * 10) / 10;
  if (lengthMm < 1 || lengthMm > maxLengthMm) {
    const minText = formatMeasurement(1, 'footprintMm', unitSystem);
    const maxText = formatMeasurement(maxLengthMm, 'footprintMm', unitSystem);
    return {
      status: 'invalid',
      message: `Enter a length from ${minText} to ${maxText}.`,
    };
  }
  return { status: 'valid', lengthMm };
}
