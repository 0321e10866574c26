/** The result of a species' sound search: its recordings, or why there are none. */
import type { ReactElement } from 'react';
import { useRecordingSearch } from '../../hooks/useRecordingSearch';
import Button from '../common/Button';
import LoadingIndicator from '../common/LoadingIndicator';
import Notice from '../common/Notice';
import ConnectionNotice from './ConnectionNotice';
import RecordingList from './RecordingList';

interface RecordingSearchPanelProps {
  soundQuery: string;
}

const KEY_MESSAGES = {
  keyMissing:
    'This build of Pugmark has no key for the Xeno-canto sound library.',
  keyRejected:
    'The Xeno-canto sound library no longer accepts this build’s key.',
};

export default function RecordingSearchPanel({
  soundQuery,
}: RecordingSearchPanelProps): ReactElement {
  const { data: result, isFetching, refetch } = useRecordingSearch(soundQuery);
  if (isFetching) {
    return <LoadingIndicator message="Looking for recordings" />;
  }
  if (!result) {
    return (
      <ConnectionNotice message="The sound library couldn’t be reached.">
        <Button
          label="Retry"
          accessibilityLabel="Retry sounds"
          variant="secondary"
          onPress={refetch}
        />
      </ConnectionNotice>
    );
  }
  if (result.status !== 'found') {
    return (
      <Notice
        icon="key-remove"
        title="Sounds are unavailable"
        message={KEY_MESSAGES[result.status]}
      />
    );
  }
  if (result.recordings.length === 0) {
    return (
      <Notice
        icon="volume-off"
        title="No recordings"
        message="Xeno-canto offers no short recordings of this animal."
      />
    );
  }
  return <RecordingList recordings={result.recordings} />;
}
