/** A species' thumbnail photo, or its placeholder image. */
import type { ReactElement } from 'react';
import type { SpeciesSummary } from '../../types/species';
import ThumbnailImage from '../photos/ThumbnailImage';
import PlaceholderImage from './PlaceholderImage';

interface SpeciesImageProps {
  species: SpeciesSummary;
  width: number;
  height: number;
}

export default function SpeciesImage({
  species,
  ...size
}: SpeciesImageProps): ReactElement {
  return (
    <ThumbnailImage
      thumbnailKey={`species/${species.id}`}
      placeholder={<PlaceholderImage species={species} {...size} />}
      {...size}
    />
  );
}
