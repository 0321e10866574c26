/** The sheet of type, diet and status filters, with a live match count. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DIET_LABELS,
  IUCN_STATUS_LABELS,
  SPECIES_TYPE_LABELS,
} from '../../domain/labels';
import {
  countActiveFilters,
  EMPTY_SPECIES_FILTERS,
  type SpeciesFilters,
} from '../../domain/species/filterSpecies';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import FilterGroup from './FilterGroup';

interface SpeciesFilterSheetProps {
  isVisible: boolean;
  filters: SpeciesFilters;
  countLabel: string;
  onChange: (filters: SpeciesFilters) => void;
  onClose: () => void;
}

export default function SpeciesFilterSheet({
  isVisible,
  filters,
  countLabel,
  onChange,
  onClose,
}: SpeciesFilterSheetProps): ReactElement {
  const footer = (
    <>
      <AppText aria-live="polite" variant="strong" isCentered>
        {countLabel}
      </AppText>
      <ButtonRow>
        <Button
          label="Reset"
          variant="secondary"
          isDisabled={countActiveFilters(filters) === 0}
          onPress={() => onChange(EMPTY_SPECIES_FILTERS)}
        />
        <Button label="Show animals" onPress={onClose} />
      </ButtonRow>
    </>
  );
  return (
    <BottomSheet
      title="Filter animals"
      isVisible={isVisible}
      onClose={onClose}
      footer={footer}
    >
      <View style={styles.groups}>
        <FilterGroup
          title="Type"
          labels={SPECIES_TYPE_LABELS}
          selectedValues={filters.types}
          onChange={types => onChange({ ...filters, types })}
        />
        <FilterGroup
          title="Diet"
          labels={DIET_LABELS}
          selectedValues={filters.diets}
          onChange={diets => onChange({ ...filters, diets })}
        />
        <FilterGroup
          title="Conservation status"
          labels={IUCN_STATUS_LABELS}
          selectedValues={filters.iucnStatuses}
          onChange={iucnStatuses => onChange({ ...filters, iucnStatuses })}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  groups: { marginTop: -8 },
});
