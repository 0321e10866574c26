/** Catalog chunk names for drawings. Each drawing is its own chunk, so a screen loads only what it shows. */
export function getDrawingChunkName(
  kind: 'footprint' | 'gait' | 'silhouette',
  key: string,
): string {
  return `drawings/${kind}-${key}`;
}
