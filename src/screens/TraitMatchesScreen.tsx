/** The species that match Quick identify's answers, ranked by matched traits. */
import { useCallback, useMemo, type ReactElement } from 'react';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ListToolbar from '../components/common/ListToolbar';
import QueryBoundary from '../components/common/QueryBoundary';
import RowList from '../components/common/RowList';
import SpeciesRow, {
  SPECIES_ROW_HEIGHT,
} from '../components/species/SpeciesRow';
import TraitMatchCount from '../components/tracks/TraitMatchCount';
import {
  countAnsweredTraits,
  rankSpeciesByTraits,
} from '../domain/tracks/traitScore';
import { formatCount } from '../domain/units/formatNumber';
import { useOpenSpecies } from '../hooks/useOpenSpecies';
import { useSpeciesTraits } from '../hooks/useSpeciesTraits';
import type { ScreenProps } from '../navigation/types';
import type { TraitMatch } from '../types/traitQuery';

function getRowKey(match: TraitMatch): string {
  return match.species.id;
}

export default function TraitMatchesScreen({
  navigation,
  route,
}: ScreenProps<'TraitMatches'>): ReactElement {
  const { query } = route.params;
  const traitsQuery = useSpeciesTraits();
  const matches = useMemo(
    () => rankSpeciesByTraits(traitsQuery.data ?? [], query),
    [query, traitsQuery.data],
  );
  const answeredText = formatCount(countAnsweredTraits(query), 'trait');

  const handleSpeciesPress = useOpenSpecies();
  const renderRow = useCallback(
    ({ species, matchedTraitCount }: TraitMatch) => (
      <SpeciesRow
        species={species}
        detail={
          matchedTraitCount > 0
            ? `${matchedTraitCount} of ${answeredText}`
            : undefined
        }
        onPress={handleSpeciesPress}
      />
    ),
    [answeredText, handleSpeciesPress],
  );

  return (
    <QueryBoundary query={traitsQuery}>
      {() => (
        <>
          <ListToolbar>
            <TraitMatchCount query={query} />
          </ListToolbar>
          <RowList
            data={matches}
            keyExtractor={getRowKey}
            renderRow={renderRow}
            rowHeight={SPECIES_ROW_HEIGHT}
            ListEmptyComponent={
              <EmptyState
                icon="paw-off"
                title="No animals match"
                hint="Change or clear an answer."
              >
                <Button label="Change answers" onPress={navigation.goBack} />
              </EmptyState>
            }
          />
        </>
      )}
    </QueryBoundary>
  );
}
