/** Lights a surface with sun and sky, including cast shadows, ambient occlusion and wet highlights. */
import {
  blurField,
  calculateSmoothStep,
  createNoise,
  type Field,
  type RenderContext,
} from './field';
import type { Random } from '../../statistics/random';
import type { Material, Surface } from './substrate';

export interface Lighting {
  /** Radians. */
  azimuth: number;
  elevation: number;
  /** The sun's share of the light on a horizontal surface; the sky supplies the rest. */
  sunShare: number;
  occlusionStrength: number;
  gloss: number;
  /** How much bluer the sky is than the sun. */
  skyTint: number;
  hasCanopyShadow: boolean;
}

const SHADOW_STEP_GROWTH = 1.5;
const MAX_SHADOW_LENGTH = 0.2;

export function sampleLighting(random: Random, material: Material): Lighting {
  const isSunny = random.sampleBoolean(0.4);
  // Snow scatters light below its surface, which weakens all shading.
  const opacity = material === 'snow' ? 0.6 : 1;
  return {
    azimuth: random.sampleUniform(0, 2 * Math.PI),
    elevation: isSunny
      ? random.sampleUniform(0.35, 1.15)
      : random.sampleUniform(0.6, 1.2),
    sunShare:
      opacity *
      (isSunny
        ? random.sampleUniform(0.55, 0.9)
        : random.sampleUniform(0.1, 0.5)),
    occlusionStrength: opacity * random.sampleLogUniform(0.4, 2.8),
    gloss:
      material === 'mud' && random.sampleBoolean(0.3)
        ? random.sampleUniform(15, 110)
        : 0,
    skyTint: random.sampleUniform(
      material === 'snow' ? 0 : -0.12,
      material === 'snow' ? 0.25 : 0.1,
    ),
    hasCanopyShadow: isSunny && random.sampleBoolean(0.15),
  };
}

function calculateSunVisibility(
  context: RenderContext,
  height: Field,
  lighting: Lighting,
): Field {
  const { size, random } = context;
  const horizonSlopes = new Float32Array(height.length);
  for (
    let distance = 1.5;
    distance < size * MAX_SHADOW_LENGTH;
    distance *= SHADOW_STEP_GROWTH
  ) {
    const offsetX = Math.round(Math.cos(lighting.azimuth) * distance);
    const offsetY = Math.round(Math.sin(lighting.azimuth) * distance);
    const slopeScale = size / Math.hypot(offsetX, offsetY);
    const indexOffset = offsetY * size + offsetX;
    for (
      let y = Math.max(0, -offsetY);
      y < Math.min(size, size - offsetY);
      y++
    ) {
      const endIndex = y * size + Math.min(size, size - offsetX);
      for (
        let index = y * size + Math.max(0, -offsetX);
        index < endIndex;
        index++
      ) {
        const slope =
          (height[index + indexOffset] - height[index]) * slopeScale;
        horizonSlopes[index] = Math.max(horizonSlopes[index], slope);
      }
    }
  }
  const sunSlope = Math.tan(lighting.elevation);
  const canopy = lighting.hasCanopyShadow
    ? createNoise(context, random.sampleUniform(0.3, 1), 2)
    : null;
  const visibility = new Float32Array(height.length);
  for (let index = 0; index < visibility.length; index++) {
    visibility[index] =
      calculateSmoothStep(
        sunSlope * 1.3,
        sunSlope * 0.7,
        horizonSlopes[index],
      ) *
      (canopy ? 0.2 + 0.8 * calculateSmoothStep(-0.4, 0, canopy[index]) : 1);
  }
  return visibility;
}

/** Returns interleaved RGB. */
export function shadeSurface(
  context: RenderContext,
  { albedo, height }: Surface,
  lighting: Lighting,
): Uint8Array {
  const { size } = context;
  const { azimuth, elevation, sunShare, occlusionStrength, gloss, skyTint } =
    lighting;
  const sunX = Math.cos(azimuth) / Math.tan(elevation);
  const sunY = Math.sin(azimuth) / Math.tan(elevation);
  const sunVisibility = calculateSunVisibility(context, height, lighting);
  const nearHeight = blurField(context, height, 0.025);
  const wideHeight = blurField(context, height, 0.13);
  const nearWeight = context.random.sampleUniform(2, 22);
  const wallDarkening = context.random.sampleUniform(0, 0.35);
  const [red, green, blue] = albedo;
  const pixels = new Uint8ClampedArray(height.length * 3);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const index = y * size + x;
      const slopeX =
        ((height[x < size - 1 ? index + 1 : index] -
          height[x > 0 ? index - 1 : index]) *
          size) /
        2;
      const slopeY =
        ((height[y < size - 1 ? index + size : index] -
          height[y > 0 ? index - size : index]) *
          size) /
        2;
      const normalZ = 1 / Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY);
      const sunlight =
        sunShare *
        sunVisibility[index] *
        Math.max(0, 1 - slopeX * sunX - slopeY * sunY) *
        normalZ;
      const concavity =
        (nearHeight[index] - height[index]) * nearWeight +
        (wideHeight[index] - height[index]) * 10;
      const occlusion =
        1 +
        Math.max(
          -0.06,
          Math.max(concavity, concavity * 0.3) * occlusionStrength * 0.5,
        );
      const skylight =
        ((1 - sunShare) * (1 - wallDarkening * (1 - normalZ))) /
        (occlusion * occlusion);
      // The square root approximates the camera's gamma.
      const exposure =
        Math.sqrt(sunlight + skylight) * 0.6 + (sunlight + skylight) * 0.4;
      const blueShift =
        skyTint * (skylight / (sunlight + skylight) - (1 - sunShare));
      const mirrorX = slopeX + sunX * 0.4;
      const mirrorY = slopeY + sunY * 0.4;
      const highlight =
        (gloss * sunVisibility[index]) /
        (1 + 60 * (mirrorX * mirrorX + mirrorY * mirrorY));
      pixels[index * 3] = red[index] * exposure * (1 - blueShift) + highlight;
      pixels[index * 3 + 1] = green[index] * exposure + highlight;
      pixels[index * 3 + 2] =
        blue[index] * exposure * (1 + blueShift) + highlight;
    }
  }
  return new Uint8Array(pixels.buffer);
}
