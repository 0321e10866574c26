/** Compares each answered trait of a query with one foot of a species. */
import type {
  FootprintQuery,
  FootprintTrait,
  FootRecord,
} from '../../types/footprint';
import type { Gait } from '../../types/observation';
import {
  calculateSizeLikelihood,
  calculateSizeResidual,
  type SizeResidual,
} from './sizeLikelihood';
import {
  getClawLikelihood,
  getGaitLikelihood,
  getShapeLikelihood,
  getToeCountLikelihood,
  MIN_MATCH_LIKELIHOOD,
} from './traitLikelihood';

export interface FootFit {
  foot: FootRecord;
  /** The product of the likelihoods of all answered traits. */
  likelihood: number;
  matchedTraits: FootprintTrait[];
  mismatchedTraits: FootprintTrait[];
}

export function compareFoot(
  foot: FootRecord,
  usualGait: Gait,
  query: FootprintQuery,
): FootFit {
  const { shape, toeCount, hasClaws, lengthMm, widthMm, gait } = query;
  const fit: FootFit = {
    foot,
    likelihood: 1,
    matchedTraits: [],
    mismatchedTraits: [],
  };
  const residuals: SizeResidual[] = [];

  function classifyTrait(trait: FootprintTrait, isMatch: boolean): void {
    const traits = isMatch ? fit.matchedTraits : fit.mismatchedTraits;
    traits.push(trait);
  }

  function applyLikelihood(trait: FootprintTrait, likelihood: number): void {
    fit.likelihood *= likelihood;
    classifyTrait(trait, likelihood >= MIN_MATCH_LIKELIHOOD);
  }

  function addResidual(trait: 'length' | 'width', measuredMm: number): void {
    const residual = calculateSizeResidual(foot[trait], measuredMm, query);
    residuals.push(residual);
    classifyTrait(trait, residual.isWithinTolerance);
  }

  if (shape !== undefined) {
    applyLikelihood('shape', getShapeLikelihood(foot.shape, shape));
  }
  if (toeCount !== undefined) {
    applyLikelihood('toeCount', getToeCountLikelihood(foot.toeCount, toeCount));
  }
  if (hasClaws !== undefined) {
    applyLikelihood('claws', getClawLikelihood(foot.claws, hasClaws));
  }
  if (lengthMm !== undefined) {
    addResidual('length', lengthMm);
  }
  if (widthMm !== undefined) {
    addResidual('width', widthMm);
  }
  if (gait !== undefined) {
    applyLikelihood('gait', getGaitLikelihood(usualGait, gait));
  }
  fit.likelihood *= calculateSizeLikelihood(residuals);
  return fit;
}
