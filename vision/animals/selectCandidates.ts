/** Chooses up to three taxa that do not overlap, each at the most specific rank that its confidence supports. */
import {
  type IdentifierCandidate,
  MAX_CANDIDATE_COUNT,
} from '../../src/types/identification';
import { isSpeciesName, type Taxon } from './taxonomy';

/** A group at MIN_GROUP_CONFIDENCE or more is returned instead of a top member below MIN_MEMBER_CONFIDENCE. */
const MIN_GROUP_CONFIDENCE = 0.75;
const MIN_MEMBER_CONFIDENCE = 0.15;
/** A member with less than this share of its group's confidence is never returned. */
const MIN_MEMBER_SHARE = 0.1;
const MIN_CONFIDENCE = 0.03;

export interface ScoredTaxon {
  taxon: Taxon;
  confidence: number;
}

/** Limits each confidence to those of the taxon's ancestors, and sorts by confidence, groups first in a tie. */
function rankTaxa(scoredTaxa: readonly ScoredTaxon[]): ScoredTaxon[] {
  return scoredTaxa
    .map(({ taxon }) => {
      const lineage = scoredTaxa.filter(other =>
        taxon.lineage.includes(other.taxon),
      );
      return {
        taxon,
        confidence: Math.min(...lineage.map(other => other.confidence)),
      };
    })
    .sort(
      (first, second) =>
        second.confidence - first.confidence ||
        first.taxon.lineage.length - second.taxon.lineage.length,
    );
}

function listMembers(rankedTaxa: ScoredTaxon[], group: Taxon): ScoredTaxon[] {
  return rankedTaxa.filter(
    ({ taxon }) => taxon !== group && taxon.lineage.includes(group),
  );
}

function narrowTaxon(
  rankedTaxa: ScoredTaxon[],
  group: ScoredTaxon,
  minConfidence: number,
): ScoredTaxon {
  const [member] = listMembers(rankedTaxa, group.taxon);
  return member !== undefined && member.confidence >= minConfidence
    ? narrowTaxon(rankedTaxa, member, minConfidence)
    : group;
}

function describeTaxon(
  rankedTaxa: ScoredTaxon[],
  taxon: Taxon,
): Omit<IdentifierCandidate, 'confidence'> {
  const { scientificName, name, reason } = taxon;
  const closestSpecies = listMembers(rankedTaxa, taxon).find(member =>
    isSpeciesName(member.taxon.scientificName),
  );
  if (closestSpecies === undefined) {
    return { scientificName, name: name || scientificName, reason };
  }
  const speciesName = closestSpecies.taxon.name;
  return {
    scientificName,
    name: name || `${speciesName} or a relative`,
    reason: `${reason} The photo does not settle the species; the closest that the scan knows is ${speciesName}.`,
  };
}

export function selectCandidates(
  scoredTaxa: readonly ScoredTaxon[],
): IdentifierCandidate[] {
  const candidates: IdentifierCandidate[] = [];
  let rankedTaxa = rankTaxa(scoredTaxa);
  let remainingConfidence = 1;
  while (candidates.length < MAX_CANDIDATE_COUNT && rankedTaxa.length > 0) {
    const [group] = rankedTaxa;
    const minConfidence =
      group.confidence >= MIN_GROUP_CONFIDENCE
        ? MIN_MEMBER_CONFIDENCE
        : MIN_MEMBER_SHARE * group.confidence;
    const selection = narrowTaxon(rankedTaxa, group, minConfidence);
    const confidence = Math.min(selection.confidence, remainingConfidence);
    candidates.push({
      ...describeTaxon(rankedTaxa, selection.taxon),
      confidence,
    });
    remainingConfidence -= confidence;
    rankedTaxa = rankedTaxa.filter(
      ({ taxon }) =>
        !taxon.lineage.includes(selection.taxon) &&
        !selection.taxon.lineage.includes(taxon),
    );
  }
  return candidates
    .filter(candidate => candidate.confidence >= MIN_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence);
}
