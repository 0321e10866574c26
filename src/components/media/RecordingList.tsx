/** A species' recordings, and the request not to play them to wild animals. */
import type { ReactElement } from 'react';
import { useSoundPlayback } from '../../hooks/useSoundPlayback';
import type { SoundRecording } from '../../types/media';
import AppText from '../common/AppText';
import RecordingCard from './RecordingCard';

interface RecordingListProps {
  recordings: readonly SoundRecording[];
}

export default function RecordingList({
  recordings,
}: RecordingListProps): ReactElement {
  const { playback, togglePlayback } = useSoundPlayback();
  return (
    <>
      {recordings.map(recording => (
        <RecordingCard
          key={recording.id}
          recording={recording}
          status={
            playback?.recordingId === recording.id ? playback.status : 'idle'
          }
          onToggle={() => togglePlayback(recording)}
        />
      ))}
      <AppText variant="detail" color="secondaryText">
        From xeno-canto.org. Please don’t play calls to wild animals: it
        disturbs them.
      </AppText>
    </>
  );
}
