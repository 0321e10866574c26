/** The notable species of one evidence kind, as chips that open their pages. */
import type { ReactElement } from 'react';
import {
  describeEvidence,
  EVIDENCE_LABELS,
} from '../../domain/parks/parkLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { EvidenceKind, Park, ParkSpecies } from '../../types/park';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import Section from '../common/Section';

interface SpeciesChipSectionProps {
  park: Park;
  evidenceKind: EvidenceKind;
  parkSpecies: readonly ParkSpecies[];
  maxChipCount: number;
}

export default function SpeciesChipSection({
  park,
  evidenceKind,
  parkSpecies,
  maxChipCount,
}: SpeciesChipSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const notableSpecies = parkSpecies
    .filter(item => item.evidenceKind === evidenceKind)
    .slice(0, maxChipCount);
  if (notableSpecies.length === 0) {
    return null;
  }
  const caption = describeEvidence(evidenceKind, park.surveySourceIds);
  return (
    <Section title={EVIDENCE_LABELS[evidenceKind]}>
      <ChipGroup>
        {notableSpecies.map(({ species }) => (
          <Chip
            key={species.id}
            role="button"
            label={species.commonName}
            onPress={() =>
              navigation.push('SpeciesDetail', { speciesId: species.id })
            }
          />
        ))}
      </ChipGroup>
      {caption !== null && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
    </Section>
  );
}
