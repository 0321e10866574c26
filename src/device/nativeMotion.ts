/** MotionAdapter over the accelerometer of react-native-sensors. */
import { Platform } from 'react-native';
import { accelerometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { MotionAdapter, UpVector } from '../types/device';

const SAMPLE_INTERVAL_MS = 60;
const SMOOTHING_FACTOR = 0.3;

/** At rest, iOS reports gravity in g and Android reports the opposite vector in m/s². */
function convertToUpVector({ x, y, z }: UpVector): UpVector | null {
  const signedLength = Math.hypot(x, y, z) * (Platform.OS === 'ios' ? -1 : 1);
  return signedLength === 0
    ? null
    : { x: x / signedLength, y: y / signedLength, z: z / signedLength };
}

function smoothSample(previous: UpVector, sample: UpVector): UpVector {
  return {
    x: previous.x + SMOOTHING_FACTOR * (sample.x - previous.x),
    y: previous.y + SMOOTHING_FACTOR * (sample.y - previous.y),
    z: previous.z + SMOOTHING_FACTOR * (sample.z - previous.z),
  };
}

export const nativeMotion: MotionAdapter = {
  subscribe(onSample, onUnavailable) {
    let smoothedSample: UpVector | null = null;
    let isSubscribed = true;
    setUpdateIntervalForType('accelerometer', SAMPLE_INTERVAL_MS);
    const subscription = accelerometer.subscribe({
      next(sample) {
        if (!isSubscribed) {
          subscription.unsubscribe();
          return;
        }
        smoothedSample = smoothSample(smoothedSample ?? sample, sample);
        const upVector = convertToUpVector(smoothedSample);
        if (upVector) {
          onSample(upVector);
        }
      },
      error: () => onUnavailable(),
    });
    return () => {
      isSubscribed = false;
      // Unsubscribing before the sensor has started would leave it running, so `next` does it then.
      if (smoothedSample) {
        subscription.unsubscribe();
      }
    };
  },
};
