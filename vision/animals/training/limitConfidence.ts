/** Offsets the calibrator's log odds, within the calibration target, to reduce confident errors on untrained taxa. */
import { isTargetMet } from '../../evaluation/metrics';
import {
  type AnimalOutcome,
  createTopCalibrationMetric,
  createUntrainedErrorMetric,
} from '../animalMetrics';
import type { Calibrator } from '../calibrator';

const OFFSET_STEP = 0.1;

/** Adds `offset` to the log odds, as a hidden unit that ignores its input. */
export function addLogOddsOffset(
  calibrator: Calibrator,
  offset: number,
): Calibrator {
  const weights = new Float32Array(calibrator[0].weights.length);
  return [...calibrator, { weights, bias: 1, outputWeight: offset }];
}

/** Lowers the offset until the untrained error meets its target or the calibration error would miss its own. */
export function findLogOddsOffset(
  predictOutcomes: (offset: number) => AnimalOutcome[],
): number {
  let offset = 0;
  while (
    !isTargetMet(createUntrainedErrorMetric(predictOutcomes(offset))) &&
    isTargetMet(
      createTopCalibrationMetric(predictOutcomes(offset - OFFSET_STEP)),
    )
  ) {
    offset -= OFFSET_STEP;
  }
  return offset;
}
