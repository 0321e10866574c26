/** Takes one photo: the live camera, or an explanation and the gallery when it cannot be used. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../context/DependencyContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { usePhotoInput } from '../../hooks/usePhotoInput';
import type { CameraPreviewHandle } from '../../types/deviceViews';
import type { ObservationPhoto } from '../../types/observation';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import LoadingIndicator from '../common/LoadingIndicator';
import ScrollScreen from '../common/ScrollScreen';
import Viewfinder from './Viewfinder';

interface CameraCaptureProps {
  hint: string;
  onPhoto: (photo: ObservationPhoto) => void;
  /** Called at the moment of capture; `onPhoto` follows once the photo is stored. */
  onShutterPress?: () => void;
  /** Drawn over the preview, at its size. */
  overlay?: ReactNode;
}

export default function CameraCapture({
  hint,
  onPhoto,
  onShutterPress,
  overlay,
}: CameraCaptureProps): ReactElement {
  const { linking } = useDevice();
  const permission = useCameraPermission();
  const { isImporting, pickPhotos, capturePhoto } = usePhotoInput();
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function handleGalleryPress(): Promise<void> {
    const [photo] = await pickPhotos(1);
    if (photo) {
      onPhoto(photo);
    }
  }

  async function handleShutterPress(
    camera: CameraPreviewHandle,
  ): Promise<void> {
    onShutterPress?.();
    const photo = await capturePhoto(camera);
    if (photo) {
      onPhoto(photo);
    }
  }

  const galleryButton = (
    <Button
      label="Choose from gallery"
      variant="secondary"
      icon="image-outline"
      isBusy={isImporting}
      onPress={handleGalleryPress}
    />
  );

  if (permission === 'pending') {
    return <LoadingIndicator message="Starting the camera" />;
  }
  if (permission === 'denied') {
    return (
      <ScrollScreen>
        <EmptyState
          icon="camera-off-outline"
          title="Camera access is off"
          hint="Pugmark uses the camera only to photograph prints and animals. Allow it in Settings, or use a photo you already have."
        >
          <Button
            label="Open Settings"
            icon="cog-outline"
            onPress={linking.openAppSettings}
          />
          {galleryButton}
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (isUnavailable) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="camera-off-outline"
          title="The camera didn’t start"
          hint="Another app may be using it, or this device has none."
        >
          <Button label="Retry" onPress={() => setIsUnavailable(false)} />
          {galleryButton}
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Viewfinder
      hint={hint}
      overlay={overlay}
      isBusy={isImporting}
      onShutterPress={handleShutterPress}
      onGalleryPress={handleGalleryPress}
      onUnavailable={() => setIsUnavailable(true)}
    />
  );
}
