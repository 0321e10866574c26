/** Ranks species by how well their footprints explain what the user observed. */
import type {
  Abundance,
  FootprintCandidate,
  FootprintMatch,
  FootprintQuery,
} from '../../types/footprint';
import type {
  PresenceLevel,
  SpeciesPresence,
  SpeciesSummary,
} from '../../types/species';
import { compareFoot, type FootFit } from './compareFoot';

export interface FootprintRankingOptions {
  maxResults: number;
  /** Demotes species that do not live at the selected location. */
  presence?: SpeciesPresence | null;
  /** Species id to confidence. Restricts the ranking to these and replaces abundance. */
  priorConfidences?: ReadonlyMap<string, number>;
}

interface WeightedCandidate {
  candidate: FootprintCandidate;
  fit: FootFit;
  presenceLevel: PresenceLevel | null;
  abundanceWeight: number;
  weight: number;
}

const ABUNDANCE_WEIGHTS: Record<Abundance, number> = {
  common: 1,
  uncommon: 0.85,
  rare: 0.7,
};

const PRESENCE_WEIGHTS: Record<PresenceLevel, number> = {
  inRange: 1,
  sameContinent: 0.7,
  outOfRange: 0.02,
};

function assertValidInput(query: FootprintQuery, maxResults: number): void {
  if (maxResults < 1) {
    throw new Error(`maxResults must be at least 1, received ${maxResults}`);
  }
  for (const field of ['lengthMm', 'widthMm'] as const) {
    const sizeMm = query[field];
    if (sizeMm !== undefined && !(Number.isFinite(sizeMm) && sizeMm > 0)) {
      throw new Error(`${field} must be a positive number, received ${sizeMm}`);
    }
  }
}

function findBestFoot(
  { record }: FootprintCandidate,
  query: FootprintQuery,
): FootFit {
  return record.feet
    .map(foot => compareFoot(foot, record.gait, query))
    .reduce((best, fit) => (fit.likelihood > best.likelihood ? fit : best));
}

/** `presence` has domestic species in range everywhere; this limits them to their continents. */
function getPresenceLevel(
  species: SpeciesSummary,
  presence: SpeciesPresence,
): PresenceLevel {
  const { isDomestic, continents } = species;
  if (isDomestic && continents.length > 0 && presence.continent !== null) {
    return continents.includes(presence.continent) ? 'inRange' : 'outOfRange';
  }
  return presence.getLevel(species);
}

function calculateCandidateWeight(
  candidate: FootprintCandidate,
  query: FootprintQuery,
  { presence, priorConfidences }: FootprintRankingOptions,
): WeightedCandidate {
  const fit = findBestFoot(candidate, query);
  const presenceLevel = presence
    ? getPresenceLevel(candidate.species, presence)
    : null;
  const presenceWeight = presenceLevel ? PRESENCE_WEIGHTS[presenceLevel] : 1;
  const abundanceWeight = ABUNDANCE_WEIGHTS[candidate.record.abundance];
  const prior = priorConfidences?.get(candidate.species.id) ?? abundanceWeight;
  const weight = prior * presenceWeight * fit.likelihood;
  return { candidate, fit, presenceLevel, abundanceWeight, weight };
}

function createMatch(
  { candidate, fit, presenceLevel, weight }: WeightedCandidate,
  totalWeight: number,
): FootprintMatch {
  const match: FootprintMatch = {
    ...candidate,
    foot: fit.foot,
    score: totalWeight > 0 ? weight / totalWeight : 0,
    matchedTraits: [...fit.matchedTraits],
    mismatchedTraits: [...fit.mismatchedTraits],
  };
  if (presenceLevel === 'inRange') {
    match.matchedTraits.push('range');
  } else if (presenceLevel === 'outOfRange') {
    match.mismatchedTraits.push('range');
  }
  return match;
}

/** An answer lowers a score and never excludes. Ties are broken by abundance, then by prominence. */
export function rankSpeciesByFootprint(
  candidates: readonly FootprintCandidate[],
  query: FootprintQuery,
  options: FootprintRankingOptions,
): FootprintMatch[] {
  assertValidInput(query, options.maxResults);
  const weightedCandidates = candidates
    .filter(({ species }) => options.priorConfidences?.has(species.id) ?? true)
    .map(candidate => calculateCandidateWeight(candidate, query, options));
  const totalWeight = weightedCandidates.reduce(
    (sum, { weight }) => sum + weight,
    0,
  );
  return weightedCandidates
    .sort(
      (first, second) =>
        second.weight - first.weight ||
        second.abundanceWeight - first.abundanceWeight ||
        second.candidate.species.prominence -
          first.candidate.species.prominence,
    )
    .slice(0, options.maxResults)
    .map(weighted => createMatch(weighted, totalWeight));
}
