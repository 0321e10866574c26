/** Tests the softmax, temperature, interval and calibration calculations. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { calculateCalibrationError } from '../calibrationError';
import { calculateSoftmax, fitTemperature } from '../softmax';
import { calculateMeanVector } from '../vectors';
import { calculateWilsonInterval } from '../wilsonInterval';

function assertClose(actual, expected) {
  assert.ok(
    Math.abs(actual - expected) < 0.001,
    `expected ${expected}, received ${actual}`,
  );
}

it('calculates the softmax of large logits without overflow', () => {
  assertClose(calculateSoftmax([1000 + Math.log(3), 1000])[0], 0.75);
});

it('fits the temperature at which confidence equals accuracy', () => {
  const samples = [0, 0, 0, 1].map(labelIndex => ({
    logits: [20, 0],
    labelIndex,
  }));
  assertClose(calculateSoftmax([20, 0], fitTemperature(samples))[0], 0.75);
});

it('calculates the Wilson interval of 8 successes in 10 trials', () => {
  const { lower, upper } = calculateWilsonInterval(8, 10);
  assertClose(lower, 0.4902);
  assertClose(upper, 0.9433);
});

it('does not let overconfidence in one bin cancel underconfidence in another', () => {
  const predictions = [
    { confidence: 1, isCorrect: false },
    { confidence: 0.2, isCorrect: true },
  ];
  assertClose(calculateCalibrationError(predictions), 0.9);
});

it('calculates a weighted mean of vectors', () => {
  assert.deepEqual(
    [
      ...calculateMeanVector(
        [Float32Array.of(0, 8), Float32Array.of(4, 0)],
        [3, 1],
      ),
    ],
    [1, 6],
  );
});
