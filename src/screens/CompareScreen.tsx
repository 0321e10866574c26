/** Two or three species' footprints at one scale, with their diagnostic traits. */
import type { ReactElement } from 'react';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import QueryBoundary from '../components/common/QueryBoundary';
import ScrollScreen from '../components/common/ScrollScreen';
import Section from '../components/common/Section';
import ComparedSpeciesCard from '../components/tracks/ComparedSpeciesCard';
import ComparisonPanel from '../components/tracks/ComparisonPanel';
import ComparisonTable from '../components/tracks/ComparisonTable';
import { useFootprintComparison } from '../hooks/useTrackPages';
import type { ScreenProps } from '../navigation/types';

export default function CompareScreen({
  route,
}: ScreenProps<'Compare'>): ReactElement {
  const { speciesIds, observation } = route.params;
  const comparisonQuery = useFootprintComparison(speciesIds);
  return (
    <QueryBoundary query={comparisonQuery}>
      {({ species: comparedSpecies, illustratedRecords, diagnosticTraits }) => (
        <ScrollScreen>
          {illustratedRecords.length > 0 && (
            <ComparisonPanel
              illustratedRecords={illustratedRecords}
              observation={observation}
            />
          )}
          <Section title="What decides it">
            {diagnosticTraits.map(({ firstSpecies, secondSpecies, text }) => (
              <Card key={`${firstSpecies.id} ${secondSpecies.id}`}>
                <AppText variant="cardTitle">
                  {firstSpecies.commonName} or {secondSpecies.commonName}?
                </AppText>
                <AppText>{text}</AppText>
              </Card>
            ))}
            {diagnosticTraits.length === 0 && (
              <AppText>
                The guide lists no single deciding trait for these. Go by the
                figures below, and by where each one lives.
              </AppText>
            )}
          </Section>
          {illustratedRecords.length > 0 && (
            <Section title="Side by side">
              <ComparisonTable candidates={illustratedRecords} />
            </Section>
          )}
          <Section title="Which one was it?">
            {comparedSpecies.map(species => (
              <ComparedSpeciesCard
                key={species.id}
                species={species}
                footprintDescription={
                  illustratedRecords.find(
                    ({ record }) => record.speciesId === species.id,
                  )?.form.description
                }
                observation={observation}
              />
            ))}
          </Section>
        </ScrollScreen>
      )}
    </QueryBoundary>
  );
}
