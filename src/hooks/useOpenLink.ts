/** Opens a URL in another app, and tells the user when none can handle it. */
import { useCallback } from 'react';
import { useDevice } from '../context/DependencyContext';

export function useOpenLink(): (url: string) => Promise<void> {
  const { linking, dialog } = useDevice();
  return useCallback(
    async url => {
      try {
        await linking.openUrl(url);
      } catch {
        await dialog.showMessage('No app on this phone can open that', url);
      }
    },
    [linking, dialog],
  );
}
