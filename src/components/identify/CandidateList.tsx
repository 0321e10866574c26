/** The refined candidates of a scan, with advice on telling them apart. */
import type { ReactElement } from 'react';
import {
  findClosePair,
  hasDogOrCatFamily,
  listComparableSpeciesIds,
} from '../../domain/identify/candidateAdvice';
import type { RefinedCandidate } from '../../domain/identify/refineCandidates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefinedCandidates } from '../../hooks/useRefinedCandidates';
import type { IdentifyAttempt } from '../../types/identifyAttempt';
import type { Observation } from '../../types/observation';
import Button from '../common/Button';
import Notice from '../common/Notice';
import QueryBoundary from '../common/QueryBoundary';
import CandidateCard from './CandidateCard';
import CloseCandidatesNotice from './CloseCandidatesNotice';

interface CandidateListProps {
  attempt: IdentifyAttempt;
  observation: Observation;
}

const DOG_OR_CAT_ADVICE =
  'A cat’s print is round and lopsided: one toe leads, and the big heel pad has three lobes at the back. A dog’s is oval and symmetric, and an X fits between its pads. Claw marks suggest a dog, but don’t prove it.';

export default function CandidateList({
  attempt,
  observation,
}: CandidateListProps): ReactElement {
  const navigation = useAppNavigation();
  const candidatesQuery = useRefinedCandidates(attempt, observation);
  const isFootprint = attempt.mode === 'print';

  function renderCandidates(candidates: RefinedCandidate[]): ReactElement {
    const closePair = findClosePair(candidates);
    const speciesIds = listComparableSpeciesIds(candidates);
    const compareButton = speciesIds.length > 1 && (
      <Button
        label="Compare"
        icon="compare-horizontal"
        variant="secondary"
        onPress={() => navigation.push('Compare', { speciesIds, observation })}
      />
    );
    return (
      <>
        {closePair && (
          <CloseCandidatesNotice pair={closePair} mode={attempt.mode}>
            {compareButton}
          </CloseCandidatesNotice>
        )}
        {candidates.map(candidate => (
          <CandidateCard
            key={candidate.scientificName}
            candidate={candidate}
            observation={observation}
          />
        ))}
        {isFootprint && hasDogOrCatFamily(candidates) && (
          <Notice icon="paw" title="Dog or cat?" message={DOG_OR_CAT_ADVICE} />
        )}
        {isFootprint && !closePair && compareButton}
      </>
    );
  }

  return (
    <QueryBoundary query={candidatesQuery}>{renderCandidates}</QueryBoundary>
  );
}
