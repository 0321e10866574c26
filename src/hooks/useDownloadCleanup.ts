/** Deletes the partial downloads and sound clips that an earlier launch left behind. */
import { useEffect } from 'react';
import { useDevice } from '../context/DependencyContext';
import { deleteInterruptedDownloads } from '../services/downloadService';
import { deleteSoundClips } from '../services/soundClipService';

export function useDownloadCleanup(): void {
  const { fileSystem } = useDevice();
  useEffect(() => {
    deleteInterruptedDownloads(fileSystem).catch(console.warn);
    deleteSoundClips(fileSystem).catch(console.warn);
  }, [fileSystem]);
}
