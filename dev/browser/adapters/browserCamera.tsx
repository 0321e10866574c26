/** CameraAdapter over the webcam, or over the photo chosen in the panel. */
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import type { CameraAdapter } from '../../../src/types/device';
import type { CameraPreviewProps } from '../../../src/types/deviceViews';
import { readPreviewSettings } from '../previewSettings';
import type { BlobStore } from './BlobStore';
import { encodeJpeg } from './BrowserImageProcessor';

interface BrowserCameraPreviewProps extends CameraPreviewProps {
  blobStore: BlobStore;
}

const COVER_STYLE = { objectFit: 'cover' } as const;

function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 4096 } },
  });
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function BrowserCameraPreview({
  ref,
  isActive,
  onReady,
  onUnavailable,
  blobStore,
}: BrowserCameraPreviewProps): ReactElement {
  const { cameraPhotoUrl } = readPreviewSettings();
  const videoRef = useRef<HTMLVideoElement>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const handleUnavailable = useEffectEvent(onUnavailable);
  const handleReady = (): void => onReady({ hasTorch: true });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const frame = await createImageBitmap(
        (imageRef.current ?? videoRef.current)!,
      );
      return blobStore.writeTemporaryBlob(
        await encodeJpeg(frame, frame.width, frame.height),
        'jpg',
      );
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const streamPromise = openWebcam();
    streamPromise.then(
      stream => {
        video.srcObject = stream;
      },
      () => handleUnavailable(),
    );
    return () => {
      streamPromise.then(stopStream, () => undefined);
    };
  }, [isActive, cameraPhotoUrl]);

  if (cameraPhotoUrl) {
    return (
      <img
        ref={imageRef}
        alt="Camera preview"
        src={cameraPhotoUrl}
        onLoad={handleReady}
        className="fill"
        style={COVER_STYLE}
      />
    );
  }
  return (
    <video
      ref={videoRef}
      aria-label="Camera preview"
      autoPlay
      muted
      playsInline
      onPlaying={handleReady}
      className="fill"
      style={COVER_STYLE}
    />
  );
}

async function hasPermission(): Promise<boolean> {
  const { isCameraDenied, cameraPhotoUrl } = readPreviewSettings();
  if (isCameraDenied) {
    return false;
  }
  return (
    cameraPhotoUrl !== null ||
    (await navigator.permissions.query({ name: 'camera' })).state === 'granted'
  );
}

async function requestPermission(): Promise<boolean> {
  const { isCameraDenied, cameraPhotoUrl } = readPreviewSettings();
  if (isCameraDenied || cameraPhotoUrl !== null) {
    return !isCameraDenied;
  }
  try {
    stopStream(await openWebcam());
    return true;
  } catch (error) {
    // A missing webcam is not a denial: the preview reports it as unavailable.
    return (error as DOMException).name !== 'NotAllowedError';
  }
}

export function createBrowserCamera(blobStore: BlobStore): CameraAdapter {
  return {
    hasPermission,
    requestPermission,
    Preview: props => <BrowserCameraPreview {...props} blobStore={blobStore} />,
  };
}
