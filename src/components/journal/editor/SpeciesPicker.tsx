/** A full-screen species search that also offers "Unidentified animal". */
import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import {
  createEntrySpecies,
  UNIDENTIFIED_SPECIES,
} from '../../../domain/journal/entrySpecies';
import { useSpeciesChoices } from '../../../hooks/useSpeciesChoices';
import type { EntrySpecies } from '../../../types/journal';
import type { SpeciesSummary } from '../../../types/species';
import ActionRow from '../../common/ActionRow';
import EmptyState from '../../common/EmptyState';
import FullScreenModal from '../../common/FullScreenModal';
import ListToolbar from '../../common/ListToolbar';
import LoadingIndicator from '../../common/LoadingIndicator';
import RowList from '../../common/RowList';
import SearchBox from '../../common/SearchBox';
import SpeciesRow, { SPECIES_ROW_HEIGHT } from '../../species/SpeciesRow';

interface SpeciesPickerProps {
  onSelect: (species: EntrySpecies) => void;
  onClose: () => void;
}

export default function SpeciesPicker({
  onSelect,
  onClose,
}: SpeciesPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const choices = useSpeciesChoices(deferredQuery);
  const handleRowPress = useCallback(
    (species: SpeciesSummary) => onSelect(createEntrySpecies(species)),
    [onSelect],
  );
  const renderRow = useCallback(
    (species: SpeciesSummary) => (
      <SpeciesRow species={species} onPress={handleRowPress} />
    ),
    [handleRowPress],
  );

  return (
    <FullScreenModal title="Choose an animal" onClose={onClose}>
      <ListToolbar>
        <SearchBox
          label="Search by name"
          value={query}
          onChangeText={setQuery}
        />
        <ActionRow
          icon="help-circle-outline"
          title={UNIDENTIFIED_SPECIES.speciesName}
          onPress={() => onSelect(UNIDENTIFIED_SPECIES)}
        />
      </ListToolbar>
      {choices ? (
        <RowList
          data={choices}
          renderRow={renderRow}
          rowHeight={SPECIES_ROW_HEIGHT}
          scrollResetKey={deferredQuery}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title="No animals match"
              hint="Choose “Unidentified animal” and write its name in the note."
            />
          }
        />
      ) : (
        <LoadingIndicator />
      )}
    </FullScreenModal>
  );
}
