/** Fits the calibrator by stochastic gradient descent on the log loss. */
import type { Random } from '../../statistics/random';
import { addScaledVector } from '../../statistics/vectors';
import {
  calculateActivation,
  calculateConfidence,
  type Calibrator,
} from '../calibrator';

const HIDDEN_UNIT_COUNT = 24;
const INITIAL_WEIGHT_LIMIT = 0.3;
const INITIAL_LEARNING_RATE = 0.004;

export interface CalibrationExample {
  evidence: Float32Array;
  isCorrect: boolean;
  /** Scales the example's gradient; about 1 on average. */
  weight: number;
}

function applyGradientStep(
  calibrator: Calibrator,
  { evidence, isCorrect, weight }: CalibrationExample,
  learningRate: number,
): void {
  const step =
    learningRate *
    weight *
    (Number(isCorrect) - calculateConfidence(calibrator, evidence));
  for (const unit of calibrator) {
    const activation = calculateActivation(unit, evidence);
    if (activation > 0) {
      addScaledVector(unit.weights, evidence, step * unit.outputWeight);
      unit.bias += step * unit.outputWeight;
      unit.outputWeight += step * activation;
    }
  }
}

export function fitCalibrator(
  examples: readonly CalibrationExample[],
  stepCount: number,
  random: Random,
): Calibrator {
  const sampleWeight = (): number => random.sampleOffset(INITIAL_WEIGHT_LIMIT);
  const calibrator = Array.from({ length: HIDDEN_UNIT_COUNT }, () => ({
    weights: examples[0].evidence.map(sampleWeight),
    bias: sampleWeight(),
    outputWeight: sampleWeight(),
  }));
  for (let step = 0; step < stepCount; step++) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - step / stepCount);
    applyGradientStep(calibrator, random.sampleItem(examples), learningRate);
  }
  return calibrator;
}
