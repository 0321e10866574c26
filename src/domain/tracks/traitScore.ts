/** Quick identify's score: matched traits divided by answered traits. */
import type { SpeciesSummary } from '../../types/species';
import type {
  SizeClass,
  SpeciesTraits,
  TraitMatch,
  TraitQuery,
} from '../../types/traitQuery';

type TraitPredicate = (traits: SpeciesTraits) => boolean;

/** The body lengths at which the small, medium and large classes begin. */
export const SIZE_CLASS_THRESHOLDS_CM = { small: 10, medium: 50, large: 150 };

/** For matching only, a single length spans this fraction on each open side. */
const SINGLE_LENGTH_MARGIN = 0.2;

function isInSizeClass(
  { sizeMinCm, sizeMaxCm }: SpeciesSummary,
  sizeClass: SizeClass,
): boolean {
  if (sizeMaxCm === null) {
    return false;
  }
  const isMean = sizeMinCm === sizeMaxCm;
  const minCm =
    isMean || sizeMinCm === null
      ? sizeMaxCm * (1 - SINGLE_LENGTH_MARGIN)
      : sizeMinCm;
  const maxCm = isMean ? sizeMaxCm * (1 + SINGLE_LENGTH_MARGIN) : sizeMaxCm;
  const { small, medium, large } = SIZE_CLASS_THRESHOLDS_CM;
  switch (sizeClass) {
    case 'tiny':
      return minCm < small;
    case 'small':
      return minCm <= medium && maxCm >= small;
    case 'medium':
      return minCm <= large && maxCm >= medium;
    case 'large':
      return maxCm > large;
  }
}

/** Returns one predicate for each answered trait. */
function createPredicates(query: TraitQuery): TraitPredicate[] {
  const { type, sizeClass, diet, continent, toeCount, claws } = query;
  const predicates: TraitPredicate[] = [];
  if (type !== undefined) {
    predicates.push(({ species }) => species.type === type);
  }
  if (sizeClass !== undefined) {
    predicates.push(({ species }) => isInSizeClass(species, sizeClass));
  }
  if (diet !== undefined) {
    predicates.push(({ species }) => species.diet === diet);
  }
  if (continent !== undefined) {
    predicates.push(({ species }) => species.continents.includes(continent));
  }
  if (toeCount !== undefined) {
    predicates.push(({ toeCounts }) => toeCounts.includes(toeCount));
  }
  if (claws !== undefined && claws !== 'unknown') {
    predicates.push(({ clawAnswers }) => clawAnswers.includes(claws));
  }
  return predicates;
}

export function countAnsweredTraits(query: TraitQuery): number {
  return createPredicates(query).length;
}

/** Counts the species that match every answered trait. */
export function countFullMatches(
  speciesTraits: readonly SpeciesTraits[],
  query: TraitQuery,
): number {
  let fullMatches = speciesTraits;
  for (const isMatch of createPredicates(query)) {
    fullMatches = fullMatches.filter(isMatch);
  }
  return fullMatches.length;
}

/**
 * Orders species by descending score and omits those that score zero. Equal scores
 * keep the order of `speciesTraits`, which must be sorted by name.
 */
export function rankSpeciesByTraits(
  speciesTraits: readonly SpeciesTraits[],
  query: TraitQuery,
): TraitMatch[] {
  const predicates = createPredicates(query);
  // All scores share one denominator, so grouping by miss count replaces a sort.
  const matchesByMissCount = Array.from(
    { length: predicates.length + 1 },
    (): TraitMatch[] => [],
  );
  for (const traits of speciesTraits) {
    let matchedTraitCount = 0;
    for (let index = 0; index < predicates.length; index++) {
      matchedTraitCount += predicates[index](traits) ? 1 : 0;
    }
    if (matchedTraitCount > 0 || predicates.length === 0) {
      const missCount = predicates.length - matchedTraitCount;
      matchesByMissCount[missCount].push({
        species: traits.species,
        matchedTraitCount,
      });
    }
  }
  return matchesByMissCount.reduce((matches, group) => matches.concat(group));
}
