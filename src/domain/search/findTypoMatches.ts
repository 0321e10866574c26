/** Finds the indexed text that is one insertion, deletion, substitution or transposition from a phrase. */
import { findRecordIndex, type SearchIndex } from './searchIndex';

export interface TypoMatch {
  recordIndex: number;
  correctedPhrase: string;
}

const MIN_PHRASE_LENGTH = 4;

/** Returns the text at `offset` if it is within one edit of `phrase`. */
function readCorrection(
  text: string,
  offset: number,
  phrase: string,
): string | null {
  let matchLength = 0;
  while (
    matchLength < phrase.length &&
    text[offset + matchLength] === phrase[matchLength]
  ) {
    matchLength++;
  }
  const editOffset = offset + matchLength;
  const remainder = phrase.slice(matchLength + 1);
  const isTransposition =
    text[editOffset] === phrase[matchLength + 1] &&
    text[editOffset + 1] === phrase[matchLength] &&
    text.startsWith(remainder.slice(1), editOffset + 2);
  if (isTransposition) {
    return text.slice(offset, offset + phrase.length);
  }
  const isMissingLetter =
    text[editOffset + 1] === phrase[matchLength] &&
    text.startsWith(remainder, editOffset + 2);
  if (isMissingLetter) {
    return text.slice(offset, offset + phrase.length + 1);
  }
  const isWrongLetter = text.startsWith(remainder, editOffset + 1);
  if (isWrongLetter) {
    return text.slice(offset, offset + phrase.length);
  }
  const isExtraLetter = text.startsWith(remainder, editOffset);
  return isExtraLetter ? text.slice(offset, offset + phrase.length - 1) : null;
}

/** Tests each occurrence of `fragment`. `startShifts` are the distances from it to the phrase's start. */
function matchAroundFragment(
  index: SearchIndex,
  phrase: string,
  fragment: string,
  startShifts: number[],
): TypoMatch[] {
  const { text } = index;
  const matches: TypoMatch[] = [];
  let recordIndex = 0;
  let offset = text.indexOf(fragment);
  while (offset !== -1) {
    for (let shiftIndex = 0; shiftIndex < startShifts.length; shiftIndex++) {
      const start = offset + startShifts[shiftIndex];
      const correction =
        text[start - 1] === ' ' ? readCorrection(text, start, phrase) : null;
      if (correction) {
        recordIndex = findRecordIndex(index, offset, recordIndex);
        matches.push({ recordIndex, correctedPhrase: correction.trim() });
      }
    }
    offset = text.indexOf(fragment, offset + 1);
  }
  return matches;
}

/** One edit leaves intact either the text before the pivot letter or the text after it. */
export function findTypoMatches(
  index: SearchIndex,
  phrase: string,
): TypoMatch[] {
  if (phrase.length < MIN_PHRASE_LENGTH) {
    return [];
  }
  const pivot = Math.floor((phrase.length - 1) / 2);
  const head = ` ${phrase.slice(0, pivot)}`;
  const tail = phrase.slice(pivot + 1);
  return [
    ...matchAroundFragment(index, phrase, head, [1]),
    ...matchAroundFragment(index, phrase, tail, [
      -pivot - 2,
      -pivot - 1,
      -pivot,
    ]),
  ];
}
