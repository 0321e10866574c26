/** Builds the species chunks: first page, index, taxa, traits, details and families. */
import { rollup } from 'd3-array';
import { encodeTable } from '../../src/domain/catalog/columnarTable';
import {
  createSpeciesSlug,
  getFamilyChunkName,
  SPECIES_CHUNK_NAMES,
  summaryColumnsSchema,
  traitColumnsSchema,
} from '../../src/domain/species/speciesChunks';
import { createSpeciesTraits } from '../../src/domain/tracks/speciesTraits';
import { speciesDetailsSchema } from '../../src/types/speciesProfile';
import { buildRowShards } from '../buildRowShards';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadFootprintRecords } from '../tracks/loadFootprintRecords';
import { loadTaxonFootprints } from '../tracks/loadTaxonFootprints';
import { loadSpeciesEntries } from './loadSpeciesEntries';
import { loadTaxonGroups } from './loadTaxonGroups';

const FIRST_PAGE_SIZE = 30;
const SUMMARY_COLUMNS = summaryColumnsSchema.keyof().options;

function buildTraitsChunk(source: ContentSource): unknown {
  const entries = source.loadOnce(loadSpeciesEntries);
  const indexesById = new Map(entries.map(({ id }, index) => [id, index]));
  const rows = createSpeciesTraits(
    entries,
    [...source.loadOnce(loadFootprintRecords).values()],
    source.loadOnce(loadTaxonFootprints),
  ).map(traits => ({
    ...traits,
    speciesIndex: indexesById.get(traits.species.id),
  }));
  return encodeTable(rows, traitColumnsSchema.keyof().options);
}

export function buildSpeciesChunks(source: ContentSource): ChunkMap {
  const entries = source.loadOnce(loadSpeciesEntries);
  const { familiesByName, groupNames } = source.loadOnce(loadTaxonGroups);
  const summaries = entries.map(entry => ({
    ...entry,
    id: entry.id === createSpeciesSlug(entry.scientificName) ? null : entry.id,
  }));
  const synonyms = entries.flatMap(entry =>
    entry.synonyms.map(synonym => ({ synonym, speciesId: entry.id })),
  );
  // Families without a profile are included, so that every species' shard exists.
  const familyChunks = rollup(
    new Set(entries.map(entry => entry.family)),
    families =>
      Object.fromEntries(
        families.map(family => [family, familiesByName.get(family)]),
      ),
    family => getFamilyChunkName(family),
  );

  return {
    [SPECIES_CHUNK_NAMES.firstPage]: {
      species: encodeTable(
        summaries.slice(0, FIRST_PAGE_SIZE),
        SUMMARY_COLUMNS,
      ),
      totalCount: entries.length,
    },
    [SPECIES_CHUNK_NAMES.index]: encodeTable(summaries, SUMMARY_COLUMNS),
    [SPECIES_CHUNK_NAMES.taxa]: {
      synonyms: encodeTable(synonyms, ['synonym', 'speciesId']),
      groups: encodeTable(groupNames, ['taxon', 'commonName']),
    },
    [SPECIES_CHUNK_NAMES.traits]: buildTraitsChunk(source),
    ...buildRowShards(
      SPECIES_CHUNK_NAMES.detailsPrefix,
      entries,
      speciesDetailsSchema.keyof().options,
    ),
    ...Object.fromEntries(familyChunks),
  };
}
