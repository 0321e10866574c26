/** Deletes the attempts and temporary photos of earlier launches. */
import { useEffect } from 'react';
import { useDevice } from '../context/DependencyContext';
import { deleteOldAttempts } from '../services/identifyAttemptService';
import { getTemporaryPhotoDirectory } from '../services/observationPhotoService';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsLoaded } from '../store/storageStatusSlice';

export function useScanCleanup(): void {
  const dispatch = useAppDispatch();
  const { fileSystem } = useDevice();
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
      dispatch(deleteOldAttempts(0));
    }
  }, [areAttemptsLoaded, dispatch]);
}
