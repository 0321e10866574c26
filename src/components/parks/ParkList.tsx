/** The virtualized Parks list and its empty states. */
import { memo, type ReactElement } from 'react';
import type { ParkFilters } from '../../hooks/useParkList';
import type { ParkSummary } from '../../types/park';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import RowList from '../common/RowList';
import ParkRow, { PARK_ROW_HEIGHT } from './ParkRow';

interface ParkListProps {
  parks: readonly ParkSummary[];
  filters: ParkFilters;
  onClearFilters: () => void;
}

function getParkId(park: ParkSummary): string {
  return park.id;
}

function renderPark(park: ParkSummary): ReactElement {
  return <ParkRow park={park} />;
}

function ParkList({
  parks,
  filters,
  onClearFilters,
}: ParkListProps): ReactElement {
  const isListingAllFavorites =
    filters.isFavoritesOnly &&
    filters.query === '' &&
    filters.continent === null;
  const emptyState = isListingAllFavorites ? (
    <EmptyState
      icon="heart-outline"
      title="No favorites yet"
      hint="Tap the heart on a park to keep it here."
    >
      <Button label="Show all parks" onPress={onClearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="map-search-outline"
      title="No parks match"
      hint="Try another name or country, or fewer filters."
    >
      <Button label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
  return (
    <RowList
      data={parks}
      scrollResetKey={JSON.stringify(filters)}
      keyExtractor={getParkId}
      renderRow={renderPark}
      rowHeight={PARK_ROW_HEIGHT}
      ListEmptyComponent={emptyState}
    />
  );
}

export default memo(ParkList);
