/** Scores how well one line of the index matches a phrase. */
export const MATCH_SCORES = {
  wholePrimaryName: 30,
  wholeOtherName: 18,
  endOfPrimaryName: 16,
  startOfPrimaryName: 13,
  wordOfPrimaryName: 12,
  wordOfOtherName: 6,
  wordsInAnyOrder: 5,
  insideWord: 2,
  none: 0,
};

const PRIMARY_NAME_OFFSET = 1;
export const MIN_INFIX_LENGTH = 4;

/** The substrings to look for, built once per phrase instead of once per line. */
export interface PhrasePatterns {
  phrase: string;
  atWordStart: string;
  asWholeName: string;
  eachWordStart: string[];
}

export function createPhrasePatterns(phrase: string): PhrasePatterns {
  return {
    phrase,
    atWordStart: ` ${phrase}`,
    asWholeName: `| ${phrase} |`,
    eachWordStart: phrase.split(' ').map(word => ` ${word}`),
  };
}

function scorePartialMatch(line: string, patterns: PhrasePatterns): number {
  if (patterns.eachWordStart.every(word => line.includes(word))) {
    return MATCH_SCORES.wordsInAnyOrder;
  }
  const isInsideWord =
    patterns.phrase.length >= MIN_INFIX_LENGTH &&
    line.includes(patterns.phrase);
  return isInsideWord ? MATCH_SCORES.insideWord : MATCH_SCORES.none;
}

export function scoreLine(line: string, patterns: PhrasePatterns): number {
  const matchOffset = line.indexOf(patterns.atWordStart);
  if (matchOffset === -1) {
    return scorePartialMatch(line, patterns);
  }
  const wholeNameOffset = line.indexOf(patterns.asWholeName);
  if (wholeNameOffset !== -1) {
    return wholeNameOffset === 0
      ? MATCH_SCORES.wholePrimaryName
      : MATCH_SCORES.wholeOtherName;
  }
  const primaryNameEnd = line.indexOf('|', PRIMARY_NAME_OFFSET) - 1;
  if (matchOffset > primaryNameEnd) {
    return MATCH_SCORES.wordOfOtherName;
  }
  // The last word of an English name says what the animal is: a "gray wolf" is a wolf.
  if (matchOffset + patterns.atWordStart.length === primaryNameEnd) {
    return MATCH_SCORES.endOfPrimaryName;
  }
  return matchOffset === PRIMARY_NAME_OFFSET
    ? MATCH_SCORES.startOfPrimaryName
    : MATCH_SCORES.wordOfPrimaryName;
}
