/** The sections of a species page, in reading order. */
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Observation } from '../../types/observation';
import type { SpeciesProfile } from '../../types/speciesProfile';
import AppText from '../common/AppText';
import Button from '../common/Button';
import DeferredContent from '../common/DeferredContent';
import Notice from '../common/Notice';
import ScrollScreen from '../common/ScrollScreen';
import Section from '../common/Section';
import RelatedGuidesSection from '../guides/RelatedGuidesSection';
import RangeSection from '../map/RangeSection';
import SoundSection from '../media/SoundSection';
import SpeciesVideoSection from '../media/SpeciesVideoSection';
import StatusPdfButton from '../media/StatusPdfButton';
import WhereToSeeSection from '../parks/WhereToSeeSection';
import PhotoSection from '../photos/PhotoSection';
import TracksSection from '../tracks/TracksSection';
import ReferenceSection from './ReferenceSection';
import SpeciesFigures from './SpeciesFigures';
import SpeciesHeading from './SpeciesHeading';
import SpeciesHero from './SpeciesHero';
import StatusScale from './StatusScale';

interface SpeciesPageProps {
  species: SpeciesProfile;
  observation?: Observation;
}

export default function SpeciesPage({
  species,
  observation,
}: SpeciesPageProps): ReactElement {
  const navigation = useAppNavigation();
  const speciesId = species.id;
  const saveButton = observation && (
    <Button
      label="Save to journal"
      icon="notebook-plus-outline"
      onPress={() =>
        navigation.push('JournalEditor', { speciesId, observation })
      }
    />
  );
  return (
    <ScrollScreen hero={<SpeciesHero species={species} />} footer={saveButton}>
      <SpeciesHeading species={species} />
      <SpeciesFigures species={species} />
      <Button
        label="Journal"
        icon="notebook-outline"
        variant="secondary"
        onPress={() => navigation.push('SpeciesJournal', { speciesId })}
      />
      {species.safety && (
        <Notice
          tone="warning"
          title={
            species.familyFields.includes('safety')
              ? 'Safety round this family'
              : 'Safety'
          }
          message={species.safety}
        />
      )}
      <Section title="About">
        <AppText>{species.description}</AppText>
      </Section>
      <DeferredContent>
        <TracksSection species={species} observation={observation} />
        {species.trackingTips && (
          <Section
            title={
              species.familyFields.includes('trackingTips')
                ? 'Tracking tips for its family'
                : 'Tracking tips'
            }
          >
            <AppText>{species.trackingTips}</AppText>
          </Section>
        )}
        <RangeSection species={species} />
        <Section title="Conservation status">
          {species.iucnStatus && (
            <StatusScale
              status={species.iucnStatus}
              source={species.iucnSource}
            />
          )}
          <StatusPdfButton species={species} />
        </Section>
        <PhotoSection
          subjectKey={`species/${speciesId}`}
          subjectName={species.commonName}
        />
        <SoundSection species={species} />
        <SpeciesVideoSection species={species} />
        <WhereToSeeSection species={species} />
        <RelatedGuidesSection species={species} />
        <ReferenceSection species={species} />
      </DeferredContent>
    </ScrollScreen>
  );
}
