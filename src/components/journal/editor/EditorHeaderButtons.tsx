/** Puts Cancel, the title and Save in the stack header. */
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../theme/metrics';
import AppText from '../../common/AppText';
import Touchable from '../../common/Touchable';

interface EditorHeaderButtonsProps {
  title: string;
  isBusy: boolean;
  onSave: () => void;
}

/** The native header has a fixed height, which bounds the text scale. */
const MAX_FONT_SCALE = 1.3;

function renderButton(
  label: 'Cancel' | 'Save',
  isDisabled: boolean,
  onPress: () => void,
): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        variant="cardTitle"
        color={label === 'Save' ? 'highlight' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default function EditorHeaderButtons({
  title,
  isBusy,
  onSave,
}: EditorHeaderButtonsProps): null {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  useLayoutEffect(() => {
    navigation.setOptions({
      // At large text sizes the two buttons need the whole width.
      title: isLargeText ? '' : title,
      headerLeft: () => renderButton('Cancel', isBusy, navigation.goBack),
      headerRight: () => renderButton('Save', isBusy, onSave),
    });
  }, [navigation, title, isLargeText, isBusy, onSave]);
  return null;
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.card },
});
