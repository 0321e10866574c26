/** Says which mark to set next, or why the marks give no reading. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ERROR_HINTS, getStepHint } from '../../domain/ruler/rulerHints';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Ruler } from '../../hooks/useRuler';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import HintIllustration from './HintIllustration';

interface RulerHintProps {
  ruler: Ruler;
}

export default function RulerHint({
  ruler,
}: RulerHintProps): ReactElement | null {
  const { nextStep, reference, measurement } = ruler;
  const isLargeText = useIsLargeText();
  if (measurement.errorCode) {
    const { title, message } = ERROR_HINTS[measurement.errorCode];
    return (
      <View accessible role="alert" aria-live="polite">
        <AppText variant="cardTitle" color="error">
          {title}
        </AppText>
        <AppText variant="detail">{message}</AppText>
      </View>
    );
  }
  if (!nextStep) {
    return null;
  }
  const { title, message } = getStepHint(nextStep, reference.kind);
  const messageText = (
    <AppText variant="detail" color="secondaryText">
      {message}
    </AppText>
  );
  return (
    <View aria-live="polite">
      <View style={styles.row}>
        <HintIllustration step={nextStep} referenceKind={reference.kind} />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{title}</AppText>
          {!isLargeText && messageText}
        </View>
      </View>
      {isLargeText && messageText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
  texts: { flex: 1 },
});
