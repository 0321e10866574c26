/** Routes of the offline identification tools. */
import CompareScreen from '../../screens/CompareScreen';
import FootprintGalleryScreen from '../../screens/FootprintGalleryScreen';
import FootprintKeyScreen from '../../screens/FootprintKeyScreen';
import LifeSizeScreen from '../../screens/LifeSizeScreen';
import QuickIdentifyScreen from '../../screens/QuickIdentifyScreen';
import TraitMatchesScreen from '../../screens/TraitMatchesScreen';
import type { Observation } from '../../types/observation';
import type { TraitQuery } from '../../types/traitQuery';
import type { RouteTable } from '../types';

export type TrackParamList = {
  QuickIdentify: undefined;
  TraitMatches: { query: TraitQuery };
  FootprintKey: { observation?: Observation };
  Compare: { speciesIds: string[]; observation?: Observation };
  LifeSize: { speciesId: string };
  FootprintGallery: { title?: string; speciesIds?: string[] };
};

export const trackRoutes: RouteTable<TrackParamList> = {
  QuickIdentify: {
    getComponent: () => QuickIdentifyScreen,
    options: { title: 'Quick identify' },
  },
  TraitMatches: {
    getComponent: () => TraitMatchesScreen,
    options: { title: 'Matches' },
  },
  FootprintKey: {
    getComponent: () => FootprintKeyScreen,
    options: { title: 'Print key' },
  },
  Compare: { getComponent: () => CompareScreen, options: { title: 'Compare' } },
  LifeSize: {
    getComponent: () => LifeSizeScreen,
    // The iOS back gesture would intercept a pan to the right.
    options: { title: 'Life size', gestureEnabled: false },
    hidesTabBar: true,
  },
  FootprintGallery: {
    getComponent: () => FootprintGalleryScreen,
    options: { title: 'Footprint gallery' },
  },
};
