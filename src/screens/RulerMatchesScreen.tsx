/** The ruler's reading above the species that fit it at the selected location. */
import { useState, type ReactElement } from 'react';
import Button from '../components/common/Button';
import KeyFigurePanel, {
  type KeyFigure,
} from '../components/common/KeyFigurePanel';
import LocationBar from '../components/common/LocationBar';
import QueryBoundary from '../components/common/QueryBoundary';
import ScrollScreen from '../components/common/ScrollScreen';
import SegmentedControl from '../components/common/SegmentedControl';
import CalibrationWarning from '../components/ruler/CalibrationWarning';
import FootprintMatchCard from '../components/tracks/FootprintMatchCard';
import { formatReading } from '../domain/ruler/readings';
import {
  FOOT_TYPE_OPTIONS,
  listTopMatches,
  type FootTypeFilter,
} from '../domain/ruler/sizeMatches';
import { useSetting } from '../hooks/useSettings';
import { useSizeMatches } from '../hooks/useSizeMatches';
import type { ScreenProps } from '../navigation/types';
import type { FootprintMatch } from '../types/footprint';
import { UNIDENTIFIED_SPECIES_ID } from '../types/journal';
import type { Reading } from '../types/ruler';

export default function RulerMatchesScreen({
  navigation,
  route,
}: ScreenProps<'RulerMatches'>): ReactElement {
  const { observation, readings } = route.params;
  const unitSystem = useSetting('unitSystem');
  const { matches, catalogQuery } = useSizeMatches(observation);
  const [footType, setFootType] = useState<FootTypeFilter>('all');

  function createFigure(label: string, reading: Reading): KeyFigure {
    const { valueText, uncertaintyText } = formatReading(reading, unitSystem);
    return { label, value: `${valueText}\n${uncertaintyText}` };
  }

  function openJournalEditor(speciesId: string): void {
    navigation.push('JournalEditor', { speciesId, observation });
  }

  function renderMatch(match: FootprintMatch): ReactElement {
    const { id: speciesId, commonName } = match.species;
    return (
      <FootprintMatchCard
        key={speciesId}
        match={match}
        onPress={() =>
          navigation.push('SpeciesDetail', { speciesId, observation })
        }
        accessory={
          <Button
            label="Save"
            variant="secondary"
            accessibilityLabel={`Save as ${commonName}`}
            onPress={() => openJournalEditor(speciesId)}
          />
        }
      />
    );
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label="Refine in the print key"
          onPress={() => navigation.push('FootprintKey', { observation })}
        />
      }
    >
      <KeyFigurePanel
        figures={[
          createFigure('Length', readings.length),
          createFigure('Width', readings.width),
        ]}
      />
      <CalibrationWarning measurement={readings} />
      <LocationBar />
      <SegmentedControl
        label="Kind of print"
        options={FOOT_TYPE_OPTIONS}
        value={footType}
        onChange={setFootType}
      />
      <QueryBoundary query={catalogQuery}>
        {() => listTopMatches(matches, footType).map(renderMatch)}
      </QueryBoundary>
      <Button
        label="Save as unidentified animal"
        variant="secondary"
        onPress={() => openJournalEditor(UNIDENTIFIED_SPECIES_ID)}
      />
    </ScrollScreen>
  );
}
