/** The Directions button and its sheet of map apps. */
import { useState, type ReactElement } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { ParkSummary } from '../../types/park';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import MapAppList from './MapAppList';

interface DirectionsButtonProps {
  park: ParkSummary;
}

export default function DirectionsButton({
  park,
}: DirectionsButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openLink = useOpenLink();

  function handleSelect(url: string): void {
    setIsSheetVisible(false);
    openLink(url);
  }

  return (
    <>
      <Button
        label="Directions"
        icon="directions"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Choose a map app"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <MapAppList park={park} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
