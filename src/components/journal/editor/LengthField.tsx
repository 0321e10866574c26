/** A length input in the form's unit system. It also accepts a typed unit or a fraction. */
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LengthFieldName } from '../../../domain/journal/journalForm';
import type { JournalFormValues } from '../../../types/journal';
import TextField from '../../common/TextField';

interface LengthFieldProps {
  name: LengthFieldName;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export default function LengthField({
  name,
  label,
  style,
}: LengthFieldProps): ReactElement {
  const { field, fieldState } = useController<
    JournalFormValues,
    LengthFieldName
  >({ name });
  const unitSystem = useWatch<JournalFormValues, 'unitSystem'>({
    name: 'unitSystem',
  });
  const isMetric = unitSystem === 'metric';
  return (
    <TextField
      ref={field.ref}
      label={`${label} (${isMetric ? 'mm' : 'in'})`}
      // Inches are often typed as fractions, which the decimal keypad lacks.
      keyboardType={isMetric ? 'decimal-pad' : 'numbers-and-punctuation'}
      autoCapitalize="none"
      autoCorrect={false}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      style={style}
    />
  );
}
