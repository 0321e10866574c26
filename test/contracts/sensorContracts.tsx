/** Contracts of the network state, geolocation, motion and camera. */
import { createRef } from 'react';
import type { ContractTable } from './types';

export const SENSOR_CONTRACTS: ContractTable = {
  network: [true, false].map(isOffline => ({
    title: `emits ${!isOffline} on subscription while ${
      isOffline ? 'offline' : 'online'
    }`,
    expected: !isOffline,
    runCase({ network }, { setConditions }) {
      setConditions({ isOffline });
      return new Promise(resolve => network.subscribe(resolve));
    },
  })),
  geolocation: [
    {
      title: 'returns a position at latitude 0',
      expected: { status: 'located', coordinates: { lat: 0, lon: 37 } },
      runCase({ geolocation }, { setConditions }) {
        setConditions({ coordinates: { lat: 0, lon: 37 } });
        return geolocation.getCurrentPosition();
      },
    },
    {
      title: 'reports a denied permission',
      expected: { status: 'denied' },
      runCase({ geolocation }, { setConditions }) {
        setConditions({ isLocationDenied: true });
        return geolocation.getCurrentPosition();
      },
    },
  ],
  motion: [
    {
      title:
        'emits the unit up vector of a phone whose top is raised 30 degrees',
      expected: ['0.50', '0.87'],
      async runCase({ motion }, { setConditions }) {
        setConditions({ tiltDegrees: 30 });
        const { y, z } = await new Promise((resolve, reject) =>
          motion.subscribe(resolve, reject),
        );
        return [y.toFixed(2), z.toFixed(2)];
      },
    },
    {
      title: 'reports a missing sensor',
      expected: 'unavailable',
      runCase({ motion }, { setConditions }) {
        setConditions({ tiltDegrees: null });
        return new Promise(resolve =>
          motion.subscribe(resolve, () => resolve('unavailable')),
        );
      },
    },
  ],
  camera: [
    {
      title: 'resolves false when permission is denied',
      expected: false,
      runCase({ camera }, { setConditions }) {
        setConditions({ isCameraDenied: true });
        return camera.requestPermission();
      },
    },
    {
      title: 'captures a photo to a file once the preview is ready',
      expected: true,
      async runCase({ camera, fileSystem }, { renderView }) {
        const cameraRef = createRef();
        await new Promise((resolve, reject) =>
          renderView(
            <camera.Preview
              ref={cameraRef}
              isActive
              isTorchOn={false}
              onReady={resolve}
              onUnavailable={reject}
            />,
          ),
        );
        return (
          (await fileSystem.getFileSize(
            await cameraRef.current.capturePhoto(),
          )) > 0
        );
      },
    },
  ],
};
