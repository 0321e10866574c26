/** Deletes the attempts and temporary photos of earlier launches. */
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DependencyContext';
import { getTemporaryPhotoDirectory } from '../services/observationPhotoService';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { deleteAttemptsBefore } from '../store/identifyAttemptThunks';
import { selectIsLoaded } from '../store/storageStatusSlice';

export function useScanCleanup(): void {
  const dispatch = useAppDispatch();
  const { fileSystem } = useDevice();
  // After a retried load, an attempt of this launch may already be on screen.
  const [launchedAt] = useState(() => new Date().toISOString());
  const areAttemptsLoaded = useAppSelector(state =>
    selectIsLoaded(state, 'identifyAttempts'),
  );

  useEffect(() => {
    fileSystem
      .deletePath(getTemporaryPhotoDirectory(fileSystem))
      .catch(console.warn);
  }, [fileSystem]);

  useEffect(() => {
    if (areAttemptsLoaded) {
      dispatch(deleteAttemptsBefore(launchedAt));
    }
  }, [areAttemptsLoaded, dispatch, launchedAt]);
}
