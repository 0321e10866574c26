/** Routes of the park explorer. */
import NearbyMapScreen from '../../screens/NearbyMapScreen';
import NearbyParksScreen from '../../screens/NearbyParksScreen';
import ParkDetailScreen from '../../screens/ParkDetailScreen';
import ParkSpeciesScreen from '../../screens/ParkSpeciesScreen';
import ParksScreen from '../../screens/ParksScreen';
import type { Coordinates } from '../../types/geography';
import type { RouteTable } from '../types';

export type ParkParamList = {
  Parks: undefined;
  ParkDetail: { parkId: string };
  ParkSpecies: { parkId: string };
  /** Without `parkId`, the screen centers on the selected location. */
  NearbyParks: { parkId?: string };
  NearbyMap: { center: Coordinates; centerParkId?: string };
};

export const parkRoutes: RouteTable<ParkParamList> = {
  Parks: { getComponent: () => ParksScreen, options: { title: 'Parks' } },
  ParkDetail: {
    getComponent: () => ParkDetailScreen,
    options: { title: 'Park' },
  },
  ParkSpecies: {
    getComponent: () => ParkSpeciesScreen,
    options: { title: 'Animals' },
  },
  NearbyParks: {
    getComponent: () => NearbyParksScreen,
    options: { title: 'Nearby parks' },
  },
  NearbyMap: {
    getComponent: () => NearbyMapScreen,
    // The iOS back gesture would intercept a pan to the right.
    options: { title: 'Map', gestureEnabled: false },
  },
};
