/** Nearby for the selected location, or a location search when the device's position is unknown. */
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNearbyLocation } from '../../hooks/useNearbyLocation';
import type { ParkSummary } from '../../types/park';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import LoadingIndicator from '../common/LoadingIndicator';
import LocationBar from '../common/LocationBar';
import Notice from '../common/Notice';
import ScrollScreen from '../common/ScrollScreen';
import NearbyParkList from './NearbyParkList';

interface ParksNearLocationProps {
  parks: readonly ParkSummary[];
}

export default function ParksNearLocation({
  parks,
}: ParksNearLocationProps): ReactElement {
  const navigation = useAppNavigation();
  const { location, isLocating, failureMessage } = useNearbyLocation();

  if (location) {
    const header = (
      <>
        <LocationBar />
        {failureMessage !== undefined && (
          <Notice
            tone="warning"
            title="Showing your last known position"
            message={failureMessage}
          />
        )}
      </>
    );
    return (
      <NearbyParkList
        parks={parks}
        center={location.coordinates}
        header={header}
      />
    );
  }

  return (
    <ScrollScreen>
      <EmptyState
        icon="map-marker-radius-outline"
        title={isLocating ? 'Finding your position…' : 'Where shall we look?'}
        hint={failureMessage}
      >
        {isLocating && <LoadingIndicator />}
        <Button
          label="Search for a place"
          icon="magnify"
          variant={isLocating ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('LocationPicker')}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
