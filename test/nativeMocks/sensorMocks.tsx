/** Mocks of the network, geolocation, motion and camera libraries. */
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { mockPhone, writeTemporaryFile } from './mockPhone';

export const netInfoMock = {
  configure: jest.fn(),
  // With its probe disabled, iOS always reports isInternetReachable as false.
  addEventListener: jest.fn(listener => {
    listener({ isConnected: !mockPhone.isOffline, isInternetReachable: false });
    return jest.fn();
  }),
};

export const geolocationMock = {
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((onSuccess, onError) => {
    const { isLocationDenied, coordinates } = mockPhone;
    if (isLocationDenied) {
      onError({ code: 1 });
    } else {
      onSuccess({
        coords: { latitude: coordinates.lat, longitude: coordinates.lon },
      });
    }
  }),
};

function emitAcceleration(observer) {
  if (mockPhone.tiltDegrees === null) {
    observer.error('Sensor accelerometer is not available');
    return;
  }
  const magnitude = Platform.OS === 'ios' ? -1 : 9.81;
  const tiltRadians = (mockPhone.tiltDegrees * Math.PI) / 180;
  observer.next({
    x: 0,
    y: magnitude * Math.sin(tiltRadians),
    z: magnitude * Math.cos(tiltRadians),
  });
}

export const sensorsMock = {
  setUpdateIntervalForType: jest.fn(),
  accelerometer: {
    subscribe: jest.fn(observer => {
      queueMicrotask(() => emitAcceleration(observer));
      return { unsubscribe: jest.fn() };
    }),
  },
};

export const visionCameraMock = {
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => !mockPhone.isCameraDenied,
  },
  useCameraDevice: () => ({ hasTorch: true }),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: writeTemporaryFile('JPEG') }),
  }),
  Camera({ onStarted }) {
    const emitStarted = useEffectEvent(onStarted);
    useEffect(() => emitStarted(), []);
    return null;
  },
};
