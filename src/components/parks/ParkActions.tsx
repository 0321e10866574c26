/** The park page's buttons: Directions, Nearby parks and "I'm here". */
import type { ReactElement } from 'react';
import { createParkLocation } from '../../domain/parks/parkLocation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSelectedLocation } from '../../hooks/useSelectedLocation';
import { useUpdateSettings } from '../../hooks/useSettings';
import type { ParkSummary } from '../../types/park';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import LinkCard from '../common/LinkCard';
import DirectionsButton from './DirectionsButton';

interface ParkActionsProps {
  park: ParkSummary;
}

export default function ParkActions({ park }: ParkActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const isSelectedLocation = useSelectedLocation()?.parkId === park.id;
  return (
    <>
      <DirectionsButton park={park} />
      {park.isPositionApproximate && (
        <AppText variant="caption" color="secondaryText" isCentered>
          This park’s position is approximate, and is not an entrance.
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Nearby parks"
          icon="map-marker-radius-outline"
          onPress={() => navigation.push('NearbyParks', { parkId: park.id })}
        />
        {!isSelectedLocation && (
          <Button
            variant="secondary"
            label="I’m here"
            icon="map-marker-check-outline"
            onPress={() =>
              updateSettings({ selectedLocation: createParkLocation(park) })
            }
          />
        )}
      </ButtonRow>
      {isSelectedLocation && (
        <LinkCard
          icon="map-marker-check"
          title="This is your place"
          subtitle="Its animals come first when you identify a print. Tap to change."
          onPress={() => navigation.navigate('LocationPicker')}
        />
      )}
    </>
  );
}
