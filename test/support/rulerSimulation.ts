/** Measures seeded pinhole-camera scenes with the ruler, and summarizes the errors. */
import { mean, median } from 'd3-array';
import { measureFootprint } from '../../src/domain/ruler/measureFootprint';
import type {
  InputMethod,
  Mark,
  MarkRole,
  RulerReference,
} from '../../src/types/ruler';
import { createRandom, type Random } from '../../vision/statistics/random';
import { createTestMarks } from '../factories/rulerMarks';
import { IMAGE_SIZE, type Point } from './pinholeCamera';
import { sampleScene } from './rulerScenes';

export interface SimulationOptions {
  /** By default, each scene has a random tilt from 0° to 30°. */
  tiltDegrees?: number;
  isTiltKnown?: boolean;
  inputMethod?: InputMethod;
  zoom?: number;
  sceneCount?: number;
  seed?: number;
}

interface AccuracySummary {
  medianErrorMm: number;
  medianUncertaintyMm: number;
  /** The fraction of readings whose uncertainty interval holds the true size. */
  coverage: number;
}

const DEVIATION_POINTS = { tap: 3, magnifier: 0.5 };
const SCREEN_WIDTH_POINTS = 390;

/** The Box-Muller transform. */
function sampleNormal(random: Random, deviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - random.sampleUniform(0, 1)));
  return deviation * radius * Math.cos(random.sampleUniform(0, 2 * Math.PI));
}

function sampleMarks(
  random: Random,
  pixels: Record<MarkRole, Point[]>,
  { inputMethod = 'magnifier', zoom = 1 }: SimulationOptions,
): Mark[] {
  const pointsPerPixel = (zoom * SCREEN_WIDTH_POINTS) / IMAGE_SIZE.width;
  const deviationPx = DEVIATION_POINTS[inputMethod] / pointsPerPixel;
  return createTestMarks(pixels, inputMethod, pointsPerPixel).map(mark => ({
    ...mark,
    x: mark.x + sampleNormal(random, deviationPx),
    y: mark.y + sampleNormal(random, deviationPx),
  }));
}

/** Scores the rounded values that the screen shows. A missing reading counts as an infinite error. */
export function simulateAccuracy(
  reference: RulerReference,
  options: SimulationOptions = {},
): AccuracySummary {
  const { isTiltKnown = true, sceneCount = 2000, seed = 1 } = options;
  const random = createRandom(seed);
  const results = Array.from({ length: sceneCount }).flatMap(() => {
    const tiltDegrees = options.tiltDegrees ?? random.sampleUniform(0, 30);
    const scene = sampleScene(random, reference, tiltDegrees);
    const sensorTiltDegrees = Math.round(
      Math.abs(tiltDegrees + sampleNormal(random, 1)),
    );
    const measurement = measureFootprint(
      sampleMarks(random, scene.pixels, options),
      {
        reference,
        photoSize: IMAGE_SIZE,
        tiltDegrees: isTiltKnown ? sensorTiltDegrees : undefined,
      },
    );
    return (['length', 'width'] as const).map(dimensionName => {
      const { valueMm = Infinity, uncertaintyMm = 0 } =
        measurement[dimensionName] ?? {};
      return {
        errorMm: Math.abs(valueMm - scene.sizeMm[dimensionName]),
        uncertaintyMm,
      };
    });
  });
  return {
    medianErrorMm: median(results, result => result.errorMm)!,
    medianUncertaintyMm: median(results, result => result.uncertaintyMm)!,
    coverage: mean(results, result =>
      Number(result.errorMm <= result.uncertaintyMm),
    )!,
  };
}
