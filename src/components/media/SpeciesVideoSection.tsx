/** The Videos section of a species page. */
import type { ReactElement } from 'react';
import { useSpeciesMedia } from '../../hooks/useSpeciesMedia';
import type { SpeciesProfile } from '../../types/speciesProfile';
import VideoSection from './VideoSection';

interface SpeciesVideoSectionProps {
  species: SpeciesProfile;
}

export default function SpeciesVideoSection({
  species,
}: SpeciesVideoSectionProps): ReactElement {
  const media = useSpeciesMedia(species.id).data;
  return (
    <VideoSection
      videos={media?.videos ?? []}
      searchText={`${species.commonName} ${species.scientificName}`}
    />
  );
}
