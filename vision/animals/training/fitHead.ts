/** Fits the linear head by regularized linear discriminant analysis. */
import {
  calculateDotProduct,
  calculateMeanVector,
} from '../../statistics/vectors';
import { getQuantizationScale, type HeadClass } from '../animalModel';
import type { TrainingSample } from './extractSamples';
import {
  calculateGramMatrix,
  factorizeMatrix,
  solveLinearSystem,
} from './linearAlgebra';

/** The multiple of each feature's total variance that is added to the within-class covariance. */
const REGULARIZATION = 1.5;
const MIN_VARIANCE = 1e-4;
/** The weight of a simulated distant photo, whose crop sometimes misses the animal. */
const SIMULATED_WEIGHT = 0.3;

function subtractVectors(
  first: Float32Array,
  second: Float32Array,
): Float32Array {
  return first.map((value, index) => value - second[index]);
}

function summarizeClass(members: readonly TrainingSample[]): {
  mean: Float32Array;
  residuals: Float32Array[];
} {
  const inputs = members.map(member => member.embedding.map(Math.sqrt));
  const weights = members.map(member =>
    member.isSimulated ? SIMULATED_WEIGHT : 1,
  );
  const mean = calculateMeanVector(inputs, weights);
  const residuals = inputs.map((input, index) =>
    subtractVectors(input, mean).map(
      value => value * Math.sqrt(weights[index]),
    ),
  );
  return { mean, residuals };
}

/** The classes are in order of first appearance in `samples`. */
export async function fitHead(
  samples: readonly TrainingSample[],
): Promise<HeadClass[]> {
  const inputs = samples.map(sample => sample.embedding.map(Math.sqrt));
  const overallMean = calculateMeanVector(inputs);
  const variances = calculateMeanVector(
    inputs.map(input =>
      input.map((value, index) => (value - overallMean[index]) ** 2),
    ),
  );
  const classNames = new Set(samples.map(sample => sample.scientificName));
  const classes = [...classNames].map(scientificName => ({
    scientificName,
    ...summarizeClass(
      samples.filter(sample => sample.scientificName === scientificName),
    ),
  }));
  const scatter = await calculateGramMatrix(
    classes.flatMap(({ residuals }) => residuals),
  );
  const covariance = scatter.map(row =>
    row.map(value => value / samples.length),
  );
  covariance.forEach((row, index) => {
    row[index] += REGULARIZATION * variances[index] + MIN_VARIANCE;
  });
  const factor = factorizeMatrix(covariance);

  return classes.map(({ scientificName, mean }) => {
    const offset = subtractVectors(mean, overallMean);
    const solution = solveLinearSystem(factor, offset);
    // Rounding to the stored precision first lets the bias absorb the rounding error.
    const scale = getQuantizationScale(solution);
    const weights = solution.map(weight => Math.round(weight / scale) * scale);
    const typicalScore = calculateDotProduct(weights, offset) / 2;
    const bias = -calculateDotProduct(weights, overallMean) - typicalScore;
    return { scientificName, weights, bias, typicalScore };
  });
}

export function applyTemperature(
  head: readonly HeadClass[],
  temperature: number,
): HeadClass[] {
  return head.map(({ scientificName, weights, bias, typicalScore }) => ({
    scientificName,
    weights: weights.map(weight => weight / temperature),
    bias: bias / temperature,
    typicalScore: typicalScore / temperature,
  }));
}
