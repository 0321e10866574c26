/** The virtualized Animals list and its empty state. */
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnimalListRow } from '../../hooks/useAnimalList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SpeciesSummary } from '../../types/species';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import RowList from '../common/RowList';
import SpeciesRow, { SPECIES_ROW_HEIGHT } from './SpeciesRow';

interface AnimalListProps {
  rows: readonly AnimalListRow[];
  scrollResetKey: string;
  onClearFilters: () => void;
}

function getRowKey(row: AnimalListRow): string {
  return row === 'divider' ? row : row.id;
}

function renderDivider(): ReactElement {
  return (
    <View style={styles.divider}>
      <AppText role="heading" variant="label" color="heading">
        Possible on this continent
      </AppText>
      <AppText variant="detail" color="secondaryText">
        The guide has no detailed range for these animals.
      </AppText>
    </View>
  );
}

function AnimalList({
  rows,
  scrollResetKey,
  onClearFilters,
}: AnimalListProps): ReactElement {
  const navigation = useAppNavigation();
  const handleSpeciesPress = useCallback(
    (species: SpeciesSummary) =>
      navigation.navigate('SpeciesDetail', { speciesId: species.id }),
    [navigation],
  );
  const renderRow = useCallback(
    (row: AnimalListRow) =>
      row === 'divider' ? (
        renderDivider()
      ) : (
        <SpeciesRow species={row} onPress={handleSpeciesPress} />
      ),
    [handleSpeciesPress],
  );
  return (
    <RowList
      data={rows}
      scrollResetKey={scrollResetKey}
      keyExtractor={getRowKey}
      renderRow={renderRow}
      rowHeight={SPECIES_ROW_HEIGHT}
      ListEmptyComponent={
        <EmptyState
          icon="paw-off"
          title="No animals match"
          hint="Try another name, or fewer filters."
        >
          <Button label="Clear filters" onPress={onClearFilters} />
        </EmptyState>
      }
    />
  );
}

export default memo(AnimalList);

const styles = StyleSheet.create({
  divider: { justifyContent: 'flex-end', minHeight: SPECIES_ROW_HEIGHT },
});
