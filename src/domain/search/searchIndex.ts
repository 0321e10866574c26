/**
 * A name index held as one string, so that the engine's native `indexOf` does the scanning.
 * Each record is one line of normalized names, primary name first: `| gray wolf | canis lupus |`.
 */
import { z } from 'zod';
import { normalizeText } from './normalizeText';

export const SPECIES_SEARCH_CHUNK_NAME = 'species/search';

export interface SearchRecord {
  /** The primary name, then any others. */
  names: readonly string[];
  /** From 0 to 3. A higher value ranks first among similar matches. */
  prominence: number;
}

export interface SerializedSearchIndex {
  text: string;
  /** One digit per record. */
  prominences: string;
}

export interface SearchIndex extends SerializedSearchIndex {
  lines: readonly string[];
  /** Offset in `text` just past each line. */
  lineEnds: readonly number[];
}

/** A hyphenated name is also indexed without its hyphens: "whitetailed deer". */
function formatLine({ names }: SearchRecord): string {
  const spellings = [...names, ...names.map(name => name.replaceAll('-', ''))];
  return `| ${[...new Set(spellings.map(normalizeText))].join(' | ')} |`;
}

export function serializeSearchIndex(
  records: readonly SearchRecord[],
): SerializedSearchIndex {
  return {
    text: records.map(formatLine).join('\n'),
    prominences: records.map(record => record.prominence).join(''),
  };
}

function expandSearchIndex(index: SerializedSearchIndex): SearchIndex {
  const lines = index.text.split('\n');
  const lineEnds: number[] = [];
  let offset = 0;
  for (const line of lines) {
    offset += line.length + 1;
    lineEnds.push(offset);
  }
  return { ...index, lines, lineEnds };
}

export const searchIndexSchema = z
  .object({ text: z.string(), prominences: z.string() })
  .transform(expandSearchIndex);

/** Returns the record whose line contains `offset`, scanning forward from `startIndex`. */
export function findRecordIndex(
  { lineEnds }: SearchIndex,
  offset: number,
  startIndex: number,
): number {
  let recordIndex = startIndex;
  while (lineEnds[recordIndex] <= offset) {
    recordIndex++;
  }
  return recordIndex;
}
