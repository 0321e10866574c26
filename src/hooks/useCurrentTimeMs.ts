/** The current time, updated every minute and whenever the app returns to the foreground. */
import { useEffect, useState } from 'react';
import { useIsAppActive } from './useIsAppActive';

const UPDATE_INTERVAL_MS = 60_000;

export function useCurrentTimeMs(): number {
  const isAppActive = useIsAppActive();
  const [currentTimeMs, setCurrentTimeMs] = useState(() => Date.now());
  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    setCurrentTimeMs(Date.now());
    const timer = setInterval(
      () => setCurrentTimeMs(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isAppActive]);
  return currentTimeMs;
}
