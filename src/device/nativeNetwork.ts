/** NetworkAdapter over NetInfo. */
import NetInfo from '@react-native-community/netinfo';
import type { NetworkAdapter } from '../types/device';

export function createNativeNetwork(): NetworkAdapter {
  // By default iOS polls a Google server. Without that probe only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
