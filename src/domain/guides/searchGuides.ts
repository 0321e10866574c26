/** Full-text search of the guides. Every query word must begin a word of the title, summary or text. */
import { maxIndex, sum } from 'd3-array';
import type { GuideSearchResult, GuideSummary } from '../../types/guide';
import { normalizeText } from '../search/normalizeText';

export interface GuideSearchEntry {
  guide: GuideSummary;
  /** The summary, then each sentence of the text. */
  sentences: string[];
  normalizedTitle: string;
  normalizedSentences: string[];
  normalizedText: string;
}

/** Exceeds any count of matching sentences, so title matches rank first. */
const TITLE_TERM_SCORE = 1000;

/** The leading space lets `includes` match a term at the start of a word only. */
function normalizeForSearch(text: string): string {
  return ` ${normalizeText(text)}`;
}

function removePluralSuffix(word: string): string {
  return word.replace(/(x|ch|sh)es$/, '$1').replace(/(\w{3})s$/, '$1');
}

function countMatchingTerms(normalizedText: string, terms: string[]): number {
  return terms.filter(term => normalizedText.includes(term)).length;
}

export function createSearchEntry(
  guide: GuideSummary,
  textSentences: readonly string[],
): GuideSearchEntry {
  const sentences = [guide.summary, ...textSentences];
  const normalizedTitle = normalizeForSearch(guide.title);
  const normalizedSentences = sentences.map(normalizeForSearch);
  return {
    guide,
    sentences,
    normalizedTitle,
    normalizedSentences,
    normalizedText: normalizedTitle + normalizedSentences.join(''),
  };
}

function scoreEntry(
  { guide, sentences, normalizedTitle, normalizedSentences }: GuideSearchEntry,
  terms: string[],
): GuideSearchResult & { score: number } {
  const titleTermCount = countMatchingTerms(normalizedTitle, terms);
  const sentenceTermCounts = normalizedSentences.map(sentence =>
    countMatchingTerms(sentence, terms),
  );
  const fullMatchCount = sum(sentenceTermCounts, count =>
    Number(count === terms.length),
  );
  return {
    guide,
    excerpt:
      titleTermCount === terms.length
        ? guide.summary
        : sentences[maxIndex(sentenceTermCounts)],
    score: titleTermCount * TITLE_TERM_SCORE + fullMatchCount,
  };
}

export function searchGuides(
  entries: readonly GuideSearchEntry[],
  query: string,
): GuideSearchResult[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return [];
  }
  const terms = normalizedQuery
    .split(' ')
    .map(word => ` ${removePluralSuffix(word)}`);
  return entries
    .filter(({ normalizedText }) =>
      terms.every(term => normalizedText.includes(term)),
    )
    .map(entry => scoreEntry(entry, terms))
    .sort((first, second) => second.score - first.score);
}
