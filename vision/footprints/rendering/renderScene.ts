/** Renders one random training scene: an arrangement of marks, a substrate, clutter and light. */
import type { DrawingPoint } from '../../../src/types/drawing';
import type { Arrangement } from './arrangeFeet';
import { addScaleReference, scatterDebris, scatterPebbles } from './clutter';
import { blurField, type RenderContext } from './field';
import { pressParts, sampleImpressionStyle } from './impression';
import {
  calculateBoxCenter,
  calculatePartBounds,
  transformParts,
  type PosedPart,
} from './partShape';
import type { Random } from '../../statistics/random';
import { sampleLighting, shadeSurface } from './shadeSurface';
import {
  createPhotoSurface,
  createProceduralSurface,
  MATERIALS,
  type Surface,
} from './substrate';
import { composeTransforms, createTransform } from './transform';

/** The subject's center and long side in fractions of the image side, and its heading in radians. */
export interface Framing extends DrawingPoint {
  side: number;
  angle: number;
}

interface Scene {
  /** Interleaved RGB. */
  pixels: Uint8Array;
  padMask: Uint8Array;
}

const PHOTO_SUBSTRATE_PROBABILITY = 0.75;
const UNIT_BOX = { x: -0.5, y: -0.5, width: 1, height: 1 };

/** Applies a random mirror image and camera tilt, then fits the subject to `framing`. */
export function frameArrangement(
  random: Random,
  { subject, neighbors }: Arrangement,
  framing: Framing,
): { parts: PosedPart[]; footLength: number } {
  const tiltAxis = random.sampleUniform(0, Math.PI);
  const view = composeTransforms(
    createTransform({
      angle: tiltAxis,
      scaleY: 1 - Math.abs(random.sampleOffset(0.28)),
    }),
    createTransform({
      angle: framing.angle - tiltAxis,
      scaleX: random.sampleItem([-1, 1]),
    }),
  );
  const bounds =
    subject.length > 0
      ? calculatePartBounds(transformParts(subject, view))
      : UNIT_BOX;
  const center = calculateBoxCenter(bounds);
  const footLength = framing.side / Math.max(bounds.width, bounds.height);
  const fit = createTransform({
    x: framing.x - center.x * footLength,
    y: framing.y - center.y * footLength,
    scaleX: footLength,
    scaleY: footLength,
  });
  return {
    parts: transformParts(
      [...neighbors, ...subject],
      composeTransforms(fit, view),
    ),
    footLength,
  };
}

/** Mean relative brightness difference between pixels two columns apart. */
function measureRoughness({ albedo: [, green] }: Surface): number {
  let totalDifference = 0;
  let totalBrightness = 1;
  for (let index = 2; index < green.length; index += 7) {
    totalDifference += Math.abs(green[index] - green[index - 2]);
    totalBrightness += green[index];
  }
  return totalDifference / totalBrightness;
}

function sampleSurface(
  context: RenderContext,
  substratePatches: readonly Uint8Array[],
): Surface {
  const { random } = context;
  return substratePatches.length > 0 &&
    random.sampleBoolean(PHOTO_SUBSTRATE_PROBABILITY)
    ? createPhotoSurface(context, random.sampleItem(substratePatches))
    : createProceduralSurface(context, random.sampleItem(MATERIALS));
}

export function renderScene(
  context: RenderContext,
  arrangement: Arrangement,
  framing: Framing,
  substratePatches: readonly Uint8Array[],
): Scene {
  const { random } = context;
  const { parts, footLength } = frameArrangement(random, arrangement, framing);
  const isGroup = footLength < framing.side * 0.45;
  // The small footprints of a group show only on a smooth substrate, so it takes the smoothest of three.
  const [surface] = Array.from({ length: isGroup ? 3 : 1 }, () =>
    sampleSurface(context, substratePatches),
  ).sort((first, second) => measureRoughness(first) - measureRoughness(second));
  const style = sampleImpressionStyle(random, surface.material);
  // A rough substrate needs a deeper impression for the footprint to be visible.
  style.depth = Math.max(
    style.depth,
    Math.min(0.12, measureRoughness(surface) * 0.6),
  );
  if (isGroup && random.sampleBoolean(0.75)) {
    // The feet of a bounding animal often sink in whole and show no pads.
    style.spread = random.sampleUniform(0.04, 0.14);
    style.depth = random.sampleUniform(0.15, 0.45);
    style.wallWidth = random.sampleUniform(0.06, 0.15);
    style.floorBrightness = Math.min(0.9, style.floorBrightness);
  }
  const padMask = pressParts(context, surface, parts, footLength, style);
  if (random.sampleBoolean(0.2)) {
    scatterPebbles(
      context,
      surface,
      random.sampleLogUniform(3, 80),
      random.sampleUniform(0.01, 0.035),
    );
  }
  if (random.sampleBoolean(0.2)) {
    scatterDebris(context, surface, random.sampleLogUniform(1, 8));
  }
  if (random.sampleBoolean(0.15)) {
    addScaleReference(
      context,
      surface,
      framing,
      framing.side * random.sampleUniform(0.48, 0.75),
    );
  }
  if (random.sampleBoolean(surface.material === 'snow' ? 0.35 : 0.1)) {
    // Thawing, wind or a distant camera softens every edge.
    const radius = framing.side * random.sampleUniform(0.012, 0.035);
    surface.height = blurField(context, surface.height, radius);
    surface.albedo = surface.albedo.map(channel =>
      blurField(context, channel, radius),
    );
  }
  return {
    pixels: shadeSurface(
      context,
      surface,
      sampleLighting(random, surface.material),
    ),
    padMask,
  };
}
