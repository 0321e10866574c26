/** Compares each answered trait of a query with one foot of a species. */
import type {
  FootprintQuery,
  FootprintTrait,
  FootRecord,
} from '../../types/footprint';
import type { Gait } from '../../types/observation';
import { calculateTolerance, compareSize } from './sizeLikelihood';
import {
  getClawLikelihood,
  getGaitLikelihood,
  getShapeLikelihood,
  getToeCountLikelihood,
  MIN_MATCH_LIKELIHOOD,
} from './traitLikelihood';

export interface TraitComparison {
  trait: FootprintTrait;
  likelihood: number;
  isMatch: boolean;
}

function createComparison(
  trait: FootprintTrait,
  likelihood: number,
): TraitComparison {
  return { trait, likelihood, isMatch: likelihood >= MIN_MATCH_LIKELIHOOD };
}

function compareDimension(
  foot: FootRecord,
  trait: 'length' | 'width',
  measuredMm: number,
  query: FootprintQuery,
): TraitComparison {
  const tolerance = calculateTolerance(measuredMm, query);
  const size = compareSize(foot[trait], measuredMm, tolerance);
  return {
    trait,
    likelihood: size.likelihood,
    isMatch: size.isWithinTolerance,
  };
}

export function compareFoot(
  foot: FootRecord,
  usualGait: Gait,
  query: FootprintQuery,
): TraitComparison[] {
  const { shape, toeCount, hasClaws, lengthMm, widthMm, gait } = query;
  const comparisons: TraitComparison[] = [];
  if (shape !== undefined) {
    const likelihood = getShapeLikelihood(foot.shape, shape);
    comparisons.push(createComparison('shape', likelihood));
  }
  if (toeCount !== undefined) {
    const likelihood = getToeCountLikelihood(foot.toeCount, toeCount);
    comparisons.push(createComparison('toeCount', likelihood));
  }
  if (hasClaws !== undefined) {
    const likelihood = getClawLikelihood(foot.claws, hasClaws);
    comparisons.push(createComparison('claws', likelihood));
  }
  if (lengthMm !== undefined) {
    comparisons.push(compareDimension(foot, 'length', lengthMm, query));
  }
  if (widthMm !== undefined) {
    comparisons.push(compareDimension(foot, 'width', widthMm, query));
  }
  if (gait !== undefined) {
    const likelihood = getGaitLikelihood(usualGait, gait);
    comparisons.push(createComparison('gait', likelihood));
  }
  return comparisons;
}
