/** Name and row schema of the media shards, shared by the publisher and the app. */
import { z } from 'zod';
import { videoSchema } from '../../types/media';
import { formatMediaKey } from './mediaKey';

export const SPECIES_MEDIA_CHUNK_PREFIX = 'media/species';

/** Stores only the hash of `statusPdfKey`, because the rest follows from the species' id. */
export const storedMediaSchema = z.object({
  statusPdfHash: z.string(),
  videos: z.array(videoSchema),
});

export function getStatusPdfKey(
  speciesId: string,
  contentHash: string,
): string {
  return formatMediaKey(`status/${speciesId}`, contentHash, 'pdf');
}
