/** Identifies a photo on mount and on each retry. Only the latest attempt is returned. */
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCatalog } from '../context/CatalogContext';
import { useConfig, useDevice } from '../context/DependencyContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIdentifyAttempt } from '../store/identifyAttemptsSlice';
import { runIdentifyAttempt } from '../store/identifyAttemptThunks';
import type { PixelRectangle } from '../types/device';
import type { IdentifyMode } from '../types/identification';
import type { IdentifyAttempt } from '../types/identifyAttempt';

interface IdentifyAttemptState {
  attempt: IdentifyAttempt | undefined;
  retryAttempt(): void;
}

export function useIdentifyAttempt(
  photoPath: string,
  region: PixelRectangle,
  mode: IdentifyMode,
): IdentifyAttemptState {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const catalog = useCatalog();
  const { backendUrl } = useConfig();
  const [attemptId, setAttemptId] = useState(() => createUuid());

  const startAttempt = useEffectEvent(() => {
    if (backendUrl) {
      dispatch(
        runIdentifyAttempt(
          { attemptId, photoPath, region, mode },
          { device, catalog, backendUrl },
        ),
      );
    }
  });
  useEffect(() => startAttempt(), [attemptId]);

  return {
    attempt: useAppSelector(state => selectIdentifyAttempt(state, attemptId)),
    retryAttempt: () => setAttemptId(createUuid()),
  };
}
