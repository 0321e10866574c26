/** Decides which advice accompanies a list of refined candidates. */
import { areConfidencesClose } from './confidence';
import { countConflicts, type RefinedCandidate } from './refineCandidates';

const DOG_AND_CAT_FAMILIES = ['Canidae', 'Felidae'];
const MAX_COMPARED_SPECIES = 3;

export function getCandidateName({ taxon, name }: RefinedCandidate): string {
  return taxon?.rank === 'species' ? taxon.species.commonName : name;
}

/** Returns the first two candidates when neither confidence, location nor size separates them. */
export function findClosePair([first, second]: readonly RefinedCandidate[]):
  | [RefinedCandidate, RefinedCandidate]
  | null {
  const isClose =
    second !== undefined &&
    countConflicts(first) === countConflicts(second) &&
    areConfidencesClose(first.confidence, second.confidence);
  return isClose ? [first, second] : null;
}

export function hasDogOrCatFamily(
  candidates: readonly RefinedCandidate[],
): boolean {
  return candidates.some(({ members }) =>
    members.some(species => DOG_AND_CAT_FAMILIES.includes(species.family)),
  );
}

/** Each candidate's most likely member, then the first candidate's other members. */
export function listComparableSpeciesIds(
  candidates: readonly RefinedCandidate[],
): string[] {
  const species = [
    ...candidates.flatMap(({ members }) => members.slice(0, 1)),
    ...candidates.flatMap(({ members }) => members),
  ];
  const ids = species
    .filter(item => item.pawIllustrationKey !== null)
    .map(item => item.id);
  return [...new Set(ids)].slice(0, MAX_COMPARED_SPECIES);
}
