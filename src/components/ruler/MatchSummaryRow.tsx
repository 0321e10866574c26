/** Names the species that best fit the reading, and opens the full ranking. */
import type { ReactElement } from 'react';
import { summarizeMatches } from '../../domain/ruler/sizeMatches';
import { useSizeMatches } from '../../hooks/useSizeMatches';
import type { Observation } from '../../types/observation';
import PanelRow from './PanelRow';

interface MatchSummaryRowProps {
  observation: Observation;
  onPress: () => void;
}

export default function MatchSummaryRow({
  observation,
  onPress,
}: MatchSummaryRowProps): ReactElement {
  const { matches } = useSizeMatches(observation);
  return (
    <PanelRow
      icon="paw"
      color="highlight"
      title="Animals that fit"
      message={summarizeMatches(matches) || 'See the list'}
      onPress={onPress}
    />
  );
}
