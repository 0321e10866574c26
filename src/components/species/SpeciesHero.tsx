/** The full-width picture at the top of a species page. */
import type { ReactElement } from 'react';
import { useContentWidth } from '../../hooks/useContentWidth';
import type { SpeciesSummary } from '../../types/species';
import SpeciesImage from './SpeciesImage';

interface SpeciesHeroProps {
  species: SpeciesSummary;
}

const HERO_ASPECT_RATIO = 16 / 9;

export default function SpeciesHero({
  species,
}: SpeciesHeroProps): ReactElement {
  const { outerWidth } = useContentWidth();
  return (
    <SpeciesImage
      species={species}
      width={outerWidth}
      height={Math.round(outerWidth / HERO_ASPECT_RATIO)}
    />
  );
}
