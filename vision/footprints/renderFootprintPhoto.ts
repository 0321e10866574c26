/** Renders a clear, photo-like JPEG of a footprint form on procedural substrate, for tests and screenshots. */
import path from 'node:path';
import sharp from 'sharp';
import { scatterPebbles } from './rendering/clutter';
import { loadFootShapes } from './rendering/footShapes';
import { pressParts, type ImpressionStyle } from './rendering/impression';
import { poseFoot } from './rendering/poseFoot';
import { createRandom } from '../statistics/random';
import { frameArrangement, type Framing } from './rendering/renderScene';
import { shadeSurface, type Lighting } from './rendering/shadeSurface';
import { createProceduralSurface, type Material } from './rendering/substrate';

interface FootprintPhotoOptions {
  seed?: number;
  material?: Material;
  /** Side of the square photo in pixels. */
  size?: number;
  framing?: Partial<Framing>;
}

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');
const DEFAULT_FRAMING: Framing = { x: 0.5, y: 0.5, side: 0.55, angle: 0 };
const PEBBLE_COUNT = 260;

const CLEAR_IMPRESSION: ImpressionStyle = {
  depth: 0.085,
  spread: 0.008,
  wallWidth: 0.036,
  warpAmplitude: 0.01,
  raggedness: 0.005,
  unevenness: 0.25,
  hollowRatio: 0.3,
  rimRatio: 0.4,
  fineNoiseRatio: 0.08,
  compaction: 0.4,
  floorBrightness: 0.88,
};

const HAZY_SUNLIGHT: Lighting = {
  azimuth: -2.2,
  elevation: 0.75,
  sunShare: 0.55,
  occlusionStrength: 0.9,
  gloss: 0,
  skyTint: 0.03,
  hasCanopyShadow: false,
};

export async function renderFootprintPhoto(
  formKey: string,
  {
    seed = 1,
    material = 'sand',
    size = 640,
    framing,
  }: FootprintPhotoOptions = {},
): Promise<Buffer> {
  const random = createRandom(seed);
  const context = { size, random };
  const subject = poseFoot(
    random,
    loadFootShapes(CONTENT_DIRECTORY, formKey).front,
  );
  const { parts, footLength } = frameArrangement(
    random,
    { subject, neighbors: [] },
    { ...DEFAULT_FRAMING, ...framing },
  );
  const surface = createProceduralSurface(context, material);
  scatterPebbles(
    context,
    surface,
    material === 'snow' ? 0 : PEBBLE_COUNT,
    0.007,
  );
  pressParts(context, surface, parts, footLength, CLEAR_IMPRESSION);
  return sharp(shadeSurface(context, surface, HAZY_SUNLIGHT), {
    raw: { width: size, height: size, channels: 3 },
  })
    .jpeg({ quality: 85 })
    .toBuffer();
}
