/** The ruler's main action beside Undo and Clear, or beside New photo before the first mark. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Ruler } from '../../hooks/useRuler';
import { SPACING } from '../../theme/metrics';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

interface RulerActionsProps {
  ruler: Ruler;
  submitLabel: string;
  canSubmit: boolean;
  onSubmit: () => void;
  onRetake: () => void;
}

export default function RulerActions({
  ruler,
  submitLabel,
  canSubmit,
  onSubmit,
  onRetake,
}: RulerActionsProps): ReactElement {
  const { marks, canUndo, dispatch } = ruler;
  const isLargeText = useIsLargeText();
  const editButtons = [
    {
      label: 'Undo',
      icon: 'undo',
      isDisabled: !canUndo,
      onPress: () => dispatch({ type: 'undo' }),
    },
    {
      label: 'Clear',
      icon: 'eraser',
      isDisabled: marks.length === 0,
      onPress: () => dispatch({ type: 'clear' }),
    },
  ] as const;
  const retakeButton = {
    label: 'New photo',
    icon: 'camera-retake-outline',
    onPress: onRetake,
  } as const;
  const buttons = marks.length > 0 || canUndo ? editButtons : [retakeButton];

  return (
    <View style={styles.row}>
      {buttons.map(buttonProps =>
        isLargeText ? (
          <IconButton key={buttonProps.label} {...buttonProps} />
        ) : (
          <Button key={buttonProps.label} variant="text" {...buttonProps} />
        ),
      )}
      <Button
        label={submitLabel}
        isDisabled={!canSubmit}
        onPress={onSubmit}
        style={styles.submitButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.cardGap,
  },
  submitButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
