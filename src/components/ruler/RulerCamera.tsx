/** Takes the photo to measure, and reports the tilt at the moment of capture. */
import { useRef, type ReactElement } from 'react';
import type { ObservationPhoto } from '../../types/observation';
import CameraCapture from '../identify/CameraCapture';
import BubbleLevel from './BubbleLevel';

interface RulerCameraProps {
  onPhoto: (photo: ObservationPhoto, tiltDegrees: number | undefined) => void;
}

export default function RulerCamera({
  onPhoto,
}: RulerCameraProps): ReactElement {
  const currentTiltRef = useRef<number>(undefined);
  const captureTiltRef = useRef<number>(undefined);

  function handleTiltChange(tiltDegrees: number | undefined): void {
    currentTiltRef.current = tiltDegrees;
  }

  function handleShutterPress(): void {
    captureTiltRef.current = currentTiltRef.current;
  }

  return (
    <CameraCapture
      hint="Lay a card or a coin beside the print. Shoot from straight above."
      overlay={<BubbleLevel onTiltChange={handleTiltChange} />}
      onShutterPress={handleShutterPress}
      onPhoto={photo =>
        onPhoto(
          photo,
          photo.origin === 'camera' ? captureTiltRef.current : undefined,
        )
      }
    />
  );
}
