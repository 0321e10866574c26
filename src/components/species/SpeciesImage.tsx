/** A species' picture. */
import type { ReactElement } from 'react';
import type { SpeciesSummary } from '../../types/species';
import PlaceholderImage from './PlaceholderImage';

interface SpeciesImageProps {
  species: SpeciesSummary;
  width: number;
  height: number;
}

export default function SpeciesImage(props: SpeciesImageProps): ReactElement {
  return <PlaceholderImage {...props} />;
}
