/** Sets the selected location from the device's position or an offline search of towns and parks. */
import { useDeferredValue, useState, type ReactElement } from 'react';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import LinkCard from '../components/common/LinkCard';
import Notice from '../components/common/Notice';
import ScrollScreen from '../components/common/ScrollScreen';
import SearchBox from '../components/common/SearchBox';
import { useDeviceLocation } from '../hooks/useDeviceLocation';
import { useLocationSearch } from '../hooks/useLocationSearch';
import { useSelectedLocation } from '../hooks/useSelectedLocation';
import { useUpdateSettings } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/types';
import type { SelectedLocation } from '../types/geography';

export default function LocationPickerScreen({
  navigation,
}: ScreenProps<'LocationPicker'>): ReactElement {
  const [query, setQuery] = useState('');
  const results = useLocationSearch(useDeferredValue(query));
  const currentLocation = useSelectedLocation();
  const updateSettings = useUpdateSettings();
  const { locateDevice, isLocating, failureMessage } = useDeviceLocation();

  function selectLocation(selectedLocation: SelectedLocation | null): void {
    updateSettings({ selectedLocation });
    navigation.goBack();
  }

  return (
    <ScrollScreen>
      <SearchBox
        label="Search a town or park"
        value={query}
        onChangeText={setQuery}
      />
      {results?.map(({ location, description }, index) => (
        <LinkCard
          key={index}
          icon={location.source === 'park' ? 'pine-tree' : 'home-city-outline'}
          title={location.name}
          subtitle={description}
          onPress={() => selectLocation(location)}
        />
      ))}
      {results?.length === 0 && (
        <EmptyState
          icon="map-search-outline"
          title="No places match"
          hint="Try the nearest larger town, or a park."
        />
      )}
      {!results && (
        <>
          <Button
            label="Use my position"
            icon="crosshairs-gps"
            isBusy={isLocating}
            onPress={() => locateDevice(selectLocation)}
          />
          {failureMessage && <Notice tone="warning" message={failureMessage} />}
          {currentLocation && (
            <LinkCard
              icon="earth"
              title="Anywhere in the world"
              subtitle={`Forget “${currentLocation.name}”`}
              onPress={() => selectLocation(null)}
            />
          )}
          <AppText color="secondaryText">
            Your place puts local animals first and finds nearby parks. It stays
            on this phone, and the search needs no signal.
          </AppText>
        </>
      )}
    </ScrollScreen>
  );
}
