/** User-facing text for footprint traits and sizes. */
import type {
  ClawFrequency,
  FootprintDimension,
  FootprintRecord,
  FootprintShape,
  FootRecord,
} from '../../types/footprint';
import type { UnitSystem } from '../../types/settings';
import { FOOT_LABELS } from '../labels';
import {
  formatMeasurementRange,
  MM_PER_INCH,
} from '../units/formatMeasurement';
import { formatCount } from '../units/formatNumber';

const NO_BREAK_SPACE = '\u00a0';

export const SHAPE_LABELS: Record<FootprintShape, string> = {
  ovalPaw: 'Oval paw',
  roundPaw: 'Round paw',
  fanPaw: 'Fan of toes',
  broadSole: 'Broad sole',
  hand: 'Like a hand',
  lobedPalm: 'Bumpy palm',
  elongated: 'Long foot',
  pointedHoof: 'Pointed split hoof',
  bluntHoof: 'Blunt split hoof',
  singleHoof: 'Single hoof',
  columnar: 'Round stump',
  birdToes: 'Bird toes',
  webbed: 'Webbed',
  splayed: 'Thin, splayed',
};

export const CLAW_LABELS: Record<ClawFrequency, string> = {
  usually: 'Usually show',
  sometimes: 'Sometimes show',
  rarely: 'Rarely show',
  never: 'None',
};

export function formatFootLabel(
  record: FootprintRecord,
  { foot }: FootRecord,
): string {
  return record.feet.length === 1 ? 'Foot' : `${FOOT_LABELS[foot]} foot`;
}

/** A species' size is not precise to more than a tenth of an inch. */
function roundBoundMm(sizeMm: number, unitSystem: UnitSystem): number {
  const stepMm = unitSystem === 'imperial' ? MM_PER_INCH / 10 : 1;
  return Math.max(1, Math.round(sizeMm / stepMm)) * stepMm;
}

/** The space before the unit is non-breaking. */
function formatBounds(
  { minMm, maxMm }: FootprintDimension,
  unitSystem: UnitSystem,
): string {
  const text = formatMeasurementRange(
    roundBoundMm(minMm, unitSystem),
    roundBoundMm(maxMm, unitSystem),
    'footprintMm',
    unitSystem,
  );
  return text.replace(' ', NO_BREAK_SPACE);
}

/** An uncited figure reads "approx.", and a single cited value reads "about". */
function getQualifier(dimensions: FootprintDimension[]): string {
  if (dimensions.some(({ isApproximate }) => isApproximate)) {
    return 'approx. ';
  }
  return dimensions.some(({ minMm, maxMm }) => minMm === maxMm) ? 'about ' : '';
}

export function formatDimension(
  dimension: FootprintDimension,
  unitSystem: UnitSystem,
): string {
  return getQualifier([dimension]) + formatBounds(dimension, unitSystem);
}

/** Length by width on one line, with one qualifier and one unit. */
export function formatFootSize(
  { length, width }: FootRecord,
  unitSystem: UnitSystem,
): string {
  const [lengthText] = formatBounds(length, unitSystem).split(NO_BREAK_SPACE);
  const widthText = formatBounds(width, unitSystem);
  return `${getQualifier([length, width])}${lengthText} × ${widthText}`;
}

export function formatToesAndClaws(
  toeCount: number,
  claws: ClawFrequency,
): string {
  const toeText = formatCount(toeCount, 'toe');
  return claws === 'never'
    ? toeText
    : `${toeText}, claws ${CLAW_LABELS[claws].toLowerCase()}`;
}
