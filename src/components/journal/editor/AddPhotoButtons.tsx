/** Adds photos to an entry from the camera or the gallery. */
import { useState, type ReactElement } from 'react';
import type { EntryPhotos } from '../../../hooks/useEntryPhotos';
import type { ObservationPhoto } from '../../../types/observation';
import Button from '../../common/Button';
import ButtonRow from '../../common/ButtonRow';
import FullScreenModal from '../../common/FullScreenModal';
import CameraCapture from '../../identify/CameraCapture';

interface AddPhotoButtonsProps {
  photos: EntryPhotos;
}

export default function AddPhotoButtons({
  photos,
}: AddPhotoButtonsProps): ReactElement {
  const [isCameraVisible, setIsCameraVisible] = useState(false);

  function handleCapture(photo: ObservationPhoto): void {
    setIsCameraVisible(false);
    photos.addPhotos([photo]);
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Camera"
          variant="secondary"
          icon="camera-outline"
          onPress={() => setIsCameraVisible(true)}
        />
        <Button
          label="Gallery"
          variant="secondary"
          icon="image-outline"
          isBusy={photos.isImporting}
          onPress={photos.addGalleryPhotos}
        />
      </ButtonRow>
      {isCameraVisible && (
        <FullScreenModal
          title="Take a photo"
          onClose={() => setIsCameraVisible(false)}
        >
          <CameraCapture
            hint="Lay a coin beside a print to measure it later."
            onPhoto={handleCapture}
          />
        </FullScreenModal>
      )}
    </>
  );
}
