/** Fuzzy name search, shared by species, parks and towns. */
import { findTypoMatches } from './findTypoMatches';
import { normalizeText } from './normalizeText';
import { listQuerySpellings } from './querySpellings';
import {
  createPhrasePatterns,
  MATCH_SCORES,
  MIN_INFIX_LENGTH,
  scoreLine,
} from './scoreLine';
import { findRecordIndex, type SearchIndex } from './searchIndex';

interface Ranking {
  /** Record indexes grouped by integer score, which avoids a comparison sort. */
  buckets: number[][];
  hasStrongMatch: boolean;
}

const PROMINENCE_WEIGHT = 3;
const TYPO_SCORE_DIVISOR = 3;

function addMatch(
  ranking: Ranking,
  index: SearchIndex,
  recordIndex: number,
  matchScore: number,
): void {
  if (matchScore !== MATCH_SCORES.none) {
    const score =
      matchScore + PROMINENCE_WEIGHT * Number(index.prominences[recordIndex]);
    ranking.buckets[score] ??= [];
    ranking.buckets[score].push(recordIndex);
    ranking.hasStrongMatch ||= matchScore >= MATCH_SCORES.wordOfPrimaryName;
  }
}

/** Returns a substring that every matching line contains. */
function chooseScanFragment(phrase: string): string {
  const [longestWord] = phrase
    .split(' ')
    .sort((left, right) => right.length - left.length);
  return longestWord.length >= MIN_INFIX_LENGTH
    ? longestWord
    : ` ${longestWord}`;
}

function addPhraseMatches(
  ranking: Ranking,
  index: SearchIndex,
  phrase: string,
): void {
  const patterns = createPhrasePatterns(phrase);
  const fragment = chooseScanFragment(phrase);
  let recordIndex = 0;
  let offset = index.text.indexOf(fragment);
  while (offset !== -1) {
    recordIndex = findRecordIndex(index, offset, recordIndex);
    addMatch(
      ranking,
      index,
      recordIndex,
      scoreLine(index.lines[recordIndex], patterns),
    );
    offset = index.text.indexOf(fragment, index.lineEnds[recordIndex]);
  }
}

function addTypoMatches(
  ranking: Ranking,
  index: SearchIndex,
  phrase: string,
): void {
  for (const { recordIndex, correctedPhrase } of findTypoMatches(
    index,
    phrase,
  )) {
    const matchScore = scoreLine(
      index.lines[recordIndex],
      createPhrasePatterns(correctedPhrase),
    );
    addMatch(
      ranking,
      index,
      recordIndex,
      Math.ceil(matchScore / TYPO_SCORE_DIVISOR),
    );
  }
}

/**
 * Returns the matching records, best first. `records` must be in index order.
 * A query without letters or digits returns `records` itself.
 */
export function searchRecords<Item>(
  records: readonly Item[],
  index: SearchIndex,
  query: string,
): readonly Item[] {
  const phrase = normalizeText(query);
  if (phrase === '') {
    return records;
  }
  const spellings = listQuerySpellings(phrase);
  const ranking: Ranking = { buckets: [], hasStrongMatch: false };
  spellings.forEach(spelling => addPhraseMatches(ranking, index, spelling));
  if (!ranking.hasStrongMatch) {
    spellings.forEach(spelling => addTypoMatches(ranking, index, spelling));
  }
  const rankedIndexes = new Set(ranking.buckets.reverse().flat());
  return Array.from(rankedIndexes).map(recordIndex => records[recordIndex]);
}
