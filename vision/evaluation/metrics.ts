/** The rows of an evaluation report. */
import {
  calculateCalibrationError,
  type ScoredPrediction,
} from '../statistics/calibrationError';
import {
  calculateWilsonInterval,
  type Interval,
} from '../statistics/wilsonInterval';

const MAX_CALIBRATION_ERROR = 0.08;

export type MetricTarget = { min: number } | { max: number };

export interface Metric {
  name: string;
  /** From 0 to 1; NaN when `sampleCount` is 0. */
  value: number;
  sampleCount: number;
  interval: Interval | null;
  target: MetricTarget | null;
}

export function isTargetMet({ value, target }: Metric): boolean {
  if (target === null) {
    return true;
  }
  return 'min' in target ? value >= target.min : value <= target.max;
}

/** Measures the proportion of `outcomes` that are true. */
export function createProportionMetric(
  name: string,
  outcomes: readonly boolean[],
  target: MetricTarget | null = null,
): Metric {
  const successCount = outcomes.filter(Boolean).length;
  const sampleCount = outcomes.length;
  return {
    name,
    value: successCount / sampleCount,
    sampleCount,
    interval:
      sampleCount > 0
        ? calculateWilsonInterval(successCount, sampleCount)
        : null,
    target,
  };
}

export function createCalibrationMetric(
  name: string,
  predictions: readonly ScoredPrediction[],
): Metric {
  return {
    name,
    value: calculateCalibrationError(predictions),
    sampleCount: predictions.length,
    interval: null,
    target: { max: MAX_CALIBRATION_ERROR },
  };
}
