/** Links to the drafts that were still open when the app last closed. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatTimestamp } from '../../domain/time/timestamps';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectJournalDrafts } from '../../store/journal/journalSelectors';
import LinkCard from '../common/LinkCard';

export default function DraftList(): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  // An open editor updates its draft on every keystroke.
  const drafts = useAppSelector(state =>
    isFocused ? selectJournalDrafts(state) : null,
  );
  return drafts?.map(({ entryId, values }) => (
    <LinkCard
      key={entryId}
      icon="pencil-outline"
      title="Continue unfinished note"
      subtitle={[
        values.species?.speciesName,
        formatTimestamp(values.observedAt),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('JournalEditor', { entryId })}
    />
  ));
}
