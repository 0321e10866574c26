/** The Animals tab: search, filters and the species list. */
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
import LoadingIndicator from '../components/common/LoadingIndicator';
import LocationBar from '../components/common/LocationBar';
import SearchBox from '../components/common/SearchBox';
import AnimalList from '../components/species/AnimalList';
import SpeciesFilterSheet from '../components/species/SpeciesFilterSheet';
import {
  countActiveFilters,
  EMPTY_SPECIES_FILTERS,
} from '../domain/species/filterSpecies';
import { formatCount, formatNumber } from '../domain/units/formatNumber';
import { useAnimalList } from '../hooks/useAnimalList';
import { useSelectedLocation } from '../hooks/useSelectedLocation';
import type { ScreenProps } from '../navigation/types';

export default function AnimalsScreen({
  navigation,
}: ScreenProps<'Animals'>): ReactElement {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_SPECIES_FILTERS);
  const [isNearbyRequested, setIsNearbyRequested] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const location = useSelectedLocation();
  const isNearbyOnly = isNearbyRequested && location !== null;
  const deferredQuery = useDeferredValue(query);
  const deferredFilters = useDeferredValue(filters);
  const isListNearbyOnly = useDeferredValue(isNearbyOnly);
  const list = useAnimalList(deferredQuery, deferredFilters, isListNearbyOnly);
  const filterCount = countActiveFilters(filters);

  function handleNearbyPress(): void {
    setIsNearbyRequested(!isNearbyOnly);
    if (!location) {
      navigation.navigate('LocationPicker');
    }
  }

  const handleClearFilters = useCallback(() => {
    setQuery('');
    setFilters(EMPTY_SPECIES_FILTERS);
    setIsNearbyRequested(false);
  }, []);

  return (
    <>
      <ListToolbar>
        <SearchBox
          label="Search animals"
          value={query}
          onChangeText={setQuery}
        />
        <ChipRow>
          <Chip
            role="button"
            icon="tune-variant"
            label={filterCount > 0 ? `Filters (${filterCount})` : 'Filters'}
            isSelected={filterCount > 0}
            onPress={() => setIsSheetVisible(true)}
          />
          <Chip
            icon="map-marker-outline"
            label="Near me"
            isSelected={isNearbyOnly}
            onPress={handleNearbyPress}
          />
          {list && (
            <AppText
              variant="detail"
              color="secondaryText"
              style={styles.count}
            >
              {formatCount(list.matchCount, 'animal')}
            </AppText>
          )}
        </ChipRow>
        {isNearbyOnly && <LocationBar />}
      </ListToolbar>
      {list ? (
        <AnimalList
          rows={list.rows}
          scrollResetKey={JSON.stringify([
            deferredQuery,
            deferredFilters,
            isListNearbyOnly,
          ])}
          onClearFilters={handleClearFilters}
        />
      ) : (
        <LoadingIndicator />
      )}
      <SpeciesFilterSheet
        isVisible={isSheetVisible}
        filters={filters}
        countLabel={
          list
            ? `${formatNumber(list.matchCount)} of ${formatCount(
                list.totalCount,
                'animal',
              )}`
            : 'Counting…'
        }
        onChange={setFilters}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: 'auto' },
});
