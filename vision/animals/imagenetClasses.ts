/** The index ranges of ImageNet's animal, bird and insect classes. Index 0 is "background". */
import type { ClassRange } from '../pretrained/convertMobileNet';
import { calculateSoftmax } from '../statistics/softmax';
import { calculateSum } from '../statistics/vectors';

export const ANIMAL_CLASSES: ClassRange = [1, 398];
export const BIRD_CLASSES: ClassRange[] = [
  [8, 25],
  [81, 101],
  [128, 147],
];
export const INSECT_CLASSES: ClassRange[] = [[301, 327]];

/** About 97% of bird photos have a bird class within this many logits of the best animal class. */
const MAX_LOGIT_GAP = 3.5;

function findMaxLogit(logits: Float32Array, ranges: ClassRange[]): number {
  return Math.max(
    ...ranges.map(([first, last]) =>
      Math.max(...logits.subarray(first, last + 1)),
    ),
  );
}

/** Returns the log odds that the image shows an animal. */
export function calculateAnimalLogOdds(logits: Float32Array): number {
  const [first, last] = ANIMAL_CLASSES;
  const probability = calculateSum(
    calculateSoftmax(logits).slice(first, last + 1),
  );
  return Math.log(probability / Math.max(1 - probability, Number.EPSILON));
}

export function isGroupPlausible(
  logits: Float32Array,
  ranges: ClassRange[],
): boolean {
  return (
    findMaxLogit(logits, [ANIMAL_CLASSES]) - findMaxLogit(logits, ranges) <
    MAX_LOGIT_GAP
  );
}
