/** The answers of Quick identify and the species traits they are compared with. */
import type { ClawFrequency } from './footprint';
import type { Continent } from './geography';
import type { Diet, SpeciesSummary, SpeciesType } from './species';

export const SIZE_CLASSES = ['tiny', 'small', 'medium', 'large'] as const;
export type SizeClass = (typeof SIZE_CLASSES)[number];

export type ClawAnswer = 'yes' | 'no' | 'unknown';

/** An absent field is a skipped step. */
export interface TraitQuery {
  type?: SpeciesType;
  sizeClass?: SizeClass;
  diet?: Diet;
  continent?: Continent;
  toeCount?: number;
  claws?: ClawAnswer;
}

/** `feet` comes from the species' record, else its taxon's; it is empty without either. */
export interface SpeciesTraits {
  species: SpeciesSummary;
  feet: readonly { toeCount: number; claws: ClawFrequency }[];
}

export interface TraitMatch {
  species: SpeciesSummary;
  matchedTraitCount: number;
}
