/** The selected location for Nearby. Opening it requests the device's position, unless a town or park is selected. */
import { useEffect, useEffectEvent, useState } from 'react';
import type { SelectedLocation } from '../types/geography';
import { useDeviceLocation } from './useDeviceLocation';
import { useSelectedLocation } from './useSelectedLocation';
import { useUpdateSettings } from './useSettings';

interface NearbyLocation {
  location: SelectedLocation | null;
  isLocating: boolean;
  /** Why the device's position is missing or was not refreshed. */
  failureMessage: string | undefined;
}

export function useNearbyLocation(): NearbyLocation {
  const location = useSelectedLocation();
  const updateSettings = useUpdateSettings();
  const { locateDevice, failureMessage } = useDeviceLocation();
  const [initialLocation] = useState(location);
  // A location that the user selects while the request is pending takes precedence over its result.
  const needsPosition =
    location === initialLocation &&
    (location === null || location.source === 'device');

  const handleLocated = useEffectEvent((selectedLocation: SelectedLocation) => {
    if (needsPosition) {
      updateSettings({ selectedLocation });
    }
  });
  const handleMount = useEffectEvent(() => {
    if (needsPosition) {
      locateDevice(deviceLocation => handleLocated(deviceLocation));
    }
  });
  useEffect(() => handleMount(), []);

  return {
    location,
    isLocating: needsPosition && failureMessage === undefined,
    failureMessage: needsPosition ? failureMessage : undefined,
  };
}
