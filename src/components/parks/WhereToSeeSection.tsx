/** The species page's parks: by evidence, or nearest first when a location is selected. */
import { useState, type ReactElement } from 'react';
import { describeOccurrences } from '../../domain/parks/describeOccurrences';
import { useSpeciesParks } from '../../hooks/useParkQueries';
import { useSelectedLocation } from '../../hooks/useSelectedLocation';
import { useSetting } from '../../hooks/useSettings';
import type { SpeciesSummary } from '../../types/species';
import Button from '../common/Button';
import Section from '../common/Section';
import ParkRow from './ParkRow';

interface WhereToSeeSectionProps {
  species: SpeciesSummary;
}

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 12;

export default function WhereToSeeSection({
  species,
}: WhereToSeeSectionProps): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const occurrences = useSpeciesParks(species.id).data;
  const origin = useSelectedLocation()?.coordinates ?? null;
  const unitSystem = useSetting('unitSystem');
  if (!occurrences || occurrences.length === 0) {
    return null;
  }
  const hiddenCount = occurrences.length - rowCount;
  return (
    <Section title="Where to see it">
      {describeOccurrences(occurrences, origin, unitSystem)
        .slice(0, rowCount)
        .map(({ park, detail }) => (
          <ParkRow key={park.id} park={park} detail={detail} />
        ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={`More parks (${hiddenCount})`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}
