/** Directions links to a park, for the map apps that this device can open. */
import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useDevice } from '../context/DependencyContext';
import {
  listDirectionsLinks,
  type DirectionsLink,
} from '../domain/parks/directionsLinks';
import type { ParkSummary } from '../types/park';

/** Undefined while the installed apps are being probed. */
export function useDirectionsLinks(
  park: ParkSummary,
): DirectionsLink[] | undefined {
  const { linking } = useDevice();

  async function canOpenLink({
    url,
    requiresInstalledApp,
  }: DirectionsLink): Promise<boolean> {
    return !requiresInstalledApp || linking.canOpenUrl(url).catch(() => false);
  }

  async function listAvailableLinks(): Promise<DirectionsLink[]> {
    const links = listDirectionsLinks(park, Platform.OS);
    const availability = await Promise.all(links.map(canOpenLink));
    return links.filter((_link, index) => availability[index]);
  }

  return useQuery({
    queryKey: ['directionsLinks', park.id],
    queryFn: listAvailableLinks,
  }).data;
}
