/** Lists the species of a genus, family or order that a scan returned. */
import { useCallback, type ReactElement } from 'react';
import AppText from '../components/common/AppText';
import ListToolbar from '../components/common/ListToolbar';
import QueryBoundary from '../components/common/QueryBoundary';
import RowList from '../components/common/RowList';
import SpeciesRow, {
  SPECIES_ROW_HEIGHT,
} from '../components/species/SpeciesRow';
import { useSpeciesIndex } from '../hooks/useSpeciesIndex';
import type { ScreenProps } from '../navigation/types';
import type { SpeciesSummary } from '../types/species';

export default function TaxonMembersScreen({
  navigation,
  route,
}: ScreenProps<'TaxonMembers'>): ReactElement {
  const { speciesIds, observation } = route.params;
  const indexQuery = useSpeciesIndex();
  const handleSpeciesPress = useCallback(
    (species: SpeciesSummary) =>
      navigation.push('SpeciesDetail', { speciesId: species.id, observation }),
    [navigation, observation],
  );
  const renderRow = useCallback(
    (species: SpeciesSummary) => (
      <SpeciesRow species={species} onPress={handleSpeciesPress} />
    ),
    [handleSpeciesPress],
  );
  return (
    <>
      <ListToolbar>
        <AppText color="secondaryText">
          The photo settles only the group. The likeliest come first.
        </AppText>
      </ListToolbar>
      <QueryBoundary query={indexQuery}>
        {({ speciesById }) => (
          <RowList
            data={speciesIds.flatMap(id => speciesById.get(id) ?? [])}
            keyExtractor={species => species.id}
            renderRow={renderRow}
            rowHeight={SPECIES_ROW_HEIGHT}
          />
        )}
      </QueryBoundary>
    </>
  );
}
