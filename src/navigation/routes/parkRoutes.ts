/** Routes of the park explorer. */

import type { RouteTable } from '../types';

export type ParkParamList = {
  Parks: undefined;
  ParkDetail: { parkId: string };
  NearbyParks: { parkId?: string };
};

export const parkRoutes: RouteTable<ParkParamList> = {};
