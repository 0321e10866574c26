/** A horizontally scrolling row of chips that selects one option, or all. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import Chip from '../common/Chip';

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
    <ScrollView
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
