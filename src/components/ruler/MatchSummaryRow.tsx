/** Names the species that best fit the reading, and opens the full ranking. */
import type { ReactElement } from 'react';
import { useSizeMatches } from '../../hooks/useSizeMatches';
import type { Observation } from '../../types/observation';
import PanelRow from './PanelRow';

interface MatchSummaryRowProps {
  observation: Observation;
  onPress: () => void;
}

const MATCH_COUNT = 3;

export default function MatchSummaryRow({
  observation,
  onPress,
}: MatchSummaryRowProps): ReactElement {
  const { matches } = useSizeMatches(observation, MATCH_COUNT);
  const names = matches.map(({ species }) => species.commonName).join(', ');
  return (
    <PanelRow
      icon="paw"
      color="highlight"
      title="Animals that fit"
      message={names || 'See the list'}
      onPress={onPress}
    />
  );
}
