/** Serializes chunks as ASCII-only JSON, so byte offsets equal character offsets. */
import type { SerializedCatalog } from '../src/types/catalog';
import type { ChunkMap } from './content/contentSource';

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

export function serializeChunks(chunks: ChunkMap): SerializedCatalog {
  return Object.fromEntries(
    Object.entries(chunks).map(([chunkName, value]) => [
      chunkName,
      JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeCharacter),
    ]),
  );
}
