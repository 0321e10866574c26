/** Renders its children once the journal has loaded, so a failed load never looks like an empty journal. */
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsJournalLoaded,
  selectIsJournalLoading,
} from '../../store/journal/journalSelectors';
import EmptyState from '../common/EmptyState';
import LoadingIndicator from '../common/LoadingIndicator';
import ScrollScreen from '../common/ScrollScreen';

interface JournalBoundaryProps {
  children: ReactNode;
}

export default function JournalBoundary({
  children,
}: JournalBoundaryProps): ReactNode {
  const isLoading = useAppSelector(selectIsJournalLoading);
  const isLoaded = useAppSelector(selectIsJournalLoaded);
  if (isLoading) {
    return <LoadingIndicator message="Opening your journal" />;
  }
  if (!isLoaded) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="notebook-remove-outline"
          title="Your journal didn’t open"
          hint="Your notes are still on this phone. Tap Retry at the top of the screen."
        />
      </ScrollScreen>
    );
  }
  return children;
}
