/** Routes of the offline identification tools. */
import type { Observation } from '../../types/observation';
import type { RouteTable } from '../types';

export type TrackParamList = {
  QuickIdentify: undefined;
  FootprintKey: { observation?: Observation };
  Compare: { speciesIds: string[]; observation?: Observation };
  LifeSize: { speciesId: string };
  FootprintGallery: { title?: string; speciesIds?: string[] };
};

export const trackRoutes: RouteTable<TrackParamList> = {};
