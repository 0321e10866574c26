/** Edits a journal entry, or creates one, prefilled from a scan, the ruler or the footprint key. */
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import LoadingIndicator from '../components/common/LoadingIndicator';
import EntryForm from '../components/journal/editor/EntryForm';
import JournalBoundary from '../components/journal/JournalBoundary';
import { findEntrySpecies } from '../domain/journal/entrySpecies';
import { useEntryFormKey } from '../hooks/useEntryFormKey';
import { useSpeciesIndex } from '../hooks/useSpeciesIndex';
import {
  findOriginEditorIndex,
  returnToEditor,
} from '../navigation/journalNavigation';
import type { ScreenProps } from '../navigation/types';

export default function JournalEditorScreen({
  navigation,
  route,
}: ScreenProps<'JournalEditor'>): ReactElement {
  const { params } = route;
  const [entryId] = useState(
    () => params.entryId ?? params.observation?.journalEntryId ?? createUuid(),
  );
  const [originIndex] = useState(() =>
    findOriginEditorIndex({ navigation, route }),
  );
  const formKey = useEntryFormKey(entryId);
  const indexQuery = useSpeciesIndex();
  const species = findEntrySpecies(indexQuery.data, params.speciesId);

  // A stack has one editor per entry, so a result goes to the editor that asked for it.
  useLayoutEffect(() => {
    if (originIndex >= 0) {
      returnToEditor(navigation, originIndex, params);
    }
  }, [navigation, originIndex, params]);

  if (originIndex >= 0 || (params.speciesId && indexQuery.isPending)) {
    return <LoadingIndicator />;
  }
  return (
    <JournalBoundary>
      <EntryForm
        key={formKey}
        entryId={entryId}
        species={species}
        observation={params.observation}
      />
    </JournalBoundary>
  );
}
