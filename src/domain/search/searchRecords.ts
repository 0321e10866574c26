/** Fuzzy name search, shared by species, parks and towns. */
import { findTypoMatches } from './findTypoMatches';
import { normalizeText } from './normalizeText';
import { listQuerySpellings } from './querySpellings';
import { createPhrasePatterns, MIN_INFIX_LENGTH, scoreLine } from './scoreLine';
import { findRecordIndex, type SearchIndex } from './searchIndex';

/** Record indexes grouped by integer score, which avoids a comparison sort. */
type ScoreBuckets = number[][];

const PROMINENCE_WEIGHT = 3;

function addMatch(
  buckets: ScoreBuckets,
  index: SearchIndex,
  recordIndex: number,
  matchScore: number,
): void {
  if (matchScore > 0) {
    const score =
      matchScore + PROMINENCE_WEIGHT * Number(index.prominences[recordIndex]);
    buckets[score] ??= [];
    buckets[score].push(recordIndex);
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
  buckets: ScoreBuckets,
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
      buckets,
      index,
      recordIndex,
      scoreLine(index.lines[recordIndex], patterns),
    );
    offset = index.text.indexOf(fragment, index.lineEnds[recordIndex]);
  }
}

function addTypoMatches(
  buckets: ScoreBuckets,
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
    addMatch(buckets, index, recordIndex, matchScore);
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
  const buckets: ScoreBuckets = [];
  spellings.forEach(spelling => addPhraseMatches(buckets, index, spelling));
  if (buckets.length === 0) {
    spellings.forEach(spelling => addTypoMatches(buckets, index, spelling));
  }
  const rankedIndexes = new Set(buckets.reverse().flat());
  return Array.from(rankedIndexes).map(recordIndex => records[recordIndex]);
}
