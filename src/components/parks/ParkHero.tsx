/** The picture at the top of a park's page. */
import type { ReactElement } from 'react';
import type { ParkSummary } from '../../types/park';
import PhotoHero from '../photos/PhotoHero';
import LandscapeImage from './LandscapeImage';

interface ParkHeroProps {
  park: ParkSummary;
}

export default function ParkHero({ park }: ParkHeroProps): ReactElement {
  return (
    <PhotoHero
      subjectKey={`park/${park.id}`}
      subjectName={park.name}
      renderPlaceholder={size => (
        <LandscapeImage landscape={park.landscape} seed={park.id} {...size} />
      )}
    />
  );
}
