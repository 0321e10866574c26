/** Objects that lie on the substrate: pebbles, twigs, leaves and scale references. */
import type { DrawingPoint } from '../../../src/types/drawing';
import type { RenderContext } from './field';
import type { Color, Surface } from './substrate';

/** A line segment with a radius. Lengths are fractions of the image side. */
interface Capsule extends DrawingPoint {
  angle: number;
  halfLength: number;
  radius: number;
  thickness: number;
  color: Color;
  /** Spacing of a ruler's ticks. */
  tickSpacing?: number;
}

const DEBRIS_COLORS: Color[] = [
  [196, 178, 140],
  [70, 54, 42],
  [128, 92, 58],
  [98, 128, 62],
  [168, 164, 158],
];
const REFERENCE_COLORS: Color[] = [
  [235, 235, 232],
  [226, 200, 60],
  [44, 92, 190],
  [216, 156, 138],
  [40, 40, 44],
];

function drawCapsule(
  { size }: RenderContext,
  { albedo, height }: Surface,
  capsule: Capsule,
): void {
  const { halfLength, radius, thickness, color, tickSpacing } = capsule;
  const cosine = Math.cos(capsule.angle);
  const sine = Math.sin(capsule.angle);
  const extentX = Math.abs(cosine) * halfLength + radius + 1 / size;
  const extentY = Math.abs(sine) * halfLength + radius + 1 / size;
  const endX = Math.min(size, (capsule.x + extentX) * size);
  const endY = Math.min(size, (capsule.y + extentY) * size);
  for (
    let y = Math.max(0, Math.floor((capsule.y - extentY) * size));
    y < endY;
    y++
  ) {
    for (
      let x = Math.max(0, Math.floor((capsule.x - extentX) * size));
      x < endX;
      x++
    ) {
      const axialOffset =
        (x / size - capsule.x) * cosine + (y / size - capsule.y) * sine;
      const lateralOffset =
        (y / size - capsule.y) * cosine - (x / size - capsule.x) * sine;
      const overshoot = Math.max(0, Math.abs(axialOffset) - halfLength);
      const distance = Math.sqrt(
        overshoot * overshoot + lateralOffset * lateralOffset,
      );
      const coverage = Math.min(1, (radius - distance) * size + 0.5);
      if (coverage <= 0) {
        continue;
      }
      const index = y * size + x;
      const isTick =
        tickSpacing !== undefined &&
        distance > radius * 0.55 &&
        (axialOffset + halfLength) % tickSpacing < tickSpacing * 0.35;
      height[index] +=
        coverage * thickness * Math.sqrt(Math.max(0, 1 - distance / radius));
      for (let channel = 0; channel < 3; channel++) {
        albedo[channel][index] +=
          (color[channel] * (isTick ? 0.3 : 1) - albedo[channel][index]) *
          coverage;
      }
    }
  }
}

export function scatterPebbles(
  context: RenderContext,
  surface: Surface,
  count: number,
  maxRadius: number,
): void {
  const { random } = context;
  for (let pebbleIndex = 0; pebbleIndex < count; pebbleIndex++) {
    const radius = maxRadius * random.sampleLogUniform(0.25, 1);
    const brightness = 1.05 + random.sampleOffset(0.5);
    drawCapsule(context, surface, {
      x: random.sampleUniform(0.02, 1),
      y: random.sampleUniform(0.02, 1),
      angle: random.sampleUniform(0, Math.PI),
      halfLength: radius * random.sampleUniform(0, 0.6),
      radius,
      thickness: radius * 0.8,
      color: surface.albedo.map(channel => channel[0] * brightness),
    });
  }
}

export function scatterDebris(
  context: RenderContext,
  surface: Surface,
  count: number,
): void {
  const { random } = context;
  for (let debrisIndex = 0; debrisIndex < count; debrisIndex++) {
    const isLeaf = random.sampleBoolean(0.2);
    drawCapsule(context, surface, {
      x: random.sampleUniform(0, 1),
      y: random.sampleUniform(0, 1),
      angle: random.sampleUniform(0, Math.PI),
      halfLength: isLeaf ? 0.02 : random.sampleLogUniform(0.03, 0.3),
      radius: isLeaf
        ? random.sampleUniform(0.015, 0.045)
        : random.sampleLogUniform(0.002, 0.01),
      thickness: 0.01,
      color: random.sampleItem(DEBRIS_COLORS),
    });
  }
}

/** Draws a ruler, coin or finger at `clearance` from `center`. */
export function addScaleReference(
  context: RenderContext,
  surface: Surface,
  center: DrawingPoint,
  clearance: number,
): void {
  const { random } = context;
  const direction =
    (random.sampleIndex(4) * Math.PI) / 2 + random.sampleOffset(0.4);
  const radius = clearance * random.sampleUniform(0.2, 0.45);
  const isRuler = random.sampleBoolean(0.65);
  drawCapsule(context, surface, {
    x: center.x + Math.cos(direction) * (clearance + radius),
    y: center.y + Math.sin(direction) * (clearance + radius),
    angle: direction + Math.PI / 2,
    halfLength: clearance * (isRuler ? 3 : random.sampleIndex(2)),
    radius,
    thickness: isRuler ? 0.01 : 0.04,
    color: random.sampleItem(REFERENCE_COLORS),
    tickSpacing: isRuler ? random.sampleUniform(0.025, 0.08) : undefined,
  });
}
