/** Routes of the ruler. */
import type { Observation } from '../../types/observation';
import type { RouteTable } from '../types';

export type RulerParamList = {
  Ruler: { observation?: Observation; returnsToScan?: boolean };
};

export const rulerRoutes: RouteTable<RulerParamList> = {};
