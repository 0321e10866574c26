/** Tracks whether the tile map loads within its timeout. Enabling it again starts a new attempt. */
import { useCallback, useEffect, useState } from 'react';

/** A map that has `errored` can still load, because an error may concern one tile only. */
type TileMapStatus = 'loading' | 'errored' | 'loaded' | 'unavailable';

interface TileMapLoad {
  status: TileMapStatus;
  handleLoad: () => void;
  handleError: () => void;
}

export const TILE_MAP_TIMEOUT_MS = 8000;

export function useTileMapStatus(isEnabled: boolean): TileMapLoad {
  const [status, setStatus] = useState<TileMapStatus>('loading');

  useEffect(() => {
    if (!isEnabled) {
      setStatus('loading');
      return undefined;
    }
    const timer = setTimeout(
      () =>
        setStatus(current => (current === 'loaded' ? current : 'unavailable')),
      TILE_MAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isEnabled]);

  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(
    () => setStatus(current => (current === 'loading' ? 'errored' : current)),
    [],
  );
  return {
    status: isEnabled ? status : 'unavailable',
    handleLoad,
    handleError,
  };
}
