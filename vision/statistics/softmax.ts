/** Softmax and temperature scaling. */
import { calculateSum } from './vectors';

const MIN_TEMPERATURE = 0.01;
const MAX_TEMPERATURE = 1000;
const SEARCH_ITERATION_COUNT = 30;

export interface LabeledLogits {
  logits: ArrayLike<number>;
  labelIndex: number;
}

export function calculateSoftmax(
  logits: ArrayLike<number>,
  temperature = 1,
): number[] {
  const values = Array.from(logits);
  const maxLogit = Math.max(...values);
  const weights = values.map(logit =>
    Math.exp((logit - maxLogit) / temperature),
  );
  const totalWeight = calculateSum(weights);
  return weights.map(weight => weight / totalWeight);
}

function calculateLogLoss(
  samples: readonly LabeledLogits[],
  temperature: number,
): number {
  return samples.reduce((loss, { logits, labelIndex }) => {
    const probability = calculateSoftmax(logits, temperature)[labelIndex];
    return loss - Math.log(Math.max(probability, Number.MIN_VALUE));
  }, 0);
}

/** Finds the temperature with the least log loss on held-out `samples`, by ternary search on its logarithm. */
export function fitTemperature(samples: readonly LabeledLogits[]): number {
  let lowerBound = Math.log(MIN_TEMPERATURE);
  let upperBound = Math.log(MAX_TEMPERATURE);
  for (let iteration = 0; iteration < SEARCH_ITERATION_COUNT; iteration++) {
    const step = (upperBound - lowerBound) / 3;
    const lowerLoss = calculateLogLoss(samples, Math.exp(lowerBound + step));
    const upperLoss = calculateLogLoss(samples, Math.exp(upperBound - step));
    if (lowerLoss < upperLoss) {
      upperBound -= step;
    } else {
      lowerBound += step;
    }
  }
  return Math.exp((lowerBound + upperBound) / 2);
}
