/** Turns camera captures and gallery choices into ObservationPhotos, and reports failures to the user. */
import { useState } from 'react';
import { useDevice } from '../context/DependencyContext';
import { importPhoto } from '../services/observationPhotoService';
import type { CameraPreviewHandle } from '../types/deviceViews';
import type { ObservationPhoto } from '../types/observation';

interface PhotoInput {
  isImporting: boolean;
  /** Resolves to the photos that could be read; empty on cancel. */
  pickPhotos(maxCount: number): Promise<ObservationPhoto[]>;
  capturePhoto(
    camera: CameraPreviewHandle,
  ): Promise<ObservationPhoto | undefined>;
}

const FAILURE_MESSAGES = {
  camera:
    'The photo couldn’t be taken. Check that the phone has free space, then try again.',
  gallery:
    'A photo couldn’t be read. It may be damaged, or the phone may be out of space.',
};

export function usePhotoInput(): PhotoInput {
  const device = useDevice();
  const [isImporting, setIsImporting] = useState(false);

  async function importPhotos(
    pathsPromise: Promise<string[]>,
    origin: 'camera' | 'gallery',
  ): Promise<ObservationPhoto[]> {
    setIsImporting(true);
    const results: (ObservationPhoto | null)[] = await pathsPromise.then(
      paths =>
        Promise.all(
          paths.map(path =>
            importPhoto(device, path, origin).catch(() => null),
          ),
        ),
      () => [null],
    );
    setIsImporting(false);
    if (results.includes(null)) {
      await device.dialog.showMessage(
        'Photo not added',
        FAILURE_MESSAGES[origin],
      );
    }
    return results.filter(photo => photo !== null);
  }

  return {
    isImporting,
    pickPhotos: maxCount =>
      importPhotos(device.photoPicker.pickPhotos(maxCount), 'gallery'),
    async capturePhoto(camera) {
      const [photo] = await importPhotos(
        Promise.all([camera.capturePhoto()]),
        'camera',
      );
      return photo;
    },
  };
}
