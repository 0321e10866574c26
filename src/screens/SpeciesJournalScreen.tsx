/** The journal entries of one species, with Add. */
import { useMemo, type ReactElement } from 'react';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ListToolbar from '../components/common/ListToolbar';
import EntryList from '../components/journal/EntryList';
import JournalBoundary from '../components/journal/JournalBoundary';
import { filterEntries } from '../domain/journal/entryList';
import { formatCount } from '../domain/units/formatNumber';
import { useJournalEntries } from '../hooks/useJournalEntries';
import { useSpeciesIndex } from '../hooks/useSpeciesIndex';
import type { ScreenProps } from '../navigation/types';

export default function SpeciesJournalScreen({
  navigation,
  route,
}: ScreenProps<'SpeciesJournal'>): ReactElement {
  const { speciesId } = route.params;
  const species = useSpeciesIndex().data?.speciesById.get(speciesId);
  const allEntries = useJournalEntries();
  const entries = useMemo(
    () => filterEntries(allEntries, speciesId, ''),
    [allEntries, speciesId],
  );

  function handleAdd(): void {
    navigation.push('JournalEditor', { speciesId });
  }

  return (
    <JournalBoundary>
      <ListToolbar>
        <AppText role="heading" variant="title">
          {species?.commonName ?? entries[0]?.speciesName}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {formatCount(entries.length, 'note')}
        </AppText>
      </ListToolbar>
      <EntryList
        entries={entries}
        onAdd={handleAdd}
        emptyState={
          <EmptyState
            icon="notebook-outline"
            title="No notes on this animal yet"
            hint="Record a sighting, a print or a photo."
          >
            <Button label="Add note" icon="plus" onPress={handleAdd} />
          </EmptyState>
        }
      />
    </JournalBoundary>
  );
}
