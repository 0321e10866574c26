/** Scenes of known size: a footprint beside a reference, seen by the pinhole camera. */
import type { MarkRole, RulerReference } from '../../src/types/ruler';
import type { Random } from '../../vision/statistics/random';
import {
  IMAGE_SIZE,
  projectPoint,
  rotatePoint,
  type PinholeCamera,
  type Point,
} from './pinholeCamera';

interface Pose {
  center: Point;
  angleDegrees: number;
}

interface SceneLayout {
  camera: PinholeCamera;
  reference: RulerReference;
  referencePose: Pose;
  footprintPose: Pose;
  sizeMm: { length: number; width: number };
}

export interface RulerScene extends SceneLayout {
  /** The exact image position of every mark. */
  pixels: Record<MarkRole, Point[]>;
}

export const CARD_CORNERS: Point[] = [
  { x: 42.8, y: 26.99 },
  { x: -42.8, y: 26.99 },
  { x: -42.8, y: -26.99 },
  { x: 42.8, y: -26.99 },
];

/** Converts millimeters relative to an object's center to pixels in the image. */
export function projectShape(
  points: Point[],
  { center, angleDegrees }: Pose,
  camera: PinholeCamera,
): Point[] {
  return points
    .map(point => rotatePoint(point, angleDegrees))
    .map(({ x, y }) =>
      projectPoint({ x: center.x + x, y: center.y + y }, camera),
    );
}

function createSegment(lengthMm: number, angleDegrees: number): Point[] {
  return [-lengthMm / 2, lengthMm / 2].map(x =>
    rotatePoint({ x, y: 0 }, angleDegrees),
  );
}

function projectScene(layout: SceneLayout): RulerScene {
  const { camera, reference, referencePose, footprintPose, sizeMm } = layout;
  const referencePoints =
    reference.kind === 'cardCorners'
      ? CARD_CORNERS
      : createSegment(reference.lengthMm, 0);
  return {
    ...layout,
    pixels: {
      reference: projectShape(referencePoints, referencePose, camera),
      length: projectShape(
        createSegment(sizeMm.length, 90),
        footprintPose,
        camera,
      ),
      width: projectShape(
        createSegment(sizeMm.width, 0),
        footprintPose,
        camera,
      ),
    },
  };
}

/** A 65 × 50 mm footprint, with the reference nearer to a camera whose top edge is raised. */
export function createScene(
  reference: RulerReference,
  tiltDegrees: number = 0,
  sizeMm: SceneLayout['sizeMm'] = { length: 65, width: 50 },
): RulerScene {
  return projectScene({
    camera: {
      heightMm: 230,
      tiltDegrees,
      azimuthDegrees: 0,
      focalLengthPx: 1200,
    },
    reference,
    referencePose: { center: { x: 18, y: 55 }, angleDegrees: -9 },
    footprintPose: { center: { x: -6, y: -35 }, angleDegrees: 8 },
    sizeMm,
  });
}

export function listScenePixels({ pixels }: RulerScene): Point[] {
  return [...pixels.reference, ...pixels.length, ...pixels.width];
}

/** A footprint of 25 to 150 mm, 10 to 30 mm from the reference's side, with every mark in frame. */
export function sampleScene(
  random: Random,
  reference: RulerReference,
  tiltDegrees: number,
): RulerScene {
  const { sampleUniform } = random;
  const length = sampleUniform(25, 150);
  const width = Math.max(25, length * sampleUniform(0.65, 1));
  const referenceHalfDepthMm =
    reference.kind === 'coin' ? reference.lengthMm / 2 : CARD_CORNERS[0].y;
  const separationMm =
    length / 2 + sampleUniform(10, 30) + referenceHalfDepthMm;
  const bearingDegrees = sampleUniform(0, 360);
  const scene = projectScene({
    camera: {
      heightMm: sampleUniform(260, 320),
      tiltDegrees,
      azimuthDegrees: sampleUniform(0, 360),
      focalLengthPx: sampleUniform(1100, 1300),
    },
    reference,
    referencePose: {
      center: rotatePoint({ x: 0, y: separationMm / 2 }, bearingDegrees),
      angleDegrees:
        reference.kind === 'coin'
          ? sampleUniform(0, 360)
          : bearingDegrees + sampleUniform(-20, 20),
    },
    footprintPose: {
      center: rotatePoint({ x: 0, y: -separationMm / 2 }, bearingDegrees),
      angleDegrees: sampleUniform(0, 360),
    },
    sizeMm: { length, width },
  });
  const isInFrame = listScenePixels(scene).every(
    ({ x, y }) =>
      x >= 0 && x <= IMAGE_SIZE.width && y >= 0 && y <= IMAGE_SIZE.height,
  );
  return isInFrame ? scene : sampleScene(random, reference, tiltDegrees);
}
