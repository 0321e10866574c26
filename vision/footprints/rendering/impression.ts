/** Presses posed parts into a surface: pads, the hollow around them, a displaced rim and a compacted floor. */
import {
  blurField,
  calculateSmoothStep,
  createNoise,
  type RenderContext,
} from './field';
import type { PosedPart } from './partShape';
import type { Random } from '../../statistics/random';
import { stampParts, type Stamp } from './stampParts';
import type { Material, Surface } from './substrate';

/** Lengths are in foot lengths. */
export interface ImpressionStyle {
  depth: number;
  spread: number;
  wallWidth: number;
  warpAmplitude: number;
  raggedness: number;
  /** From 0 to 1: how much the substrate's firmness and level vary across the footprint. */
  unevenness: number;
  /** Depth of the foot-shaped hollow, relative to the pads. */
  hollowRatio: number;
  /** Height of displaced material, relative to the pads. */
  rimRatio: number;
  /** Amplitude of fine noise on the walls and rim, relative to the pads. */
  fineNoiseRatio: number;
  /** From 0 to 1: how much of the substrate's texture the pads flatten. */
  compaction: number;
  /** Brightness of the floor, relative to the undisturbed substrate. */
  floorBrightness: number;
}

export function sampleImpressionStyle(
  random: Random,
  material: Material,
): ImpressionStyle {
  const isSnow = material === 'snow';
  // Dust or thin snow on a hard base: the footprint shows by color rather than relief.
  const isThinLayer = random.sampleBoolean(isSnow ? 0.3 : 0.12);
  const thinLayerBrightness = isSnow
    ? random.sampleUniform(0.2, 0.75)
    : random.sampleItem([0.6, 0.7, 0.8, 1.2, 1.35]);
  return {
    depth: isThinLayer
      ? random.sampleUniform(0.01, 0.04)
      : random.sampleLogUniform(0.035, 0.2),
    spread: 0.012 + random.sampleOffset(0.036),
    wallWidth:
      material === 'mud'
        ? random.sampleLogUniform(0.014, 0.065)
        : random.sampleUniform(0.014, 0.105),
    warpAmplitude: random.sampleUniform(0.008, 0.032),
    raggedness: random.sampleLogUniform(0.003, 0.022),
    unevenness: random.sampleUniform(0.05, 0.55),
    hollowRatio: random.sampleBoolean(isSnow ? 0.75 : 0.55)
      ? random.sampleLogUniform(0.2, 1.5)
      : 0,
    rimRatio: random.sampleLogUniform(0.05, isSnow ? 0.2 : 0.9),
    fineNoiseRatio: random.sampleLogUniform(0.03, 0.3),
    compaction: random.sampleUniform(0, 0.75),
    floorBrightness: isThinLayer
      ? thinLayerBrightness
      : 0.93 + random.sampleOffset(0.22),
  };
}

function displaceSurface(
  context: RenderContext,
  { height }: Surface,
  { depth, contact }: Stamp,
  footLength: number,
  style: ImpressionStyle,
): void {
  const { random } = context;
  const { hollowRatio, rimRatio, fineNoiseRatio, compaction, unevenness } =
    style;
  const nearContact = blurField(
    context,
    contact,
    footLength * random.sampleUniform(0.03, 0.07),
  );
  const wideContact = blurField(context, nearContact, footLength * 0.1);
  const fineNoise = createNoise(
    context,
    footLength * random.sampleUniform(0.05, 0.16),
    2,
  );
  const softness = createNoise(context, footLength * 0.45, 2);
  const coarseNoise = createNoise(
    context,
    footLength * random.sampleUniform(0.2, 0.5),
    3,
  );
  const hollowEnd = random.sampleUniform(0.28, 0.65);
  const depthScale = (style.depth * footLength) / (1 + 0.3 * hollowRatio);
  for (let index = 0; index < height.length; index++) {
    const proximity =
      wideContact[index] *
      (1 +
        unevenness * 0.6 * coarseNoise[index] +
        fineNoiseRatio * fineNoise[index]);
    const hollow = calculateSmoothStep(0.14, hollowEnd, proximity);
    const disturbance =
      calculateSmoothStep(0.02, 0.2, proximity) * (1 - 0.7 * contact[index]);
    const rim =
      (nearContact[index] + 0.2) *
      disturbance *
      Math.max(0, 0.7 - coarseNoise[index]);
    const displacement =
      rim * rimRatio +
      fineNoise[index] * disturbance * fineNoiseRatio +
      coarseNoise[index] * unevenness * 0.4 * (1 - 0.6 * contact[index]) -
      (hollow * hollowRatio + depth[index]) *
        Math.max(0.1, 1 + unevenness * softness[index]);
    height[index] =
      height[index] * (1 - compaction * contact[index]) +
      displacement * depthScale;
  }
}

function compactFloor(
  context: RenderContext,
  { albedo }: Surface,
  stamp: Stamp,
  style: ImpressionStyle,
): void {
  const { compaction, floorBrightness } = style;
  const tintWeights = context.random.sampleItem([stamp.contact, stamp.depth]);
  const tintNoise = createNoise(context, 0.12, 3);
  const green = albedo[1];
  const smoothGreen = blurField(context, green, 0.06);
  for (let index = 0; index < green.length; index++) {
    if (stamp.contact[index] > 0) {
      const smoothing =
        (smoothGreen[index] - green[index]) * compaction * stamp.contact[index];
      const tintWeight = Math.min(
        1,
        tintWeights[index] *
          Math.max(0, 1 + style.unevenness * tintNoise[index]),
      );
      for (const channel of albedo) {
        channel[index] =
          (channel[index] + smoothing) *
          (1 + (floorBrightness - 1) * tintWeight);
      }
    }
  }
}

/** Modifies `surface` and returns the pad mask. `footLength` is a fraction of the image side. */
export function pressParts(
  context: RenderContext,
  surface: Surface,
  parts: readonly PosedPart[],
  footLength: number,
  style: ImpressionStyle,
): Uint8Array {
  const stamp = stampParts(context, parts, {
    spread: style.spread * footLength,
    wallWidth: Math.max(0.7 / context.size, style.wallWidth * footLength),
    roundness: context.random.sampleUniform(0.15, 1),
    warpAmplitude: style.warpAmplitude * footLength,
    raggedness: style.raggedness * footLength,
    warpWavelength: footLength * context.random.sampleUniform(0.2, 0.45),
  });
  displaceSurface(context, surface, stamp, footLength, style);
  compactFloor(context, surface, stamp, style);
  return stamp.padMask;
}
