/** A network with one hidden layer that maps a taxon's evidence vector to the probability that it is correct. */
import { calculateDotProduct } from '../statistics/vectors';

export interface HiddenUnit {
  weights: Float32Array;
  bias: number;
  outputWeight: number;
}

export type Calibrator = HiddenUnit[];

export function calculateActivation(
  unit: HiddenUnit,
  evidence: Float32Array,
): number {
  return Math.max(0, calculateDotProduct(unit.weights, evidence) + unit.bias);
}

export function calculateConfidence(
  calibrator: Calibrator,
  evidence: Float32Array,
): number {
  let logOdds = 0;
  for (const unit of calibrator) {
    logOdds += unit.outputWeight * calculateActivation(unit, evidence);
  }
  return 1 / (1 + Math.exp(-logOdds));
}
