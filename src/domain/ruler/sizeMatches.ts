/** Groups a ranking by paw, hoof and bird foot, which a size alone cannot distinguish. */
import type { FootprintMatch, FootprintShape } from '../../types/footprint';

export const FOOT_TYPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'paw', label: 'Paw' },
  { value: 'hoof', label: 'Hoof' },
  { value: 'bird', label: 'Bird' },
] as const;
export type FootTypeFilter = (typeof FOOT_TYPE_OPTIONS)[number]['value'];

const HOOF_SHAPES: readonly FootprintShape[] = [
  'pointedHoof',
  'bluntHoof',
  'singleHoof',
  'columnar',
];
const MAX_MATCH_COUNT = 8;

function getFootType({
  species,
  foot,
}: FootprintMatch): Exclude<FootTypeFilter, 'all'> {
  if (species.type === 'bird') {
    return 'bird';
  }
  return HOOF_SHAPES.includes(foot.shape) ? 'hoof' : 'paw';
}

export function listTopMatches(
  matches: readonly FootprintMatch[],
  filter: FootTypeFilter,
): FootprintMatch[] {
  return matches
    .filter(match => filter === 'all' || getFootType(match) === filter)
    .slice(0, MAX_MATCH_COUNT);
}

/** Names the best species of each foot type, among those with no mismatched trait. */
export function summarizeMatches(matches: readonly FootprintMatch[]): string {
  const fullMatches = matches.filter(
    match => match.mismatchedTraits.length === 0,
  );
  return FOOT_TYPE_OPTIONS.flatMap(({ value, label }) => {
    const bestMatch = fullMatches.find(match => getFootType(match) === value);
    return bestMatch ? `${label}: ${bestMatch.species.commonName}` : [];
  }).join(' · ');
}
