/** Routes of the Animals tab and the location picker. */
import AnimalsScreen from '../../screens/AnimalsScreen';
import LocationPickerScreen from '../../screens/LocationPickerScreen';
import SpeciesDetailScreen from '../../screens/SpeciesDetailScreen';
import type { Observation } from '../../types/observation';
import type { RouteTable } from '../types';

export type SpeciesParamList = {
  Animals: undefined;
  SpeciesDetail: { speciesId: string; observation?: Observation };
  LocationPicker: undefined;
};

export const speciesRoutes: RouteTable<SpeciesParamList> = {
  Animals: { getComponent: () => AnimalsScreen, options: { title: 'Animals' } },
  SpeciesDetail: {
    getComponent: () => SpeciesDetailScreen,
    options: { title: 'Species' },
  },
  LocationPicker: {
    getComponent: () => LocationPickerScreen,
    options: { title: 'Where I am' },
  },
};
