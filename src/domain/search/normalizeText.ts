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

export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['`‘’ʻʼ]/g, '')
    .replace(/[łøđðħıəæœßþ]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[\s!-/:-@[-`{-\u00bf\u2000-\u206f]+/g, ' ')
    .trim();
}
