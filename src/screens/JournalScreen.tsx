/** The Journal tab: search, species filter, drafts, the backup reminder and all entries. */
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ChipRow from '../components/common/ChipRow';
import EmptyState from '../components/common/EmptyState';
import ListToolbar from '../components/common/ListToolbar';
import SearchBox from '../components/common/SearchBox';
import BackupReminder from '../components/journal/BackupReminder';
import DraftList from '../components/journal/DraftList';
import EntryList from '../components/journal/EntryList';
import EntrySpeciesFilter from '../components/journal/EntrySpeciesFilter';
import JournalBoundary from '../components/journal/JournalBoundary';
import QuarantineNotice from '../components/journal/QuarantineNotice';
import { filterEntries, formatEntryTotals } from '../domain/journal/entryList';
import { useJournalEntries } from '../hooks/useJournalEntries';
import type { ScreenProps } from '../navigation/types';

export default function JournalScreen({
  navigation,
}: ScreenProps<'Journal'>): ReactElement {
  const entries = useJournalEntries();
  const [query, setQuery] = useState('');
  const [selectedSpeciesId, setSelectedSpeciesId] = useState<string | null>(
    null,
  );
  const deferredQuery = useDeferredValue(query);
  // The filter is cleared when the last entry of its species is deleted.
  const speciesId = entries.some(entry => entry.speciesId === selectedSpeciesId)
    ? selectedSpeciesId
    : null;
  const visibleEntries = useMemo(
    () => filterEntries(entries, speciesId, deferredQuery),
    [entries, speciesId, deferredQuery],
  );

  function handleAdd(): void {
    navigation.navigate('JournalEditor', { speciesId: speciesId ?? undefined });
  }

  function handleClearFilters(): void {
    setQuery('');
    setSelectedSpeciesId(null);
  }

  const emptyState =
    entries.length === 0 ? (
      <EmptyState
        icon="notebook-outline"
        title="No notes yet – open an animal and add one"
        hint="Notes and their photos live only on this phone."
      >
        <Button label="Add note" icon="plus" onPress={handleAdd} />
        <Button
          label="Restore a backup"
          variant="secondary"
          icon="backup-restore"
          onPress={() => navigation.navigate('Backup')}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="magnify"
        title="No notes match"
        hint="Try fewer words, or another animal."
      >
        <Button label="Clear filters" onPress={handleClearFilters} />
      </EmptyState>
    );

  return (
    <JournalBoundary>
      {entries.length > 0 && (
        <ListToolbar>
          <SearchBox
            label="Search notes"
            value={query}
            onChangeText={setQuery}
          />
          <ChipRow>
            <EntrySpeciesFilter
              entries={entries}
              speciesId={speciesId}
              onChange={setSelectedSpeciesId}
            />
            <AppText
              variant="detail"
              color="secondaryText"
              style={styles.totals}
            >
              {formatEntryTotals(visibleEntries)}
            </AppText>
          </ChipRow>
        </ListToolbar>
      )}
      <EntryList
        entries={visibleEntries}
        emptyState={emptyState}
        onAdd={handleAdd}
        header={
          <>
            <QuarantineNotice />
            <DraftList />
            <BackupReminder />
          </>
        }
      />
    </JournalBoundary>
  );
}

const styles = StyleSheet.create({
  totals: { marginLeft: 'auto' },
});
