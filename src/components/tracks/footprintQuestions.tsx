/** The image questions about a footprint. */
import type { ReactElement } from 'react';
import { GAIT_LABELS, SUBSTRATE_LABELS } from '../../domain/labels';
import { SHAPE_LABELS } from '../../domain/tracks/footprintLabels';
import { formatCount } from '../../domain/units/formatNumber';
import {
  FOOTPRINT_SHAPES,
  TOE_COUNTS,
  type FootprintShape,
} from '../../types/footprint';
import {
  GAITS,
  SUBSTRATES,
  type Foot,
  type Gait,
  type Substrate,
} from '../../types/observation';
import Icon, { type IconName } from '../common/Icon';
import type { ChoiceQuestion } from './createChoiceStep';
import FootprintDrawing from './FootprintDrawing';
import GaitDiagram from './GaitDiagram';

const SHAPE_EXAMPLES: Record<FootprintShape, [formKey: string, foot: Foot]> = {
  ovalPaw: ['coyote', 'front'],
  roundPaw: ['cougar', 'front'],
  fanPaw: ['marten', 'front'],
  broadSole: ['black-bear', 'hind'],
  hand: ['raccoon', 'front'],
  lobedPalm: ['squirrel', 'front'],
  elongated: ['rabbit', 'hind'],
  pointedHoof: ['antelope', 'front'],
  bluntHoof: ['cattle', 'front'],
  singleHoof: ['horse', 'front'],
  columnar: ['rhino', 'front'],
  birdToes: ['game-bird', 'hind'],
  webbed: ['webbed-bird', 'hind'],
  splayed: ['lizard', 'hind'],
};

const TOE_COUNT_FORM_KEYS = {
  1: 'horse',
  2: 'antelope',
  3: 'emu',
  4: 'coyote',
  5: 'otter',
};

const GAIT_DETAILS: Record<Gait, string> = {
  walk: 'An even zigzag',
  trot: 'A long, straight line',
  lope: 'Slanting groups',
  bound: 'Groups of four',
  hop: 'Side-by-side pairs',
  sprawl: 'Wide, with a drag mark',
};

const SUBSTRATE_ICONS: Record<Substrate, IconName> = {
  firm: 'terrain',
  mud: 'liquid-spot',
  sand: 'grain',
  snow: 'snowflake',
};

export function renderExampleFootprint(
  formKey: string,
  foot: Foot = 'front',
): ReactElement {
  return (
    <FootprintDrawing
      isDecorative
      formKey={formKey}
      foot={foot}
      width={56}
      height={56}
    />
  );
}

export const SHAPE_QUESTION: ChoiceQuestion<FootprintShape> = {
  title: 'Shape',
  question: 'Which shape is closest?',
  hint: 'Look at the clearest print. Skip anything you can’t see.',
  minTileWidth: 80,
  options: FOOTPRINT_SHAPES.map(shape => ({
    value: shape,
    label: SHAPE_LABELS[shape],
    image: renderExampleFootprint(...SHAPE_EXAMPLES[shape]),
  })),
};

export const TOE_COUNT_QUESTION: ChoiceQuestion<number> = {
  title: 'Toes',
  question: 'How many toes show?',
  hint: 'Count on any one print. A split hoof is two toes, and a bird’s rear toe counts.',
  options: TOE_COUNTS.map(toeCount => ({
    value: toeCount,
    label: formatCount(toeCount, 'toe'),
    image: renderExampleFootprint(TOE_COUNT_FORM_KEYS[toeCount]),
  })),
};

export const CLAW_QUESTION: ChoiceQuestion<boolean> = {
  title: 'Claws',
  question: 'Are there claw marks?',
  hint: 'Look for dots or slits just ahead of the toes. Hooves have none.',
  options: [
    {
      value: true,
      label: 'Claw marks',
      image: renderExampleFootprint('wolf'),
    },
    {
      value: false,
      label: 'No claw marks',
      image: renderExampleFootprint('cougar'),
    },
  ],
};

export const GAIT_QUESTION: ChoiceQuestion<Gait> = {
  title: 'Trail',
  question: 'What pattern does the trail make?',
  hint: 'Stand back and look along several prints.',
  minTileWidth: 136,
  options: GAITS.map(gait => ({
    value: gait,
    label: GAIT_LABELS[gait],
    detail: GAIT_DETAILS[gait],
    image: <GaitDiagram isCompact gait={gait} />,
  })),
};

export const SUBSTRATE_QUESTION: ChoiceQuestion<Substrate> = {
  title: 'Ground',
  question: 'What is the ground like?',
  hint: 'Soft ground and snow distort a print, so its size then counts for less.',
  minTileWidth: 64,
  options: SUBSTRATES.map(substrate => ({
    value: substrate,
    label: SUBSTRATE_LABELS[substrate],
    image: <Icon name={SUBSTRATE_ICONS[substrate]} size={40} color="artwork" />,
  })),
};
