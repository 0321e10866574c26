/** One identification candidate: its confidence, reason, caveats and actions. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getCandidateName } from '../../domain/identify/candidateAdvice';
import { isLowConfidence } from '../../domain/identify/confidence';
import type { RefinedCandidate } from '../../domain/identify/refineCandidates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import type { Observation } from '../../types/observation';
import type { SpeciesSummary } from '../../types/species';
import ActionRow from '../common/ActionRow';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import ChipGroup from '../common/ChipGroup';
import SpeciesThumbnail from '../species/SpeciesThumbnail';
import CandidateHeader from './CandidateHeader';

interface CandidateCardProps {
  candidate: RefinedCandidate;
  observation: Observation;
}

export default function CandidateCard({
  candidate,
  observation,
}: CandidateCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { species, members, alternativeSpecies, sizeFit } = candidate;
  const name = getCandidateName(candidate);

  function openSpecies({ id }: SpeciesSummary): void {
    navigation.push('SpeciesDetail', { speciesId: id, observation });
  }

  function openMemberList(): void {
    navigation.push('TaxonMembers', {
      title: name,
      speciesIds: members.map(member => member.id),
      observation,
    });
  }

  return (
    <Card>
      <CandidateHeader
        candidate={candidate}
        onPress={species ? () => openSpecies(species) : openMemberList}
      />
      <ChipGroup style={styles.badges}>
        {isLowConfidence(candidate.confidence) && (
          <Badge label="Low confidence" tone="warning" />
        )}
        {members.length === 0 && <Badge label="Not in guide" />}
        {candidate.isOutOfRange && (
          <Badge label="Outside its known range" tone="warning" />
        )}
        {sizeFit === 'match' && <Badge label="Size fits" tone="positive" />}
        {sizeFit === 'mismatch' && (
          <Badge label="Size doesn’t fit" tone="warning" />
        )}
      </ChipGroup>
      <AppText>{candidate.reason}</AppText>
      {alternativeSpecies && (
        <ActionRow
          title={alternativeSpecies.commonName}
          subtitle="A relative that fits this size"
          picture={<SpeciesThumbnail species={alternativeSpecies} size={40} />}
          onPress={() => openSpecies(alternativeSpecies)}
        />
      )}
      <ButtonRow>
        {species && members.length > 1 && (
          <Button
            label={`All ${members.length} here`}
            accessibilityLabel={`All ${members.length} here: ${name}`}
            variant="secondary"
            onPress={openMemberList}
          />
        )}
        {members.length > 0 && (
          <Button
            label="Save to journal"
            accessibilityLabel={`Save to journal: ${name}`}
            icon="notebook-plus-outline"
            variant="secondary"
            onPress={() =>
              navigation.push('JournalEditor', {
                speciesId: species?.id,
                observation,
              })
            }
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { rowGap: SPACING.xs },
});
