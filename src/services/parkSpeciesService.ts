/** Reads from the catalog which species live in a park, and which parks have a species. */
import {
  PARK_CHUNK_NAMES,
  signatureCountsChunkSchema,
  speciesParksRowSchema,
} from '../domain/parks/parkChunks';
import {
  applyParkEvidence,
  listParkSpecies,
} from '../domain/parks/parkSpecies';
import type { Catalog } from '../types/catalog';
import type { SelectedLocation } from '../types/geography';
import {
  EVIDENCE_KINDS,
  type ParkOccurrence,
  type ParkSpecies,
} from '../types/park';
import type { SpeciesPresence } from '../types/species';
import { loadPark, loadParkIndex } from './parkService';
import { loadSpeciesPresence } from './rangeService';
import { loadSpeciesIndex, loadSpeciesRow } from './speciesService';

/** Empty for an unknown `parkId`. */
export async function loadParkSpecies(
  catalog: Catalog,
  parkId: string,
): Promise<ParkSpecies[]> {
  const park = await loadPark(catalog, parkId);
  if (!park) {
    return [];
  }
  const [index, presence, signatureCounts] = await Promise.all([
    loadSpeciesIndex(catalog),
    loadSpeciesPresence(catalog, park),
    catalog.loadChunk(
      PARK_CHUNK_NAMES.signatureCounts,
      signatureCountsChunkSchema,
    ),
  ]);
  return listParkSpecies(park, index, presence, signatureCounts);
}

/** Ordered by evidence kind. Empty for an unknown `speciesId`. */
export async function loadSpeciesParks(
  catalog: Catalog,
  speciesId: string,
): Promise<ParkOccurrence[]> {
  const result = await loadSpeciesRow(
    catalog,
    speciesId,
    PARK_CHUNK_NAMES.bySpeciesPrefix,
    speciesParksRowSchema,
  );
  if (!result) {
    return [];
  }
  const { parks } = await loadParkIndex(catalog);
  return EVIDENCE_KINDS.flatMap(evidenceKind =>
    result.row[evidenceKind].map(parkIndex => ({
      park: parks[parkIndex],
      evidenceKind,
    })),
  );
}

/** Presence by range, extended by the park's own lists when `location` is a park. */
export async function loadLocationPresence(
  catalog: Catalog,
  location: SelectedLocation,
): Promise<SpeciesPresence> {
  const presence = await loadSpeciesPresence(catalog, location.coordinates);
  const park =
    location.parkId === null ? null : await loadPark(catalog, location.parkId);
  return park ? applyParkEvidence(presence, park) : presence;
}
