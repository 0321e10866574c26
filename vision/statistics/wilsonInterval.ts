/** The Wilson score interval of a proportion. */
const Z_SCORE_95 = 1.96;

export interface Interval {
  lower: number;
  upper: number;
}

/** Returns the 95% interval for `successCount` successes in `sampleCount` trials. */
export function calculateWilsonInterval(
  successCount: number,
  sampleCount: number,
): Interval {
  if (sampleCount < 1) {
    throw new RangeError(
      `sampleCount must be at least 1, received ${sampleCount}`,
    );
  }
  const zSquared = Z_SCORE_95 ** 2;
  const failureCount = sampleCount - successCount;
  const center = (successCount + zSquared / 2) / (sampleCount + zSquared);
  const margin =
    (Z_SCORE_95 / (sampleCount + zSquared)) *
    Math.sqrt((successCount * failureCount) / sampleCount + zSquared / 4);
  return {
    lower: Math.max(0, center - margin),
    upper: Math.min(1, center + margin),
  };
}
