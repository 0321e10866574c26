/** The instruction for each mark, and the message for each measurement error. */
import type {
  Mark,
  MeasurementErrorCode,
  ReferenceKind,
} from '../../types/ruler';
import type { DimensionName } from '../tracks/sizeInputs';
import type { MarkStep } from './markSequence';

interface RulerHint {
  title: string;
  message: string;
}

const ADJUSTMENT_MESSAGE =
  'Drag a point, or use the arrows, to set it exactly.';
const CORNER_MESSAGE =
  'In any order. Aim where the straight edges would meet, just outside the curve.';

const STEP_HINTS: Record<ReferenceKind | DimensionName, RulerHint[]> = {
  coin: [
    {
      title: 'Tap one edge of the coin',
      message:
        'This sets the scale. For a magnifier, hold your finger down and slide.',
    },
    { title: 'Tap the opposite edge', message: ADJUSTMENT_MESSAGE },
  ],
  cardEdge: [
    {
      title: 'Tap one end of the card',
      message:
        'Its long side sets the scale. Aim for the middle of a short edge.',
    },
    { title: 'Tap the other end', message: ADJUSTMENT_MESSAGE },
  ],
  cardCorners: [
    { title: 'Tap a corner of the card', message: CORNER_MESSAGE },
    { title: 'Tap a second corner', message: CORNER_MESSAGE },
    { title: 'Tap a third corner', message: ADJUSTMENT_MESSAGE },
    {
      title: 'Tap the last corner',
      message:
        'Then drag the corners until the lines lie along the card’s edges.',
    },
  ],
  custom: [
    {
      title: 'Tap one end of the known length',
      message: 'This sets the scale. A longer stretch gives a better reading.',
    },
    { title: 'Tap the other end', message: ADJUSTMENT_MESSAGE },
  ],
  length: [
    {
      title: 'Tap the tip of the longest toe',
      message: 'Leave the claws out. Mark the floor of the print, not its rim.',
    },
    {
      title: 'Tap the back of the heel pad',
      message: 'Mark where the floor starts to curve up. Leave dewclaws out.',
    },
  ],
  width: [
    {
      title: 'Tap one side of the print',
      message: 'Choose the widest part, on the floor of the print.',
    },
    {
      title: 'Tap the other side',
      message: 'Go straight across, at a right angle to the length.',
    },
  ],
};

export const ERROR_HINTS: Record<MeasurementErrorCode, RulerHint> = {
  coincidentReference: {
    title: 'The scale points are too close',
    message: 'Drag one of them to the opposite edge, or tap Undo.',
  },
  invalidCorners: {
    title: 'These corners don’t make a card',
    message: 'Drag each point to a different corner of the card, or tap Undo.',
  },
  coincidentMarks: {
    title: 'Two points are too close',
    message: 'Drag one of them to the far side of the print, or tap Undo.',
  },
  implausibleSize: {
    title: 'These points give no reliable size',
    message: 'Check the scale, then zoom in and drag each point onto its edge.',
  },
};

export function getStepHint(
  { role, markCount }: MarkStep,
  referenceKind: ReferenceKind,
): RulerHint {
  return STEP_HINTS[role === 'reference' ? referenceKind : role][markCount];
}

/** Names the next thing that would reduce the uncertainty of a complete measurement. */
export function getPrecisionAdvice(
  marks: readonly Mark[],
  referenceKind: ReferenceKind,
): string {
  if (marks.some(mark => mark.inputMethod === 'tap')) {
    return 'Drag or nudge each point for a smaller ±.';
  }
  return referenceKind === 'cardCorners'
    ? 'Prints vary, so measure a second one too.'
    : 'A card’s four corners correct tilt and slope.';
}
