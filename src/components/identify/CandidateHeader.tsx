/** A candidate's picture, name and confidence. It is a button when the catalog has the taxon. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCandidateName } from '../../domain/identify/candidateAdvice';
import {
  formatConfidence,
  isLowConfidence,
} from '../../domain/identify/confidence';
import type { RefinedCandidate } from '../../domain/identify/refineCandidates';
import { SPACING } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import SpeciesThumbnail from '../species/SpeciesThumbnail';

interface CandidateHeaderProps {
  candidate: RefinedCandidate;
  onPress: () => void;
}

function describeGroup({
  taxon,
  species,
  members,
}: RefinedCandidate): string | null {
  if (taxon?.rank === 'species' || members.length === 0) {
    return null;
  }
  return species
    ? `Likeliest: ${species.commonName}`
    : `Choose from ${members.length} species`;
}

export default function CandidateHeader({
  candidate,
  onPress,
}: CandidateHeaderProps): ReactElement {
  const { confidence, members, scientificName } = candidate;
  const name = getCandidateName(candidate);
  const groupDescription = describeGroup(candidate);
  const percentText = formatConfidence(confidence);
  const summary = (
    <>
      <View style={styles.names}>
        <AppText variant="header">{name}</AppText>
        <AppText
          variant={groupDescription ? 'detail' : 'scientific'}
          color="secondaryText"
        >
          {groupDescription ?? scientificName}
        </AppText>
      </View>
      <AppText
        variant="title"
        color={isLowConfidence(confidence) ? 'warningText' : 'highlight'}
      >
        {percentText}
      </AppText>
    </>
  );
  if (members.length === 0) {
    return <View style={styles.header}>{summary}</View>;
  }
  return (
    <Touchable
      role="button"
      aria-label={[name, percentText, groupDescription]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.header}
    >
      <SpeciesThumbnail species={members[0]} />
      {summary}
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.cardGap,
  },
  names: { flex: 1, minWidth: 110 },
});
