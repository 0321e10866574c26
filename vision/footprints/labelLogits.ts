/** Pools class logits by label and applies the biases that precede temperature scaling. */
import { calculateSum } from '../statistics/vectors';
import {
  listClassNames,
  listLineage,
  NEGATIVE_CLASSES,
  type FootprintLabel,
} from './modelMetadata';

/** Training never penalizes these labels on a photo, so their raw logits are too high. */
const RENDER_ONLY_BIAS = -2.2;
/** Calling a cat a dog is the costlier error. */
const DOG_FAMILY_BIAS = -0.6;

/** Returns one logit per label, then one for no footprint. A label without forms gets -Infinity. */
export function calculateLabelLogits(
  labels: readonly FootprintLabel[],
  classLogits: ArrayLike<number>,
): number[] {
  const classNames = listClassNames(labels);
  const poolClasses = (names: readonly string[]): number =>
    Math.log(
      calculateSum(
        names.map(name => Math.exp(classLogits[classNames.indexOf(name)])),
      ),
    );
  const labelLogits = labels.map(
    ({ scientificName, forms, photoCount }) =>
      poolClasses(forms) +
      (photoCount === 0 ? RENDER_ONLY_BIAS : 0) +
      (listLineage(labels, scientificName).includes('Canidae')
        ? DOG_FAMILY_BIAS
        : 0),
  );
  return [...labelLogits, poolClasses(NEGATIVE_CLASSES)];
}
