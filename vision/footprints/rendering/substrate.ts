/** Undisturbed mud, sand or snow: procedural, or textured with a patch of a photo. */
import {
  calculateSmoothStep,
  createNoise,
  type Field,
  type RenderContext,
} from './field';

export const MATERIALS = ['mud', 'sand', 'snow'] as const;
export type Material = (typeof MATERIALS)[number];

/** Red, green and blue, from 0 to 255. */
export type Color = readonly number[];

export interface Surface {
  material: Material;
  /** One field per color channel, from 0 to 255. */
  albedo: Field[];
  /** In fractions of the image side. */
  height: Field;
}

const COLORS_BY_MATERIAL: Record<Material, Color[]> = {
  mud: [
    [112, 98, 82],
    [128, 124, 118],
    [84, 78, 74],
    [146, 116, 82],
    [138, 104, 90],
  ],
  sand: [
    [190, 166, 130],
    [156, 150, 142],
    [188, 128, 82],
    [204, 186, 164],
    [160, 134, 92],
  ],
  snow: [
    [206, 208, 214],
    [136, 162, 212],
    [172, 174, 184],
    [182, 200, 222],
  ],
};

function addCracks(context: RenderContext, { height, albedo }: Surface): void {
  const { random } = context;
  const paths = createNoise(context, random.sampleUniform(0.25, 0.6), 3);
  const openings = createNoise(context, 0.3);
  const width = random.sampleUniform(0.03, 0.08);
  for (let index = 0; index < height.length; index++) {
    const crack =
      calculateSmoothStep(width, 0, Math.abs(paths[index])) *
      calculateSmoothStep(-0.3, 0.5, openings[index]);
    height[index] -= crack * 0.012;
    for (const channel of albedo) {
      channel[index] *= 1 - crack * 0.4;
    }
  }
}

export function createProceduralSurface(
  context: RenderContext,
  material: Material,
): Surface {
  const { random, size } = context;
  const firstColor = random.sampleItem(COLORS_BY_MATERIAL[material]);
  const secondColor = random.sampleItem(COLORS_BY_MATERIAL[material]);
  const colorMix = random.sampleUniform(0, 1);
  const contrast =
    random.sampleLogUniform(0.3, 1.5) * (material === 'snow' ? 0.25 : 1);
  const grainWavelength = random.sampleUniform(1, 2.4) / size;
  const grain = createNoise(context, grainWavelength);
  const grainContrast = contrast * (material === 'sand' ? 0.13 : 0.06);
  const albedoNoise = createNoise(context, random.sampleUniform(0.15, 0.6), 3);
  const albedo = firstColor.map((value, channel) => {
    const meanValue = value + (secondColor[channel] - value) * colorMix;
    const field = new Float32Array(grain.length);
    for (let index = 0; index < field.length; index++) {
      field[index] =
        meanValue *
        (1 +
          grain[index] * grainContrast +
          albedoNoise[index] * contrast * 0.06);
    }
    return field;
  });
  const height = createNoise(
    context,
    random.sampleUniform(0.15, 0.4),
    Math.round(Math.log2(size)) - 3,
  );
  const relief = random.sampleLogUniform(0.002, 0.016);
  for (let index = 0; index < height.length; index++) {
    height[index] =
      height[index] * relief +
      grain[index] * grainWavelength * grainContrast * 1.5;
  }
  const surface = { material, albedo, height };
  if (material === 'mud' && random.sampleBoolean(0.3)) {
    addCracks(context, surface);
  }
  return surface;
}

/** `pixels` is an RGB patch with `context.size` pixels per side. */
export function createPhotoSurface(
  { size, random }: RenderContext,
  pixels: Uint8Array,
): Surface {
  const pixelCount = size * size;
  const meanColor = [0, 0, 0];
  const isTransposed = random.sampleBoolean(0.5);
  const isReversed = random.sampleBoolean(0.5);
  const albedo = meanColor.map((_value, channel) => {
    const field = new Float32Array(pixelCount);
    for (let y = 0; y < size; y++) {
      for (let x = 0; x < size; x++) {
        field[y * size + x] =
          pixels[(isTransposed ? x * size + y : y * size + x) * 3 + channel];
      }
      meanColor[channel] += field[y * size + y] / size;
    }
    return isReversed ? field.reverse() : field;
  });
  const [red, , blue] = meanColor;
  const isSnow = blue > 150 && blue >= red;
  return {
    material: isSnow ? 'snow' : random.sampleItem(['mud', 'sand'] as const),
    albedo,
    height: new Float32Array(pixelCount),
  };
}
