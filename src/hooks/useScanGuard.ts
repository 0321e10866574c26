/** Runs a scan action when the backend can be reached, and otherwise opens the offline alternatives. */
import { useConfig } from '../context/DependencyContext';
import type { Observation } from '../types/observation';
import { useAppNavigation } from './useAppNavigation';
import { useIsOnline } from './useIsOnline';

interface ScanGuard {
  isScanAvailable: boolean;
  runScanAction(action: () => void): void;
}

export function useScanGuard(observation?: Observation): ScanGuard {
  const navigation = useAppNavigation();
  const { backendUrl } = useConfig();
  const isScanAvailable = useIsOnline() && backendUrl !== null;

  function runScanAction(action: () => void): void {
    if (isScanAvailable) {
      action();
    } else {
      navigation.navigate('ScanUnavailable', { observation });
    }
  }

  return { isScanAvailable, runScanAction };
}
