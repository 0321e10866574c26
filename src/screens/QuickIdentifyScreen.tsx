/** Quick identify: six optional steps with a live count of full matches. */
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import Button from '../components/common/Button';
import { createChoiceStep } from '../components/tracks/createChoiceStep';
import { TOE_COUNT_QUESTION } from '../components/tracks/footprintQuestions';
import {
  CLAW_VISIBILITY_QUESTION,
  CONTINENT_QUESTION,
  createSizeClassQuestion,
  DIET_QUESTION,
  TYPE_QUESTION,
} from '../components/tracks/speciesQuestions';
import StepForm from '../components/tracks/StepForm';
import TraitMatchCount from '../components/tracks/TraitMatchCount';
import { useSetting } from '../hooks/useSettings';
import { useStepAnswers } from '../hooks/useStepAnswers';
import type { ScreenProps } from '../navigation/types';
import type { TraitQuery } from '../types/traitQuery';

const STEP_COUNT = 6;

export default function QuickIdentifyScreen({
  navigation,
}: ScreenProps<'QuickIdentify'>): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const { answers, stepIndex, setStepIndex, setAnswer, clearAnswers } =
    useStepAnswers<TraitQuery>(STEP_COUNT, {});
  const scrollRef = useRef<ScrollView>(null);
  const steps = [
    createChoiceStep(TYPE_QUESTION, answers.type, value =>
      setAnswer('type', value),
    ),
    createChoiceStep(
      createSizeClassQuestion(unitSystem),
      answers.sizeClass,
      value => setAnswer('sizeClass', value),
    ),
    createChoiceStep(DIET_QUESTION, answers.diet, value =>
      setAnswer('diet', value),
    ),
    createChoiceStep(CONTINENT_QUESTION, answers.continent, value =>
      setAnswer('continent', value),
    ),
    createChoiceStep(TOE_COUNT_QUESTION, answers.toeCount, value =>
      setAnswer('toeCount', value),
    ),
    createChoiceStep(CLAW_VISIBILITY_QUESTION, answers.claws, value =>
      setAnswer('claws', value),
    ),
  ];
  const hasAnswer = steps.some(step => step.answerLabel !== undefined);

  const footer = (
    <>
      <TraitMatchCount query={answers} />
      <Button
        label="Show matches"
        onPress={() => navigation.navigate('TraitMatches', { query: answers })}
      />
    </>
  );

  return (
    <StepForm
      steps={steps}
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      scrollRef={scrollRef}
      footer={footer}
    >
      {hasAnswer && (
        <Button
          variant="text"
          icon="restart"
          label="Start again"
          onPress={clearAnswers}
        />
      )}
    </StepForm>
  );
}
