/** An optional single choice shown as chips. Pressing the selected chip clears it. */
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { JournalFormValues } from '../../../types/journal';
import AppText from '../../common/AppText';
import Chip from '../../common/Chip';
import ChipGroup from '../../common/ChipGroup';

interface OptionFieldProps {
  name: 'foot' | 'substrate' | 'gait';
  label: string;
  optionLabels: Record<string, string>;
}

export default function OptionField({
  name,
  label,
  optionLabels,
}: OptionFieldProps): ReactElement {
  const { field } = useController<JournalFormValues>({ name });
  return (
    <View>
      <AppText variant="strong" color="secondaryText">
        {label}
      </AppText>
      <ChipGroup role="radiogroup" aria-label={label}>
        {Object.entries(optionLabels).map(([value, optionLabel]) => (
          <Chip
            key={value}
            role="radio"
            label={optionLabel}
            isSelected={value === field.value}
            onPress={() => field.onChange(value === field.value ? null : value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
