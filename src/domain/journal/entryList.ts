/** Orders, filters and summarizes journal entries. */
import { descending } from 'd3-array';
import {
  UNIDENTIFIED_SPECIES_ID,
  type JournalEntry,
} from '../../types/journal';
import { foldText, normalizeText } from '../search/normalizeText';
import { formatCount } from '../units/formatNumber';
import { formatTimestampDate } from '../time/timestamps';

interface SpeciesEntryCount {
  speciesId: string;
  speciesName: string;
  entryCount: number;
}

/** Entries are immutable, so their search text is computed once. */
const searchTexts = new WeakMap<JournalEntry, string>();

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTexts.get(entry);
  if (searchText === undefined) {
    const { speciesName, scientificName, substrate, gait, text } = entry;
    const date = formatTimestampDate(entry.observedAt);
    // Query words hold no punctuation, so the entry's own can stay.
    searchText = foldText(
      [speciesName, scientificName, substrate, gait, date, text].join(' '),
    );
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

export function sortEntriesNewestFirst(
  entries: readonly JournalEntry[],
): JournalEntry[] {
  return entries
    .map(entry => ({ entry, observedMs: Date.parse(entry.observedAt) }))
    .sort(
      (left, right) =>
        right.observedMs - left.observedMs ||
        descending(left.entry.createdAt, right.entry.createdAt),
    )
    .map(({ entry }) => entry);
}

/** Keeps the entries that contain every word of `query`. A null `speciesId` matches all. */
export function filterEntries(
  entries: readonly JournalEntry[],
  speciesId: string | null,
  query: string,
): JournalEntry[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  return entries.filter(
    entry =>
      (speciesId === null || entry.speciesId === speciesId) &&
      words.every(word => getSearchText(entry).includes(word)),
  );
}

/** Most recorded species first. */
export function countEntriesBySpecies(
  entries: readonly JournalEntry[],
): SpeciesEntryCount[] {
  const counts = new Map<string, SpeciesEntryCount>();
  for (const { speciesId, speciesName } of entries) {
    const count = counts.get(speciesId) ?? {
      speciesId,
      speciesName,
      entryCount: 0,
    };
    count.entryCount += 1;
    counts.set(speciesId, count);
  }
  return [...counts.values()].sort(
    (left, right) => right.entryCount - left.entryCount,
  );
}

export function formatEntryTotals(entries: readonly JournalEntry[]): string {
  const speciesIds = new Set(entries.map(entry => entry.speciesId));
  speciesIds.delete(UNIDENTIFIED_SPECIES_ID);
  const speciesTotal = formatCount(speciesIds.size, 'species', 'species');
  return `${speciesTotal} · ${formatCount(entries.length, 'note')}`;
}
