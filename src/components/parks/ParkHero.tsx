/** The picture at the top of a park's page. */
import type { ReactElement } from 'react';
import { useContentWidth } from '../../hooks/useContentWidth';
import type { ParkSummary } from '../../types/park';
import LandscapeImage from './LandscapeImage';

interface ParkHeroProps {
  park: ParkSummary;
}

const HERO_ASPECT_RATIO = 2;

export default function ParkHero({ park }: ParkHeroProps): ReactElement {
  const { outerWidth } = useContentWidth();
  return (
    <LandscapeImage
      landscape={park.landscape}
      seed={park.id}
      width={outerWidth}
      height={outerWidth / HERO_ASPECT_RATIO}
    />
  );
}
