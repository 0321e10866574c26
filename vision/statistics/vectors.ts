/** Arithmetic on vectors. */
export function calculateSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Multiplies the leading `length` elements. */
export function calculateDotProduct(
  first: Float32Array,
  second: Float32Array,
  length = first.length,
): number {
  let total = 0;
  for (let index = 0; index < length; index++) {
    total += first[index] * second[index];
  }
  return total;
}

/** Adds `factor * source` to `target` in place. */
export function addScaledVector(
  target: Float32Array,
  source: Float32Array,
  factor: number,
): void {
  for (let index = 0; index < target.length; index++) {
    target[index] += factor * source[index];
  }
}

export function calculateMeanVector(
  vectors: readonly Float32Array[],
  weights: readonly number[] = vectors.map(() => 1),
): Float32Array {
  const totalWeight = calculateSum(weights);
  const mean = new Float32Array(vectors[0].length);
  vectors.forEach((vector, index) =>
    addScaledVector(mean, vector, weights[index] / totalWeight),
  );
  return mean;
}
