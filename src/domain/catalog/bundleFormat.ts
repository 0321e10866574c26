/** The bundle: an ASCII file of a header size, a header and one line per chunk, read by byte range. */
import { z } from 'zod';
import type { SerializedCatalog } from '../../types/catalog';

export interface ByteRange {
  offset: number;
  length: number;
}

/** The only key in media storage whose content changes. */
export const VERSION_FILE_KEY = 'catalog/version.json';

const NEWLINE_LENGTH = 1;
export const HEADER_SIZE_RANGE: ByteRange = { offset: 0, length: 8 };

/** Chunk name to length, in file order. Only the container is checked, because this is parsed at launch. */
const headerSchema = z.custom<[string, number][]>(
  Array.isArray,
  'expected an array',
);

function getNextLineRange(previousRange: ByteRange, length: number): ByteRange {
  return {
    offset: previousRange.offset + previousRange.length + NEWLINE_LENGTH,
    length,
  };
}

export function serializeBundle(chunks: SerializedCatalog): string {
  const header = JSON.stringify(
    Object.entries(chunks).map(([chunkName, text]) => [chunkName, text.length]),
  );
  const headerSize = String(header.length).padStart(
    HEADER_SIZE_RANGE.length,
    '0',
  );
  return [headerSize, header, ...Object.values(chunks)].join('\n');
}

export function parseHeaderRange(headerSizeText: string): ByteRange {
  const headerSize = z.int().positive().parse(Number(headerSizeText));
  return getNextLineRange(HEADER_SIZE_RANGE, headerSize);
}

export function parseChunkRanges(headerText: string): Map<string, ByteRange> {
  const rangesByChunkName = new Map<string, ByteRange>();
  let range = getNextLineRange(HEADER_SIZE_RANGE, headerText.length);
  for (const [chunkName, length] of headerSchema.parse(
    JSON.parse(headerText),
  )) {
    range = getNextLineRange(range, length);
    rangesByChunkName.set(chunkName, range);
  }
  return rangesByChunkName;
}
