/** Reduces text to lower-case words without accents or punctuation. */

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Combining marks and apostrophes, which are removed, and the letters of LETTER_REPLACEMENTS. */
const FOLDED_CHARACTER_PATTERN = /[\u0300-\u036f'`‘’ʻʼłøđðħıəæœßþ]/g;

/** White space, and ASCII, Latin-1 and general punctuation. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-\u00bf\u2000-\u206f]+/g;

/** Removes case, accents and apostrophes, and keeps other punctuation. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(
      FOLDED_CHARACTER_PATTERN,
      character => LETTER_REPLACEMENTS[character] ?? '',
    );
}

export function normalizeText(text: string): string {
  return foldText(text).replace(SEPARATOR_PATTERN, ' ').trim();
}
