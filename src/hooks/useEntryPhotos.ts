/** The photos of the entry being edited. A new photo is read from its temporary path until it is copied. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDevice } from '../context/DependencyContext';
import {
  createPhotoFileName,
  getPhotoPath,
  type PhotoSourcePaths,
} from '../services/journalPhotoService';
import { useAppDispatch } from '../store/hooks';
import { storeDraftPhotos } from '../store/journal/entryThunks';
import { MAX_PHOTO_COUNT } from '../types/journal';
import type { ObservationPhoto } from '../types/observation';
import type { JournalForm } from './useJournalForm';
import { usePhotoInput } from './usePhotoInput';

export type PhotoErrorCode = 'copyFailed' | 'limitExceeded';

export interface EntryPhotos {
  paths: string[];
  /** Photos that are not yet in the journal's directory. */
  sourcePaths: PhotoSourcePaths;
  /** Capture time of the latest added photo that has one. */
  capturedAt: string | null;
  errorCode: PhotoErrorCode | null;
  isImporting: boolean;
  addPhotos(photos: ObservationPhoto[]): Promise<void>;
  addGalleryPhotos(): Promise<void>;
  removePhoto(index: number): void;
}

export function useEntryPhotos(
  entryId: string,
  form: JournalForm,
): EntryPhotos {
  const { fileSystem } = useDevice();
  const dispatch = useAppDispatch();
  const { isImporting, pickPhotos } = usePhotoInput();
  const photoUris = useWatch({ control: form.control, name: 'photoUris' });
  const [sourcePaths, setSourcePaths] = useState<PhotoSourcePaths>({});
  const [capturedAt, setCapturedAt] = useState<string | null>(null);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);

  async function addPhotos(photos: ObservationPhoto[]): Promise<void> {
    const currentUris = form.getValues('photoUris');
    const acceptedPhotos = photos.slice(
      0,
      MAX_PHOTO_COUNT - currentUris.length,
    );
    const addedPaths = Object.fromEntries(
      acceptedPhotos.map(photo => [createPhotoFileName(entryId), photo.path]),
    );
    setErrorCode(
      acceptedPhotos.length < photos.length ? 'limitExceeded' : null,
    );
    setCapturedAt(
      acceptedPhotos.find(photo => photo.capturedAt)?.capturedAt ?? capturedAt,
    );
    setSourcePaths(paths => ({ ...paths, ...addedPaths }));
    form.setValue('photoUris', [...currentUris, ...Object.keys(addedPaths)]);
    try {
      await dispatch(storeDraftPhotos(addedPaths));
      setSourcePaths(paths =>
        Object.fromEntries(
          Object.entries(paths).filter(([name]) => !(name in addedPaths)),
        ),
      );
    } catch {
      setErrorCode('copyFailed');
    }
  }

  function removePhoto(removedIndex: number): void {
    setErrorCode(null);
    setCapturedAt(null);
    form.setValue(
      'photoUris',
      photoUris.filter((_name, index) => index !== removedIndex),
    );
  }

  return {
    paths: photoUris.map(
      name => sourcePaths[name] ?? getPhotoPath(fileSystem, name),
    ),
    sourcePaths,
    capturedAt,
    errorCode,
    isImporting,
    addPhotos,
    addGalleryPhotos: async () =>
      addPhotos(await pickPhotos(MAX_PHOTO_COUNT - photoUris.length)),
    removePhoto,
  };
}
