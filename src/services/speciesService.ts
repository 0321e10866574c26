/** Reads species lists, profiles and taxa from the catalog. */
import type { z } from 'zod';
import {
  columnarTableSchema,
  readTableRow,
} from '../domain/catalog/columnarTable';
import { getShardPosition } from '../domain/catalog/sharding';
import { createSpeciesProfile } from '../domain/species/createSpeciesProfile';
import {
  familyChunkSchema,
  firstPageChunkSchema,
  getFamilyChunkName,
  indexChunkSchema,
  SPECIES_CHUNK_NAMES,
  taxaChunkSchema,
  type FirstSpeciesPage,
} from '../domain/species/speciesChunks';
import {
  findGroupMembers,
  findSpeciesByName,
  parseScientificName,
} from '../domain/species/taxonLookup';
import type { Catalog } from '../types/catalog';
import type { SpeciesIndex, SpeciesSummary } from '../types/species';
import {
  speciesDetailsSchema,
  type FamilyProfile,
  type SpeciesProfile,
  type Taxon,
} from '../types/speciesProfile';

/** The first screen's rows. The chunk's size does not depend on the species count. */
export function loadFirstSpeciesPage(
  catalog: Catalog,
): Promise<FirstSpeciesPage> {
  return catalog.loadChunk(SPECIES_CHUNK_NAMES.firstPage, firstPageChunkSchema);
}

export function loadSpeciesIndex(catalog: Catalog): Promise<SpeciesIndex> {
  return catalog.loadChunk(SPECIES_CHUNK_NAMES.index, indexChunkSchema);
}

/** Reads a species' row from the shards named `chunkPrefix`, or null for an unknown id. */
export async function loadSpeciesRow<Row>(
  catalog: Catalog,
  speciesId: string,
  chunkPrefix: string,
  rowSchema: z.ZodType<Row>,
): Promise<{ summary: SpeciesSummary; row: Row } | null> {
  const { species, speciesById } = await loadSpeciesIndex(catalog);
  const summary = speciesById.get(speciesId);
  if (!summary) {
    return null;
  }
  const { chunkName, rowIndex } = getShardPosition(
    chunkPrefix,
    species.indexOf(summary),
    species.length,
  );
  const table = await catalog.loadChunk(chunkName, columnarTableSchema);
  return { summary, row: rowSchema.parse(readTableRow(table, rowIndex)) };
}

async function loadFamilyProfile(
  catalog: Catalog,
  family: string,
): Promise<FamilyProfile | undefined> {
  const families = await catalog.loadChunk(
    getFamilyChunkName(family),
    familyChunkSchema,
  );
  return families[family];
}

export async function loadSpeciesProfile(
  catalog: Catalog,
  speciesId: string,
): Promise<SpeciesProfile | null> {
  const result = await loadSpeciesRow(
    catalog,
    speciesId,
    SPECIES_CHUNK_NAMES.detailsPrefix,
    speciesDetailsSchema,
  );
  if (!result) {
    return null;
  }
  const family = await loadFamilyProfile(catalog, result.summary.family);
  return createSpeciesProfile({ ...result.summary, ...result.row }, family);
}

/** Resolves a species, synonym, subspecies, genus, family or order name. */
export async function findTaxon(
  catalog: Catalog,
  scientificName: string,
): Promise<Taxon | null> {
  const [index, { synonyms, groups }] = await Promise.all([
    loadSpeciesIndex(catalog),
    catalog.loadChunk(SPECIES_CHUNK_NAMES.taxa, taxaChunkSchema),
  ]);
  const nameParts = parseScientificName(scientificName);
  if (nameParts.length > 1) {
    const species = findSpeciesByName(nameParts, index, synonyms);
    return species && { rank: 'species', species };
  }
  const [taxonName = ''] = nameParts;
  const group = findGroupMembers(taxonName, index.species);
  if (!group) {
    return null;
  }
  const commonName =
    group.rank === 'family'
      ? (await loadFamilyProfile(catalog, taxonName))?.commonName
      : groups.commonName[groups.taxon.indexOf(taxonName)];
  return {
    ...group,
    scientificName: taxonName,
    commonName: commonName ?? null,
  };
}
