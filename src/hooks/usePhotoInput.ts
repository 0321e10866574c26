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
    requestPaths: () => Promise<string[]>,
    origin: 'camera' | 'gallery',
  ): Promise<ObservationPhoto[]> {
    const photos: ObservationPhoto[] = [];
    let hasFailed = false;
    setIsImporting(true);
    try {
      // One at a time, because each original is decoded into memory.
      for (const path of await requestPaths()) {
        try {
          photos.push(await importPhoto(device, path, origin));
        } catch {
          hasFailed = true;
        }
      }
    } catch {
      hasFailed = true;
    }
    setIsImporting(false);
    if (hasFailed) {
      await device.dialog.showMessage(
        'Photo not added',
        FAILURE_MESSAGES[origin],
      );
    }
    return photos;
  }

  return {
    isImporting,
    pickPhotos: maxCount =>
      importPhotos(() => device.photoPicker.pickPhotos(maxCount), 'gallery'),
    async capturePhoto(camera) {
      const [photo] = await importPhotos(
        async () => [await camera.capturePhoto()],
        'camera',
      );
      return photo;
    },
  };
}
