/** The phone's tilt from level, and when it distorts a measurement. */
import type { UpVector } from '../../types/device';
import type { DrawingPoint } from '../../types/drawing';
import { RADIANS_PER_DEGREE } from '../geography/distance';

export const MAX_LEVEL_TILT_DEGREES = 15;
/** The tilt at which the bubble reaches the rim of the level. */
export const FULL_SCALE_TILT_DEGREES = 30;

/** Whole degrees; 0 when the camera points straight down. */
export function calculateTiltDegrees({ x, y, z }: UpVector): number {
  return Math.round(Math.atan2(Math.hypot(x, y), z) / RADIANS_PER_DEGREE);
}

export function isTilted(tiltDegrees: number | undefined): boolean {
  return tiltDegrees !== undefined && tiltDegrees > MAX_LEVEL_TILT_DEGREES;
}

/** The bubble's position in the unit circle, with y down. It moves toward the raised edge. */
export function calculateBubbleOffset(upVector: UpVector): DrawingPoint {
  const radius = Math.min(
    1,
    calculateTiltDegrees(upVector) / FULL_SCALE_TILT_DEGREES,
  );
  const angle = Math.atan2(-upVector.y, upVector.x);
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
}
