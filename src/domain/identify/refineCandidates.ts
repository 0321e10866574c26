/** Refines the backend's candidates on the device, with the selected location and a measured size. */
import type {
  FootprintCandidate,
  FootprintMatch,
  FootprintQuery,
} from '../../types/footprint';
import type {
  IdentifierCandidate,
  IdentifyMode,
} from '../../types/identification';
import type {
  PresenceLevel,
  SpeciesPresence,
  SpeciesSummary,
} from '../../types/species';
import type { Taxon } from '../../types/speciesProfile';
import { rankSpeciesByFootprint } from '../tracks/rankSpeciesByFootprint';

export interface ResolvedCandidate extends IdentifierCandidate {
  /** Null when the catalog has no such name. */
  taxon: Taxon | null;
}

export interface RefinementContext {
  mode: IdentifyMode;
  presence: SpeciesPresence | null;
  footprints: readonly FootprintCandidate[];
  query: FootprintQuery;
}

export interface RefinedCandidate extends ResolvedCandidate {
  /** The candidate's species, or a group's most likely local one. Null for a group without a location. */
  species: SpeciesSummary | null;
  /** Most likely first, limited to local species when there are any. */
  members: readonly SpeciesSummary[];
  isOutOfRange: boolean;
  sizeFit: 'match' | 'mismatch' | 'unknown';
  /** On a size mismatch, the local species of the same family that matches best. */
  alternativeSpecies: SpeciesSummary | null;
}

const PRESENCE_RANKS: Record<PresenceLevel, number> = {
  inRange: 0,
  sameContinent: 1,
  outOfRange: 2,
};

function rankFootprints(
  isIncluded: (species: SpeciesSummary) => boolean,
  { footprints, query, presence }: RefinementContext,
): FootprintMatch[] {
  const includedFootprints = footprints.filter(({ species }) =>
    isIncluded(species),
  );
  return rankSpeciesByFootprint(includedFootprints, query, {
    maxResults: Infinity,
    presence,
  });
}

function getPresenceRank(
  species: SpeciesSummary,
  { presence }: RefinementContext,
): number {
  return PRESENCE_RANKS[presence?.getLevel(species) ?? 'inRange'];
}

function listMembers(
  taxon: Taxon | null,
  context: RefinementContext,
): SpeciesSummary[] {
  if (!taxon) {
    return [];
  }
  if (taxon.rank === 'species') {
    return [taxon.species];
  }
  return taxon.members
    .filter(
      species =>
        context.mode === 'animal' || species.pawIllustrationKey !== null,
    )
    .sort(
      (left, right) =>
        getPresenceRank(left, context) - getPresenceRank(right, context) ||
        right.prominence - left.prominence,
    );
}

function getSizeFit(
  match: FootprintMatch | undefined,
  { lengthMm, widthMm }: FootprintQuery,
): RefinedCandidate['sizeFit'] {
  if (!match || (lengthMm === undefined && widthMm === undefined)) {
    return 'unknown';
  }
  return match.mismatchedTraits.some(
    trait => trait === 'length' || trait === 'width',
  )
    ? 'mismatch'
    : 'match';
}

function findAlternativeSpecies(
  family: string,
  context: RefinementContext,
): SpeciesSummary | null {
  const matches = rankFootprints(species => species.family === family, context);
  return (
    matches.find(match => match.mismatchedTraits.length === 0)?.species ?? null
  );
}

function refineCandidate(
  candidate: ResolvedCandidate,
  context: RefinementContext,
): RefinedCandidate {
  const allMembers = listMembers(candidate.taxon, context);
  const localMembers = allMembers.filter(
    species => getPresenceRank(species, context) < PRESENCE_RANKS.outOfRange,
  );
  const isOutOfRange = allMembers.length > 0 && localMembers.length === 0;
  const eligibleMembers = new Set(isOutOfRange ? allMembers : localMembers);
  const matches =
    context.mode === 'print'
      ? rankFootprints(species => eligibleMembers.has(species), context)
      : [];
  const members = [
    ...new Set([...matches.map(match => match.species), ...eligibleMembers]),
  ];
  const hasLikeliestMember =
    members.length === 1 ||
    (context.presence !== null && localMembers.length > 0);
  const sizeFit = getSizeFit(matches[0], context.query);
  return {
    ...candidate,
    species: hasLikeliestMember ? members[0] : null,
    members,
    isOutOfRange,
    sizeFit,
    alternativeSpecies:
      sizeFit === 'mismatch'
        ? findAlternativeSpecies(members[0].family, context)
        : null,
  };
}

export function countConflicts({
  isOutOfRange,
  sizeFit,
}: RefinedCandidate): number {
  return Number(isOutOfRange) + Number(sizeFit === 'mismatch');
}

/** A candidate that conflicts with the location or the size is demoted, never removed. */
export function refineCandidates(
  candidates: readonly ResolvedCandidate[],
  context: RefinementContext,
): RefinedCandidate[] {
  return candidates
    .map(candidate => refineCandidate(candidate, context))
    .sort(
      (left, right) =>
        countConflicts(left) - countConflicts(right) ||
        right.confidence - left.confidence,
    );
}
