/** Square scalar fields: noise, blur and interpolation. */
import { createRandom, type Random } from '../../statistics/random';

/** Row-major values of a square grid. */
export type Field = Float32Array;

/** The output resolution and random source shared by every stage of one render. */
export interface RenderContext {
  /** Side of the image in pixels. Lengths elsewhere are fractions of this side. */
  size: number;
  random: Random;
}

const LATTICE_SIZE = 512;
const latticeRandom = createRandom(0);
const NOISE_LATTICE = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () =>
  latticeRandom.sampleOffset(1.7),
);

/** Hermite interpolation from 0 at `start` to 1 at `end`. */
export function calculateSmoothStep(
  start: number,
  end: number,
  value: number,
): number {
  const progress = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return progress * progress * (3 - 2 * progress);
}

function addNoiseOctave(
  { size, random }: RenderContext,
  field: Field,
  wavelength: number,
  amplitude: number,
): void {
  const step = Math.min(1, 1 / (wavelength * size));
  const originX = random.sampleUniform(0, LATTICE_SIZE);
  const originY = random.sampleUniform(0, LATTICE_SIZE);
  const interpolateRow = (latticeY: number, row: Field): void => {
    const rowStart = (latticeY % LATTICE_SIZE) * LATTICE_SIZE;
    for (let x = 0; x < size; x++) {
      const position = originX + x * step;
      const cell = Math.floor(position);
      const left = NOISE_LATTICE[rowStart + (cell % LATTICE_SIZE)];
      const right = NOISE_LATTICE[rowStart + ((cell + 1) % LATTICE_SIZE)];
      row[x] =
        amplitude *
        (left + (right - left) * calculateSmoothStep(0, 1, position - cell));
    }
  };
  let upperRow = new Float32Array(size);
  let lowerRow = new Float32Array(size);
  let lowerRowIndex = Math.floor(originY);
  interpolateRow(lowerRowIndex, lowerRow);
  for (let y = 0; y < size; y++) {
    const position = originY + y * step;
    if (position >= lowerRowIndex) {
      [upperRow, lowerRow] = [lowerRow, upperRow];
      interpolateRow(++lowerRowIndex, lowerRow);
    }
    const weight = calculateSmoothStep(0, 1, position % 1);
    for (let x = 0; x < size; x++) {
      field[y * size + x] += upperRow[x] + (lowerRow[x] - upperRow[x]) * weight;
    }
  }
}

/** Value noise, mostly from -1 to 1. Each octave has 0.45 of the previous wavelength. */
export function createNoise(
  context: RenderContext,
  wavelength: number,
  octaveCount = 1,
): Field {
  const field = new Float32Array(context.size ** 2);
  for (let octave = 0; octave < octaveCount; octave++) {
    addNoiseOctave(context, field, wavelength * 0.45 ** octave, 0.55 ** octave);
  }
  return field;
}

/** A separable exponential blur, whose cost does not depend on `radius`. */
export function blurField(
  { size }: RenderContext,
  field: Field,
  radius: number,
): Field {
  const decay = Math.exp(-Math.SQRT2 / (radius * size));
  const blurred = field.slice();
  const lastIndex = blurred.length - 1;
  for (let index = size; index <= lastIndex; index++) {
    blurred[index] += decay * (blurred[index - size] - blurred[index]);
  }
  for (let index = lastIndex - size; index >= 0; index--) {
    blurred[index] += decay * (blurred[index + size] - blurred[index]);
  }
  for (let x = 1; x < size; x++) {
    for (let index = x; index <= lastIndex; index += size) {
      blurred[index] += decay * (blurred[index - 1] - blurred[index]);
    }
  }
  for (let x = size - 2; x >= 0; x--) {
    for (let index = x; index <= lastIndex; index += size) {
      blurred[index] += decay * (blurred[index + 1] - blurred[index]);
    }
  }
  return blurred;
}
