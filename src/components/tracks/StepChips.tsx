/** A scrolling row with one chip per step, which shows its answer and opens it. */
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/metrics';
import Chip from '../common/Chip';

interface StepChipsProps {
  steps: readonly { title: string; answerLabel: string | undefined }[];
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
}

/** How many chips before the current step's stay in view. */
const PRECEDING_CHIP_COUNT = 2;

export default function StepChips({
  steps,
  stepIndex,
  onStepChange,
}: StepChipsProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const precedingChipCount = useIsLargeText() ? 0 : PRECEDING_CHIP_COUNT;
  const scrollRef = useRef<ScrollView>(null);
  const chipWidthsRef = useRef<number[]>([]);

  useEffect(() => {
    const hiddenCount = Math.max(0, stepIndex - precedingChipCount);
    const offset = chipWidthsRef.current
      .slice(0, hiddenCount)
      .reduce((sum, width) => sum + width + SPACING.sm, 0);
    scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [isMotionReduced, precedingChipCount, stepIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {steps.map(({ title, answerLabel }, index) => (
        <View
          key={title}
          onLayout={event => {
            chipWidthsRef.current[index] = event.nativeEvent.layout.width;
          }}
        >
          <Chip
            role="button"
            label={answerLabel ?? title}
            accessibilityLabel={`${title}: ${answerLabel ?? 'not answered'}`}
            isSelected={answerLabel !== undefined}
            onPress={() => onStepChange(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
});
