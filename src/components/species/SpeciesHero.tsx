/** The full-width picture at the top of a species page. */
import type { ReactElement } from 'react';
import type { SpeciesSummary } from '../../types/species';
import PhotoHero from '../photos/PhotoHero';
import PlaceholderImage from './PlaceholderImage';

interface SpeciesHeroProps {
  species: SpeciesSummary;
}

export default function SpeciesHero({
  species,
}: SpeciesHeroProps): ReactElement {
  return (
    <PhotoHero
      subjectKey={`species/${species.id}`}
      subjectName={species.commonName}
      renderPlaceholder={size => (
        <PlaceholderImage species={species} {...size} />
      )}
    />
  );
}
