/** Asks for the camera once, and checks again whenever the app returns from Settings. */
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DependencyContext';

type CameraPermission = 'pending' | 'granted' | 'denied';

export function useCameraPermission(): CameraPermission {
  const { camera } = useDevice();
  const [permission, setPermission] = useState<CameraPermission>('pending');
  useEffect(() => {
    camera.requestPermission().then(
      isGranted => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await camera.hasPermission())) {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [camera]);
  return permission;
}
