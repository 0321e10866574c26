/** Catalog chunk names for the guides. Each body and figure is its own chunk, so a page loads only what it shows. */
export const GUIDE_INDEX_CHUNK_NAME = 'guides/index';
export const GUIDE_SENTENCES_CHUNK_NAME = 'guides/sentences';

export function getGuideChunkName(kind: 'body' | 'figure', id: string): string {
  return `guides/${kind}-${id}`;
}
