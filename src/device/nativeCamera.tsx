/** CameraAdapter over VisionCamera. */
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { CameraAdapter } from '../types/device';
import type { CameraPreviewProps } from '../types/deviceViews';

/** The device list is empty until the library has enumerated the cameras. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 4000;

function NativeCameraPreview({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isRunning, setIsRunning] = useState(false);
  const handleUnavailable = useEffectEvent(onUnavailable);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () =>
      (await photoOutput.capturePhotoToFile({}, {})).filePath,
  }));

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timer = setTimeout(
      () => handleUnavailable(),
      DEVICE_DISCOVERY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [device]);

  if (!device) {
    return null;
  }
  const { hasTorch } = device;
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleStarted(): void {
    setIsRunning(true);
    onReady({ hasTorch });
  }

  // The library also reports a failed torch change here, while the preview keeps running.
  function handleError(): void {
    if (isActive && !isRunning) {
      onUnavailable();
    }
  }

  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function hasPermission(): Promise<boolean> {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const nativeCamera: CameraAdapter = {
  hasPermission,
  requestPermission: async () =>
    (await hasPermission()) || VisionCamera.requestCameraPermission(),
  Preview: NativeCameraPreview,
};
