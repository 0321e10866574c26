/** Builds one catalog chunk per footprint form, gait pattern and silhouette. */
import { getDrawingChunkName } from '../../src/domain/drawing/chunkNames';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadFootprintForms } from './loadFootprintForms';
import { loadGaitPatterns } from './loadGaitPatterns';
import { loadSilhouetteArtwork } from './loadSilhouetteArtwork';

export function buildDrawingChunks(source: ContentSource): ChunkMap {
  const chunks: ChunkMap = {};
  for (const [key, form] of source.loadOnce(loadFootprintForms)) {
    chunks[getDrawingChunkName('footprint', key)] = form;
  }
  for (const [gait, pattern] of source.loadOnce(loadGaitPatterns)) {
    chunks[getDrawingChunkName('gait', gait)] = pattern;
  }
  for (const [key, silhouette] of source.loadOnce(loadSilhouetteArtwork)) {
    chunks[getDrawingChunkName('silhouette', key)] = silhouette;
  }
  return chunks;
}
