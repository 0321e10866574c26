/** Builds the seven steps of the footprint key from its state. */
import { formatEnteredSize } from '../../domain/tracks/sizeInputs';
import type { FootprintKey } from '../../hooks/useFootprintKey';
import type { UnitSystem } from '../../types/settings';
import LocationBar from '../common/LocationBar';
import { createChoiceStep } from './createChoiceStep';
import {
  CLAW_QUESTION,
  GAIT_QUESTION,
  SHAPE_QUESTION,
  SUBSTRATE_QUESTION,
  TOE_COUNT_QUESTION,
} from './footprintQuestions';
import FootprintSizeFields from './FootprintSizeFields';
import type { FormStep } from './StepForm';

export function createFootprintKeySteps(
  { query, sizeInputs, observation, setAnswer, setSizeText }: FootprintKey,
  unitSystem: UnitSystem,
  locationName: string | undefined,
): FormStep[] {
  return [
    createChoiceStep(SHAPE_QUESTION, query.shape, value =>
      setAnswer('shape', value),
    ),
    createChoiceStep(TOE_COUNT_QUESTION, query.toeCount, value =>
      setAnswer('toeCount', value),
    ),
    createChoiceStep(CLAW_QUESTION, query.hasClaws, value =>
      setAnswer('hasClaws', value),
    ),
    {
      title: 'Size',
      question: 'How big is the print?',
      hint: 'Measure its floor, not its rim, and leave out claws and dewclaws.',
      answerLabel: formatEnteredSize(query, unitSystem),
      input: (
        <FootprintSizeFields
          sizeInputs={sizeInputs}
          observation={observation}
          onChange={setSizeText}
        />
      ),
    },
    createChoiceStep(GAIT_QUESTION, query.gait, value =>
      setAnswer('gait', value),
    ),
    createChoiceStep(SUBSTRATE_QUESTION, query.substrate, value =>
      setAnswer('substrate', value),
    ),
    {
      title: 'Place',
      question: 'Where did you find it?',
      hint: 'Animals that live there move up the list. Your place stays on this phone.',
      answerLabel: locationName,
      input: <LocationBar />,
    },
  ];
}
