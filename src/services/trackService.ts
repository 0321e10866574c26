/** Reads footprint records, taxon footprints, similar species and the trait table from the catalog. */
import { z } from 'zod';
import {
  SPECIES_CHUNK_NAMES,
  traitColumnsSchema,
} from '../domain/species/speciesChunks';
import {
  getRecordChunkName,
  RECORD_CHUNK_NAMES,
  SIMILAR_SPECIES_CHUNK_NAME,
  TAXON_FOOTPRINTS_CHUNK_NAME,
} from '../domain/tracks/trackChunks';
import type { Catalog } from '../types/catalog';
import {
  footprintRecordSchema,
  similarSpeciesPairSchema,
  taxonFootprintSchema,
  type FootprintCandidate,
  type FootprintRecord,
  type SimilarSpeciesPair,
  type TaxonFootprintTable,
} from '../types/footprint';
import type { SpeciesTraits } from '../types/traitQuery';
import { loadSpeciesIndex } from './speciesService';

const recordsChunkSchema = z.array(footprintRecordSchema);
const similarSpeciesChunkSchema = z.array(similarSpeciesPairSchema);
const taxonFootprintsChunkSchema = z.record(
  z.string(),
  taxonFootprintSchema.nullable(),
);

async function loadAllRecords(catalog: Catalog): Promise<FootprintRecord[]> {
  const shards = await Promise.all(
    RECORD_CHUNK_NAMES.map(chunkName =>
      catalog.loadChunk(chunkName, recordsChunkSchema),
    ),
  );
  return shards.flat();
}

export async function loadFootprintRecord(
  catalog: Catalog,
  speciesId: string,
): Promise<FootprintRecord | null> {
  const records = await catalog.loadChunk(
    getRecordChunkName(speciesId),
    recordsChunkSchema,
  );
  return records.find(record => record.speciesId === speciesId) ?? null;
}

/** Every species that has a footprint record, sorted by common name. */
export async function loadFootprintCandidates(
  catalog: Catalog,
): Promise<FootprintCandidate[]> {
  const [index, records] = await Promise.all([
    loadSpeciesIndex(catalog),
    loadAllRecords(catalog),
  ]);
  const recordsById = new Map(
    records.map(record => [record.speciesId, record]),
  );
  return index.species.flatMap(species => {
    const record = recordsById.get(species.id);
    return record ? { species, record } : [];
  });
}

export function loadTaxonFootprints(
  catalog: Catalog,
): Promise<TaxonFootprintTable> {
  return catalog.loadChunk(
    TAXON_FOOTPRINTS_CHUNK_NAME,
    taxonFootprintsChunkSchema,
  );
}

export function loadSimilarSpeciesPairs(
  catalog: Catalog,
): Promise<SimilarSpeciesPair[]> {
  return catalog.loadChunk(
    SIMILAR_SPECIES_CHUNK_NAME,
    similarSpeciesChunkSchema,
  );
}

/** Sorted by common name. */
export async function loadSpeciesTraits(
  catalog: Catalog,
): Promise<SpeciesTraits[]> {
  const [{ species }, columns] = await Promise.all([
    loadSpeciesIndex(catalog),
    catalog.loadChunk(SPECIES_CHUNK_NAMES.traits, traitColumnsSchema),
  ]);
  return columns.speciesIndex.map((speciesIndex, rowIndex) => ({
    species: species[speciesIndex],
    toeCounts: columns.toeCounts[rowIndex],
    clawAnswers: columns.clawAnswers[rowIndex],
  }));
}
