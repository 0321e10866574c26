/** Reads a species' status PDF key and videos from the catalog. */
import {
  getStatusPdfKey,
  SPECIES_MEDIA_CHUNK_PREFIX,
  storedMediaSchema,
} from '../domain/media/mediaChunks';
import type { Catalog } from '../types/catalog';
import type { SpeciesMedia } from '../types/media';
import { loadSpeciesRow } from './speciesService';

/** Returns null for an unknown id. */
export async function loadSpeciesMedia(
  catalog: Catalog,
  speciesId: string,
): Promise<SpeciesMedia | null> {
  const result = await loadSpeciesRow(
    catalog,
    speciesId,
    SPECIES_MEDIA_CHUNK_PREFIX,
    storedMediaSchema,
  );
  return (
    result && {
      statusPdfKey: getStatusPdfKey(speciesId, result.row.statusPdfHash),
      videos: result.row.videos,
    }
  );
}
