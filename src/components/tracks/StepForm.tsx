/** A form of optional steps with a counter, a chip for each step, and content below. */
import {
  useEffect,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ProgressBar from '../common/ProgressBar';
import ScrollScreen from '../common/ScrollScreen';
import StepChips from './StepChips';

export interface FormStep {
  title: string;
  question: string;
  hint: string;
  /** Undefined while the step is unanswered. */
  answerLabel: string | undefined;
  input: ReactNode;
  onClear?: () => void;
}

interface StepFormProps {
  steps: readonly FormStep[];
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  scrollRef: RefObject<ScrollView | null>;
  footer: ReactNode;
  hero?: ReactNode;
  children?: ReactNode;
}

export default function StepForm({
  steps,
  stepIndex,
  onStepChange,
  scrollRef,
  footer,
  hero,
  children,
}: StepFormProps): ReactElement {
  const { question, hint, answerLabel, input, onClear } = steps[stepIndex];
  const counterText = `Step ${stepIndex + 1} of ${steps.length}`;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(`${counterText}. ${question}`);
  }, [counterText, question, scrollRef]);

  const header = (
    <>
      {hero}
      <StepChips
        steps={steps}
        stepIndex={stepIndex}
        onStepChange={onStepChange}
      />
    </>
  );

  return (
    <ScrollScreen scrollRef={scrollRef} hero={header} footer={footer}>
      <View style={styles.navigation}>
        <View style={styles.counterRow}>
          <AppText variant="label" color="heading" style={styles.counter}>
            {counterText}
          </AppText>
          {stepIndex > 0 && (
            <Button
              variant="text"
              label="Previous"
              onPress={() => onStepChange(stepIndex - 1)}
            />
          )}
          {stepIndex < steps.length - 1 && (
            <Button
              variant="text"
              label={answerLabel === undefined ? 'Skip' : 'Next'}
              onPress={() => onStepChange(stepIndex + 1)}
            />
          )}
        </View>
        <ProgressBar
          label={counterText}
          fraction={(stepIndex + 1) / steps.length}
        />
      </View>
      <View style={styles.question}>
        <AppText role="heading" variant="header">
          {question}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      </View>
      {input}
      {answerLabel !== undefined && onClear && (
        <Button variant="text" label="Clear this answer" onPress={onClear} />
      )}
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  navigation: { marginTop: -SPACING.gutter },
  counterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  counter: { flexGrow: 1 },
  question: { gap: 2, marginVertical: SPACING.xs },
});
