/** The live count of species that match every answered trait. */
import { useMemo, type ReactElement } from 'react';
import {
  countAnsweredTraits,
  countFullMatches,
} from '../../domain/tracks/traitScore';
import { formatCount } from '../../domain/units/formatNumber';
import { useSpeciesTraits } from '../../hooks/useSpeciesTraits';
import type { SpeciesTraits, TraitQuery } from '../../types/traitQuery';
import AppText from '../common/AppText';

interface TraitMatchCountProps {
  query: TraitQuery;
}

function formatMatchCount(
  speciesTraits: readonly SpeciesTraits[],
  query: TraitQuery,
): string {
  const fullMatchCount = countFullMatches(speciesTraits, query);
  if (countAnsweredTraits(query) === 0) {
    return `${formatCount(fullMatchCount, 'animal')} in the guide`;
  }
  if (fullMatchCount === 0) {
    return 'No animal matches every answer';
  }
  return `${formatCount(
    fullMatchCount,
    'animal matches',
    'animals match',
  )} every answer`;
}

export default function TraitMatchCount({
  query,
}: TraitMatchCountProps): ReactElement {
  const { data: speciesTraits, isError } = useSpeciesTraits();
  const countText = useMemo(
    () => speciesTraits && formatMatchCount(speciesTraits, query),
    [query, speciesTraits],
  );
  return (
    <AppText aria-live="polite" variant="strong" isCentered>
      {countText ?? (isError ? 'The count isn’t available' : 'Counting…')}
    </AppText>
  );
}
