/** The alphabetical order of common names, independent of locale. */
import { sort } from 'd3-array';

const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'’ʻ.]/g;

/** Ignores case, accents and apostrophes. */
function getNameSortKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/-/g, ' ')
    .toLowerCase();
}

export function sortByCommonName<Item extends { commonName: string }>(
  items: readonly Item[],
): Item[] {
  return sort(items, item => getNameSortKey(item.commonName));
}
