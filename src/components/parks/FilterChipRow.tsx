/** A horizontally scrolling row of chips that selects one option, or all. */
import type { ReactElement } from 'react';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

interface FilterChipRowProps<Option extends string> {
  label: string;
  options: readonly Option[];
  optionLabels: Record<Option, string>;
  /** Null selects "All". */
  selectedOption: Option | null;
  onSelect: (option: Option | null) => void;
}

export default function FilterChipRow<Option extends string>({
  label,
  options,
  optionLabels,
  selectedOption,
  onSelect,
}: FilterChipRowProps<Option>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      <Chip
        role="radio"
        label="All"
        isSelected={selectedOption === null}
        onPress={() => onSelect(null)}
      />
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          label={optionLabels[option]}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
