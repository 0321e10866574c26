/** Says that two candidates are close, and gives the trait that separates them. */
import type { ReactElement, ReactNode } from 'react';
import { getCandidateName } from '../../domain/identify/candidateAdvice';
import type { RefinedCandidate } from '../../domain/identify/refineCandidates';
import { findDiagnosticTrait } from '../../domain/tracks/similarSpecies';
import { useSimilarSpeciesPairs } from '../../hooks/useSimilarSpeciesPairs';
import type { IdentifyMode } from '../../types/identification';
import Notice from '../common/Notice';

interface CloseCandidatesNoticeProps {
  pair: [RefinedCandidate, RefinedCandidate];
  mode: IdentifyMode;
  children: ReactNode;
}

export default function CloseCandidatesNotice({
  pair: [first, second],
  mode,
  children,
}: CloseCandidatesNoticeProps): ReactElement {
  const similarPairs = useSimilarSpeciesPairs().data ?? [];
  const diagnosticTrait =
    mode === 'print' && first.species && second.species
      ? findDiagnosticTrait(similarPairs, first.species.id, second.species.id)
      : null;
  return (
    <Notice
      tone="warning"
      icon="scale-balance"
      title={`Close call: ${getCandidateName(first)} or ${getCandidateName(
        second,
      )}`}
      message={
        diagnosticTrait ??
        'The photo doesn’t settle it. Check the points under each name.'
      }
    >
      {children}
    </Notice>
  );
}
