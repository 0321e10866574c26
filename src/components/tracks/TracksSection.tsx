/** The Tracks section of a species page. It is absent for an animal without a footprint. */
import type { ReactElement } from 'react';
import { useSpeciesTracks } from '../../hooks/useTrackPages';
import type { SpeciesTracks } from '../../types/footprint';
import type { Observation } from '../../types/observation';
import type { SpeciesProfile } from '../../types/speciesProfile';
import QueryBoundary from '../common/QueryBoundary';
import Section from '../common/Section';
import FootprintRecordCard from './FootprintRecordCard';
import GaitCard from './GaitCard';
import SimilarSpeciesSection from './SimilarSpeciesSection';
import TaxonFootprintCard from './TaxonFootprintCard';

interface TracksSectionProps {
  species: SpeciesProfile;
  observation?: Observation;
}

export default function TracksSection({
  species,
  observation,
}: TracksSectionProps): ReactElement | null {
  const tracksQuery = useSpeciesTracks(species);
  if (species.pawIllustrationKey === null) {
    return null;
  }

  function renderTracks(tracks: SpeciesTracks): ReactElement {
    const gaitProps = {
      formKey: tracks.form.key,
      isBiped: species.type === 'bird',
    };
    return tracks.level === 'species' ? (
      <>
        <FootprintRecordCard illustratedRecord={tracks} />
        <GaitCard gait={tracks.record.gait} {...gaitProps} />
        <SimilarSpeciesSection
          speciesId={species.id}
          observation={observation}
        />
      </>
    ) : (
      <>
        <TaxonFootprintCard
          species={species}
          taxonFootprint={tracks.taxonFootprint}
        />
        <GaitCard gait={tracks.taxonFootprint.gait} {...gaitProps} />
      </>
    );
  }

  return (
    <Section title="Tracks">
      <QueryBoundary query={tracksQuery}>
        {tracks => tracks && renderTracks(tracks)}
      </QueryBoundary>
    </Section>
  );
}
