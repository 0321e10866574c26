/** A labeled text input with its hint or error below it. */
import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import FieldError from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export default function TextField({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="strong" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        accessibilityLabel={label}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          errorMessage !== undefined && styles.invalidInput,
        ]}
      />
      <FieldError message={errorMessage} />
      {hint ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    field: { gap: SPACING.xs },
    input: {
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 12,
      paddingVertical: SPACING.cardGap,
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16,
    },
    multilineInput: {
      minHeight: 120,
      maxHeight: 240,
      textAlignVertical: 'top',
    },
    invalidInput: { borderColor: colors.error },
  }),
);
