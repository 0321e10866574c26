/** Renders a ruler scene as a JPEG: a canine footprint of exact size in sand, beside its reference. */
import sharp from 'sharp';
import coyoteForm from '../../content/drawings/footprints/coyote.json';
import { createFootDrawing } from '../../src/domain/drawing/footDrawing';
import { convertOutlineToPolygon } from '../../src/domain/drawing/outline';
import { footprintPartSchema } from '../../src/types/drawing';
import { createRandom } from '../../vision/statistics/random';
import { IMAGE_SIZE, rotatePoint, type Point } from './pinholeCamera';
import { CARD_CORNERS, projectShape, type RulerScene } from './rulerScenes';

const CARD_CORNER_RADIUS_MM = 3.18;
const SAND_COLOR = [190, 165, 125];
const SAND_TEXTURE = { width: 300, height: 400, channels: 3 } as const;

function createArc(
  center: Point,
  radius: number,
  startDegrees: number,
  spanDegrees: number,
): Point[] {
  return Array.from({ length: 49 }, (_, index) => {
    const { x, y } = rotatePoint(
      { x: radius, y: 0 },
      startDegrees + (spanDegrees * index) / 48,
    );
    return { x: center.x + x, y: center.y + y };
  });
}

function createCardOutline(): Point[] {
  const insetCoordinate = (value: number) =>
    value - Math.sign(value) * CARD_CORNER_RADIUS_MM;
  return CARD_CORNERS.flatMap(({ x, y }, index) =>
    createArc(
      { x: insetCoordinate(x), y: insetCoordinate(y) },
      CARD_CORNER_RADIUS_MM,
      90 * index,
      90,
    ),
  );
}

function createFootprintOutlines({ sizeMm }: RulerScene): Point[][] {
  const { parts, measuredBox } = createFootDrawing(
    footprintPartSchema.array().parse(coyoteForm.front),
  );
  return parts.map(({ outline }) =>
    convertOutlineToPolygon(outline).map(({ x, y }) => ({
      x: ((x - measuredBox.x) / measuredBox.width - 0.5) * sizeMm.width,
      y: ((y - measuredBox.y) / measuredBox.height - 0.5) * sizeMm.length,
    })),
  );
}

function formatPolygon(pixels: Point[], fill: string): string {
  const points = pixels.map(({ x, y }) => `${x},${y}`).join(' ');
  return `<polygon points="${points}" fill="${fill}"/>`;
}

function createSandPixels(): Uint8Array {
  const random = createRandom(1);
  return Uint8Array.from(
    Array.from({ length: SAND_TEXTURE.width * SAND_TEXTURE.height }).flatMap(
      () => {
        const brightness = 1 + random.sampleOffset(0.2);
        return SAND_COLOR.map(channel => channel * brightness);
      },
    ),
  );
}

export function renderRulerScene(scene: RulerScene): Promise<Buffer> {
  const { camera, reference, referencePose, footprintPose } = scene;
  const isCoin = reference.kind === 'coin';
  const referenceOutline = isCoin
    ? createArc({ x: 0, y: 0 }, reference.lengthMm / 2, 0, 360)
    : createCardOutline();
  const polygons = [
    ...createFootprintOutlines(scene).map(outline =>
      formatPolygon(projectShape(outline, footprintPose, camera), '#2E1F0FAA'),
    ),
    formatPolygon(
      projectShape(referenceOutline, referencePose, camera),
      isCoin ? '#E4E7EB' : '#27548A',
    ),
  ];
  const { width, height } = IMAGE_SIZE;
  const svg = `<svg width="${width}" height="${height}">${polygons.join(
    '',
  )}</svg>`;
  return sharp(createSandPixels(), { raw: SAND_TEXTURE })
    .resize(width, height)
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
}
