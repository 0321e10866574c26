/** Routes of the ruler. */
import RulerMatchesScreen from '../../screens/RulerMatchesScreen';
import RulerScreen from '../../screens/RulerScreen';
import type { Observation, ObservationPhoto } from '../../types/observation';
import type { FootprintReadings } from '../../types/ruler';
import type { RouteTable } from '../types';

export type RulerParamList = {
  Ruler: {
    observation?: Observation;
    /** The earlier stack route that receives the measurement. When undefined, the journal receives it. */
    returnRouteName?: 'ScanResult' | 'FootprintKey';
    /** A scan keeps this photo, even when the size is measured on another. */
    scannedPhoto?: ObservationPhoto;
    /** The phone's tilt when the ruler's camera took `observation.photo`. */
    tiltDegrees?: number;
  };
  RulerMatches: { observation: Observation; readings: FootprintReadings };
};

export const rulerRoutes: RouteTable<RulerParamList> = {
  Ruler: {
    getComponent: () => RulerScreen,
    options: ({ route }) =>
      route.params.observation?.photo
        ? { title: 'Measure', gestureEnabled: false }
        : { title: 'AR ruler' },
    hidesTabBar: true,
  },
  RulerMatches: {
    getComponent: () => RulerMatchesScreen,
    options: { title: 'Animals that fit' },
  },
};
