/** Expected calibration error. */
const BIN_COUNT = 10;

export interface ScoredPrediction {
  confidence: number;
  isCorrect: boolean;
}

/** Returns the mean gap between confidence and accuracy over ten equal-width bins, weighted by bin size. */
export function calculateCalibrationError(
  predictions: readonly ScoredPrediction[],
): number {
  const gapByBin = new Array<number>(BIN_COUNT).fill(0);
  for (const { confidence, isCorrect } of predictions) {
    const binIndex = Math.min(
      BIN_COUNT - 1,
      Math.floor(confidence * BIN_COUNT),
    );
    gapByBin[binIndex] += confidence - Number(isCorrect);
  }
  const totalGap = gapByBin.reduce((total, gap) => total + Math.abs(gap), 0);
  return totalGap / predictions.length;
}
