/** The species whose footprints resemble this one's, local ones first, each with Compare. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateTypicalDimensions } from '../../domain/tracks/footSize';
import { moveOutOfRangeLast } from '../../domain/tracks/similarSpecies';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSpeciesPresence } from '../../hooks/useSpeciesPresence';
import { useSimilarCandidates } from '../../hooks/useTrackPages';
import { SPACING } from '../../theme/metrics';
import type { SimilarCandidate } from '../../types/footprint';
import type { Observation } from '../../types/observation';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Section from '../common/Section';
import FootprintDrawing from './FootprintDrawing';

interface SimilarSpeciesSectionProps {
  speciesId: string;
  observation?: Observation;
}

const COLLAPSED_COUNT = 3;

export default function SimilarSpeciesSection({
  speciesId,
  observation,
}: SimilarSpeciesSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: similarCandidates = [] } = useSimilarCandidates(speciesId);
  const { data: presence = null } = useSpeciesPresence();
  if (similarCandidates.length === 0) {
    return null;
  }
  const candidates = moveOutOfRangeLast(similarCandidates, presence);
  const visibleCandidates = isExpanded
    ? candidates
    : candidates.slice(0, COLLAPSED_COUNT);

  function renderCandidate({
    species,
    record,
    diagnosticTrait,
  }: SimilarCandidate): ReactElement {
    const [foot] = record.feet;
    return (
      <Card key={species.id}>
        <View style={styles.row}>
          <FootprintDrawing
            isDecorative
            formKey={record.formKey}
            foot={foot.foot}
            {...calculateTypicalDimensions(foot)}
            width={44}
            height={44}
          />
          <AppText variant="cardTitle" style={styles.name}>
            {species.commonName}
          </AppText>
          <Button
            variant="secondary"
            label="Compare"
            accessibilityLabel={`Compare with ${species.commonName}`}
            onPress={() =>
              navigation.push('Compare', {
                speciesIds: [speciesId, species.id],
                observation,
              })
            }
          />
        </View>
        <AppText>{diagnosticTrait}</AppText>
      </Card>
    );
  }

  return (
    <Section title="Look-alike prints">
      {visibleCandidates.map(renderCandidate)}
      {visibleCandidates.length < candidates.length && (
        <Button
          variant="text"
          label={`Show all ${candidates.length} look-alikes`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.cardGap,
  },
  name: { flex: 1, minWidth: 90 },
});
