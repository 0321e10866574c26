/** NetworkAdapter over `navigator.onLine` and the panel's offline switch. */
import type { NetworkAdapter } from '../../../src/types/device';
import { readPreviewSettings } from '../previewSettings';

const CHANGE_EVENTS = ['online', 'offline', 'storage'];

export const browserNetwork: NetworkAdapter = {
  subscribe(listener) {
    function emitState(): void {
      listener(navigator.onLine && !readPreviewSettings().isOffline);
    }
    CHANGE_EVENTS.forEach(name => window.addEventListener(name, emitState));
    emitState();
    return () =>
      CHANGE_EVENTS.forEach(name =>
        window.removeEventListener(name, emitState),
      );
  },
};
