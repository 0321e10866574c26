/** The Parks tab: search, continent chips, the favorites toggle and the park list. */
import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import Chip from '../components/common/Chip';
import ChipRow from '../components/common/ChipRow';
import ListToolbar from '../components/common/ListToolbar';
import QueryBoundary from '../components/common/QueryBoundary';
import SearchBox from '../components/common/SearchBox';
import FilterChipRow from '../components/parks/FilterChipRow';
import ParkList from '../components/parks/ParkList';
import { CONTINENT_LABELS } from '../domain/labels';
import { formatCount } from '../domain/units/formatNumber';
import { EMPTY_PARK_FILTERS, useParkList } from '../hooks/useParkList';
import type { ScreenProps } from '../navigation/types';
import { CONTINENTS } from '../types/geography';

export default function ParksScreen({
  navigation,
}: ScreenProps<'Parks'>): ReactElement {
  const [filters, setFilters] = useState(EMPTY_PARK_FILTERS);
  const deferredFilters = useDeferredValue(filters);
  const { parks, catalogQuery } = useParkList(deferredFilters);
  const handleClearFilters = useCallback(
    () => setFilters(EMPTY_PARK_FILTERS),
    [],
  );

  return (
    <>
      <ListToolbar>
        <SearchBox
          label="Search parks or countries"
          value={filters.query}
          onChangeText={query => setFilters({ ...filters, query })}
        />
        <FilterChipRow
          label="Continent"
          options={CONTINENTS}
          optionLabels={CONTINENT_LABELS}
          selectedOption={filters.continent}
          onSelect={continent => setFilters({ ...filters, continent })}
        />
        <ChipRow>
          <Chip
            icon="heart-outline"
            label="Favorites"
            isSelected={filters.isFavoritesOnly}
            onPress={() =>
              setFilters({
                ...filters,
                isFavoritesOnly: !filters.isFavoritesOnly,
              })
            }
          />
          <Chip
            role="button"
            icon="map-marker-radius-outline"
            label="Nearby"
            onPress={() => navigation.navigate('NearbyParks', {})}
          />
          {parks && (
            <AppText
              variant="detail"
              color="secondaryText"
              style={styles.count}
            >
              {formatCount(parks.length, 'park')}
            </AppText>
          )}
        </ChipRow>
      </ListToolbar>
      <QueryBoundary query={catalogQuery}>
        {() =>
          parks && (
            <ParkList
              parks={parks}
              filters={deferredFilters}
              onClearFilters={handleClearFilters}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: 'auto' },
});
