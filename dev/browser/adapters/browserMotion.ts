/** MotionAdapter that reports the panel's tilt, with the top of the phone raised. */
import { RADIANS_PER_DEGREE } from '../../../src/domain/geography/distance';
import type { MotionAdapter } from '../../../src/types/device';
import { readPreviewSettings } from '../previewSettings';

const SAMPLE_INTERVAL_MS = 100;

export const browserMotion: MotionAdapter = {
  subscribe(onSample, onUnavailable) {
    const timer = setInterval(() => {
      const { tiltDegrees } = readPreviewSettings();
      if (tiltDegrees === null) {
        clearInterval(timer);
        onUnavailable();
        return;
      }
      const tiltRadians = tiltDegrees * RADIANS_PER_DEGREE;
      onSample({ x: 0, y: Math.sin(tiltRadians), z: Math.cos(tiltRadians) });
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
