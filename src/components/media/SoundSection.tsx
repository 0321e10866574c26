/** The Sounds section of a species page. */
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SpeciesProfile } from '../../types/speciesProfile';
import Notice from '../common/Notice';
import Section from '../common/Section';
import ConnectionNotice from './ConnectionNotice';
import RecordingSearchPanel from './RecordingSearchPanel';

interface SoundSectionProps {
  species: SpeciesProfile;
}

export default function SoundSection({
  species: { soundQuery },
}: SoundSectionProps): ReactElement {
  const isOnline = useIsOnline();

  function renderContent(): ReactElement {
    if (!isOnline) {
      return (
        <ConnectionNotice message="Sounds are looked up when you are online." />
      );
    }
    if (soundQuery === null) {
      return (
        <Notice
          icon="volume-off"
          title="No recordings"
          message="Xeno-canto, the sound library, doesn’t cover this kind of animal."
        />
      );
    }
    return <RecordingSearchPanel soundQuery={soundQuery} />;
  }

  return <Section title="Sounds">{renderContent()}</Section>;
}
