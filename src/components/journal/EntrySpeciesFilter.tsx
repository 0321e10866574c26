/** A chip that opens a sheet of the journal's species, to show the entries of one. */
import { useMemo, useState, type ReactElement } from 'react';
import { countEntriesBySpecies } from '../../domain/journal/entryList';
import type { JournalEntry } from '../../types/journal';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';

interface EntrySpeciesFilterProps {
  entries: readonly JournalEntry[];
  speciesId: string | null;
  onChange: (speciesId: string | null) => void;
}

const ALL_SPECIES_LABEL = 'All animals';

export default function EntrySpeciesFilter({
  entries,
  speciesId,
  onChange,
}: EntrySpeciesFilterProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const counts = useMemo(() => countEntriesBySpecies(entries), [entries]);
  const label =
    counts.find(count => count.speciesId === speciesId)?.speciesName ??
    ALL_SPECIES_LABEL;

  function handleSelect(selectedId: string | null): void {
    setIsSheetVisible(false);
    onChange(selectedId);
  }

  return (
    <>
      <Chip
        role="button"
        icon="tune-variant"
        label={label}
        accessibilityLabel={`Filter by animal, ${label}`}
        isSelected={speciesId !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Filter by animal"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <ChipGroup role="radiogroup" aria-label="Animal">
          <Chip
            role="radio"
            label={ALL_SPECIES_LABEL}
            isSelected={speciesId === null}
            onPress={() => handleSelect(null)}
          />
          {counts.map(count => (
            <Chip
              key={count.speciesId}
              role="radio"
              label={`${count.speciesName} (${count.entryCount})`}
              isSelected={count.speciesId === speciesId}
              onPress={() => handleSelect(count.speciesId)}
            />
          ))}
        </ChipGroup>
      </BottomSheet>
    </>
  );
}
