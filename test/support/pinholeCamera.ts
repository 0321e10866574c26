/** A pinhole camera above the plane z = 0. It shares no code with the ruler. */
type Vector = [x: number, y: number, z: number];

export interface Point {
  x: number;
  y: number;
}

/** The camera looks at the origin. */
export interface PinholeCamera {
  heightMm: number;
  /** Angle between the optical axis and the vertical. */
  tiltDegrees: number;
  /** Direction in which the camera leans. */
  azimuthDegrees: number;
  focalLengthPx: number;
}

export const IMAGE_SIZE = { width: 1200, height: 1600 };

export function rotatePoint({ x, y }: Point, angleDegrees: number): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Rotates the plane about a horizontal axis, then moves it along the optical axis. */
function convertToCameraFrame(
  planePoint: Point,
  { heightMm, tiltDegrees, azimuthDegrees }: PinholeCamera,
): Vector {
  const tilt = (tiltDegrees * Math.PI) / 180;
  const alignedPoint = rotatePoint(planePoint, -azimuthDegrees);
  const { x, y } = rotatePoint(
    { x: alignedPoint.x, y: alignedPoint.y * Math.cos(tilt) },
    azimuthDegrees,
  );
  return [x, y, heightMm / Math.cos(tilt) - alignedPoint.y * Math.sin(tilt)];
}

/** Converts millimeters in the plane to pixels in the image. */
export function projectPoint(planePoint: Point, camera: PinholeCamera): Point {
  const [x, y, depth] = convertToCameraFrame(planePoint, camera);
  return {
    x: IMAGE_SIZE.width / 2 + (camera.focalLengthPx * x) / depth,
    y: IMAGE_SIZE.height / 2 + (camera.focalLengthPx * y) / depth,
  };
}
