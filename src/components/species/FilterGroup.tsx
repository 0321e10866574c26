/** One multi-select field of the filter sheet. */
import type { ReactElement } from 'react';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import Section from '../common/Section';

interface FilterGroupProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  selectedValues: readonly Value[];
  onChange: (selectedValues: Value[]) => void;
}

export default function FilterGroup<Value extends string>({
  title,
  labels,
  selectedValues,
  onChange,
}: FilterGroupProps<Value>): ReactElement {
  function toggleValue(value: Value): void {
    const otherValues = selectedValues.filter(
      selectedValue => selectedValue !== value,
    );
    onChange(
      selectedValues.includes(value) ? otherValues : [...otherValues, value],
    );
  }

  return (
    <Section title={title}>
      <ChipGroup>
        {(Object.keys(labels) as Value[]).map(value => (
          <Chip
            key={value}
            label={labels[value]}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
