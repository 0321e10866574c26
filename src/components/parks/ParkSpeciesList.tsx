/** Every species of a park with its evidence, searchable and filterable by type. */
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { SPECIES_TYPE_LABELS } from '../../domain/labels';
import { EVIDENCE_LABELS } from '../../domain/parks/parkLabels';
import { useOpenSpecies } from '../../hooks/useOpenSpecies';
import { useSpeciesSearch } from '../../hooks/useSpeciesSearch';
import type { ParkSpecies } from '../../types/park';
import { SPECIES_TYPES, type SpeciesType } from '../../types/species';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ListToolbar from '../common/ListToolbar';
import RowList from '../common/RowList';
import SearchBox from '../common/SearchBox';
import SpeciesRow, { SPECIES_ROW_HEIGHT } from '../species/SpeciesRow';
import FilterChipRow from './FilterChipRow';

interface ParkSpeciesListProps {
  parkSpecies: readonly ParkSpecies[];
}

function getSpeciesId({ species }: ParkSpecies): string {
  return species.id;
}

export default function ParkSpeciesList({
  parkSpecies,
}: ParkSpeciesListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedType, setSelectedType] = useState<SpeciesType | null>(null);
  const deferredQuery = useDeferredValue(query);
  const searchResults = useSpeciesSearch(deferredQuery);
  const availableTypes = SPECIES_TYPES.filter(type =>
    parkSpecies.some(({ species }) => species.type === type),
  );

  const rows = useMemo(() => {
    const isSearching = deferredQuery !== '' && searchResults !== undefined;
    const matches = isSearching ? new Set(searchResults) : null;
    return parkSpecies.filter(
      ({ species }) =>
        (matches === null || matches.has(species)) &&
        (selectedType === null || species.type === selectedType),
    );
  }, [deferredQuery, parkSpecies, searchResults, selectedType]);

  const handleSpeciesPress = useOpenSpecies();
  const renderRow = useCallback(
    ({ species, evidenceKind }: ParkSpecies) => (
      <SpeciesRow
        species={species}
        detail={EVIDENCE_LABELS[evidenceKind]}
        onPress={handleSpeciesPress}
      />
    ),
    [handleSpeciesPress],
  );

  function handleClearFilters(): void {
    setQuery('');
    setSelectedType(null);
  }

  return (
    <>
      <ListToolbar>
        <SearchBox
          label="Search this park’s animals"
          value={query}
          onChangeText={setQuery}
        />
        <FilterChipRow
          label="Type"
          options={availableTypes}
          optionLabels={SPECIES_TYPE_LABELS}
          selectedOption={selectedType}
          onSelect={setSelectedType}
        />
      </ListToolbar>
      <RowList
        data={rows}
        scrollResetKey={JSON.stringify([deferredQuery, selectedType])}
        keyExtractor={getSpeciesId}
        renderRow={renderRow}
        rowHeight={SPECIES_ROW_HEIGHT}
        ListEmptyComponent={
          <EmptyState
            icon="paw-off"
            title="No animals match"
            hint="This park’s list may not be complete."
          >
            <Button label="Clear filters" onPress={handleClearFilters} />
          </EmptyState>
        }
      />
    </>
  );
}
