/** Builds the media shards: each species' status PDF hash and videos. */
import {
  SPECIES_MEDIA_CHUNK_PREFIX,
  storedMediaSchema,
} from '../../src/domain/media/mediaChunks';
import { buildRowShards } from '../buildRowShards';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadSpeciesVideos } from './loadSpeciesVideos';
import { loadStatusPdfs } from './loadStatusPdfs';

export function buildMediaChunks(source: ContentSource): ChunkMap {
  const videosByName = source.loadOnce(loadSpeciesVideos);
  const rows = source
    .loadOnce(loadStatusPdfs)
    .map(({ species, contentHash }) => ({
      statusPdfHash: contentHash,
      videos: videosByName.get(species.scientificName) ?? [],
    }));
  return buildRowShards(
    SPECIES_MEDIA_CHUNK_PREFIX,
    rows,
    storedMediaSchema.keyof().options,
  );
}
