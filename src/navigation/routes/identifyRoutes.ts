/** Routes of the Identify hub and the photo scan. */
import type { CropFrame } from '../../domain/identify/cropFrame';
import CameraScanScreen from '../../screens/CameraScanScreen';
import IdentifyScreen from '../../screens/IdentifyScreen';
import ScanFramingScreen from '../../screens/ScanFramingScreen';
import ScanResultScreen from '../../screens/ScanResultScreen';
import ScanUnavailableScreen from '../../screens/ScanUnavailableScreen';
import TaxonMembersScreen from '../../screens/TaxonMembersScreen';
import type { PixelRectangle } from '../../types/device';
import type { IdentifyMode } from '../../types/identification';
import type { Observation, PhotoObservation } from '../../types/observation';
import type { RouteTable } from '../types';

export type IdentifyParamList = {
  Identify: undefined;
  CameraScan: { savesWithoutScanning?: boolean };
  ScanFraming: { observation: PhotoObservation; initialFrame?: CropFrame };
  ScanResult: {
    observation: PhotoObservation;
    region: PixelRectangle;
    mode: IdentifyMode;
  };
  ScanUnavailable: { observation?: Observation };
  TaxonMembers: {
    title: string;
    speciesIds: string[];
    observation: Observation;
  };
};

export const identifyRoutes: RouteTable<IdentifyParamList> = {
  Identify: {
    getComponent: () => IdentifyScreen,
    options: { title: 'Identify' },
  },
  CameraScan: {
    getComponent: () => CameraScanScreen,
    options: { title: 'Camera' },
    hidesTabBar: true,
  },
  ScanFraming: {
    getComponent: () => ScanFramingScreen,
    options: { title: 'Print or animal?', gestureEnabled: false },
    hidesTabBar: true,
  },
  ScanResult: {
    getComponent: () => ScanResultScreen,
    options: { title: 'Result' },
  },
  ScanUnavailable: {
    getComponent: () => ScanUnavailableScreen,
    options: { title: 'Identify offline' },
  },
  TaxonMembers: {
    getComponent: () => TaxonMembersScreen,
    options: ({ route }) => ({ title: route.params.title }),
  },
};
