/** User-facing text for footprint traits and sizes. */
import type {
  ClawFrequency,
  FootprintDimension,
  FootprintRecord,
  FootprintShape,
  FootRecord,
} from '../../types/footprint';
import type { UnitSystem } from '../../types/settings';
import { FOOT_LABELS } from '../journal/trackLabels';
import { formatMeasurementRange } from '../units/formatMeasurement';
import { formatCount } from '../units/formatNumber';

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

/** An uncited figure reads "approx.", and a single cited value reads "about". */
export function formatDimension(
  { minMm, maxMm, isApproximate }: FootprintDimension,
  unitSystem: UnitSystem,
): string {
  const text = formatMeasurementRange(minMm, maxMm, 'footprintMm', unitSystem);
  if (isApproximate) {
    return `approx. ${text}`;
  }
  return minMm === maxMm ? `about ${text}` : text;
}

/** Length by width on one line, qualified once. */
export function formatFootSize(
  { length, width }: FootRecord,
  unitSystem: UnitSystem,
): string {
  const isApproximate = length.isApproximate || width.isApproximate;
  const lengthText = formatDimension({ ...length, isApproximate }, unitSystem);
  const widthText = formatMeasurementRange(
    width.minMm,
    width.maxMm,
    'footprintMm',
    unitSystem,
  );
  return `${lengthText} × ${widthText}`;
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
