/** The answers of Quick identify and the species traits they are compared with. */
import type { Continent } from './geography';
import type { Diet, SpeciesSummary, SpeciesType } from './species';

export const SIZE_CLASSES = ['tiny', 'small', 'medium', 'large'] as const;
export type SizeClass = (typeof SIZE_CLASSES)[number];

export const CLAW_ANSWERS = ['yes', 'no', 'unknown'] as const;
export type ClawAnswer = (typeof CLAW_ANSWERS)[number];

/** An absent field is a skipped step. */
export interface TraitQuery {
  type?: SpeciesType;
  sizeClass?: SizeClass;
  diet?: Diet;
  continent?: Continent;
  toeCount?: number;
  claws?: ClawAnswer;
}

/** The lists hold the answers that match either foot, and are empty without a footprint. */
export interface SpeciesTraits {
  species: SpeciesSummary;
  toeCounts: readonly number[];
  clawAnswers: readonly ClawAnswer[];
}

export interface TraitMatch {
  species: SpeciesSummary;
  matchedTraitCount: number;
}
