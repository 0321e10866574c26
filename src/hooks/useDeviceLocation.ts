/** Obtains the device's position on request and names it by the nearest town. */
import { useMutation } from '@tanstack/react-query';
import { useCatalog } from '../context/CatalogContext';
import { useDevice } from '../context/DependencyContext';
import { describePosition } from '../domain/geography/towns';
import { loadTownIndex } from '../services/searchService';
import type { SelectedLocation } from '../types/geography';

interface DeviceLocation {
  /** `onLocated` is not called after the component unmounts. */
  locateDevice(onLocated: (location: SelectedLocation) => void): void;
  isLocating: boolean;
  failureMessage: string | undefined;
}

const FAILURE_MESSAGES = {
  denied:
    'Location access is off. Search for a town or park instead, or allow it in your phone’s settings.',
  unavailable:
    'Your position isn’t available. Search for a town or park instead.',
  timeout:
    'No position arrived in time. Try under open sky, or search for a town or park.',
};

export function useDeviceLocation(): DeviceLocation {
  const { geolocation } = useDevice();
  const catalog = useCatalog();

  async function fetchLocation(): Promise<SelectedLocation> {
    const result = await geolocation.getCurrentPosition();
    if (result.status !== 'located') {
      throw new Error(FAILURE_MESSAGES[result.status]);
    }
    const { coordinates } = result;
    const name = describePosition(await loadTownIndex(catalog), coordinates);
    return { source: 'device', name, coordinates, parkId: null };
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: fetchLocation,
  });
  return {
    locateDevice: onLocated =>
      mutate(undefined, { onSuccess: location => onLocated(location) }),
    isLocating: isPending,
    failureMessage: error?.message,
  };
}
