/** The alphabetical order of common names, without Intl, which is slow on Hermes. */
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
  return items
    .map(item => ({ item, key: getNameSortKey(item.commonName) }))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({ item }) => item);
}
