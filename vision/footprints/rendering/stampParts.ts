/** Rasterizes posed parts into a depth field, a contact field and the pad mask that training predicts. */
import type { FootprintPartKind } from '../../../src/types/drawing';
import {
  calculateSmoothStep,
  createNoise,
  type Field,
  type RenderContext,
} from './field';
import {
  calculatePartBounds,
  sampleDistance,
  type PosedPart,
} from './partShape';
import { calculateDeterminant, invertTransform } from './transform';

/** Lengths are fractions of the image side. */
interface StampStyle {
  /** How far the mark spreads beyond the drawn outline. */
  spread: number;
  wallWidth: number;
  /** From 0 for a flat floor to 1 for a bowl. */
  roundness: number;
  warpAmplitude: number;
  warpWavelength: number;
  /** Amplitude of the grain-sized notches in each outline. */
  raggedness: number;
}

export interface Stamp {
  depth: Field;
  /** From 0 to 1: how firmly a part pressed on each pixel. */
  contact: Field;
  /** 0 for no pad, 1 for a digit, 2 for a palm and 3 for a claw. */
  padMask: Uint8Array;
}

const MASK_VALUE_BY_KIND: Record<FootprintPartKind, number> = {
  fur: 0,
  web: 0,
  toe: 1,
  hoof: 1,
  dewclaw: 1,
  hallux: 1,
  sole: 2,
  heel: 2,
  pad: 2,
  crease: 2,
  claw: 3,
};

export function stampParts(
  context: RenderContext,
  parts: readonly PosedPart[],
  style: StampStyle,
): Stamp {
  const { size, random } = context;
  const { roundness, warpAmplitude, raggedness } = style;
  const depth = new Float32Array(size * size);
  const contact = new Float32Array(size * size);
  const padMask = new Uint8Array(size * size);
  const warpX = createNoise(context, style.warpWavelength, 2);
  const warpY = createNoise(context, style.warpWavelength, 2);
  const edgeNoise = createNoise(context, style.warpWavelength * 0.25, 2);

  for (const part of parts) {
    const { shape, transform } = part;
    const scale = Math.sqrt(Math.abs(calculateDeterminant(transform)));
    // A part narrower than a pixel, such as a claw, spreads until it is visible.
    const spread = Math.max(
      style.spread,
      0.9 / size - shape.innerRadius * scale,
    );
    const radius = shape.innerRadius * scale + spread;
    const wallWidth = Math.min(
      style.wallWidth * random.sampleLogUniform(0.7, 1.4),
      radius * 1.3,
    );
    // Each floor slopes, and a digit digs in most at its tip.
    const slopeX = random.sampleOffset(2) / shape.gridBox.width;
    const slopeY =
      (random.sampleOffset(2) - (shape.center.y < 0 ? 1 : 0)) /
      shape.gridBox.height;
    const maskValue = MASK_VALUE_BY_KIND[shape.kind];
    const pressure = Math.min(1, part.depth * 1.2);
    const { origin, xAxis, yAxis } = invertTransform(transform);
    const bounds = calculatePartBounds(
      [part],
      spread + wallWidth + raggedness + 1.5 * warpAmplitude,
    );
    const endX = Math.min(size, (bounds.x + bounds.width) * size);
    const endY = Math.min(size, (bounds.y + bounds.height) * size);
    for (let y = Math.max(0, Math.floor(bounds.y * size)); y < endY; y++) {
      for (let x = Math.max(0, Math.floor(bounds.x * size)); x < endX; x++) {
        const index = y * size + x;
        const imageX = (x + 0.5) / size + warpX[index] * warpAmplitude;
        const imageY = (y + 0.5) / size + warpY[index] * warpAmplitude;
        const shapeX = origin.x + imageX * xAxis.x + imageY * yAxis.x;
        const shapeY = origin.y + imageX * xAxis.y + imageY * yAxis.y;
        const inset =
          spread +
          edgeNoise[index] * raggedness -
          sampleDistance(shape, shapeX, shapeY) * scale;
        if (inset <= -wallWidth) {
          continue;
        }
        const coverage = calculateSmoothStep(-wallWidth, wallWidth, inset);
        const centerDistance = Math.max(
          0,
          1 - (inset + wallWidth) / (radius + wallWidth),
        );
        const profile =
          coverage * (1 - roundness * centerDistance * centerDistance);
        const depthFactor =
          1 +
          (shapeX - shape.center.x) * slopeX +
          (shapeY - shape.center.y) * slopeY;
        depth[index] = Math.max(
          depth[index],
          profile * depthFactor * part.depth,
        );
        contact[index] = Math.max(contact[index], coverage * pressure);
        if (inset > 0 && maskValue > 0) {
          padMask[index] = maskValue;
        }
      }
    }
  }
  return { depth, contact, padMask };
}
