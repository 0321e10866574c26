/** Builds the species chunks: first page, index, names, taxa, details and families. */
import { rollup } from 'd3-array';
import { encodeTable } from '../../src/domain/catalog/columnarTable';
import {
  getFamilyChunkName,
  getShardPosition,
  SPECIES_CHUNK_NAMES,
  summaryColumnsSchema,
} from '../../src/domain/species/speciesChunks';
import { speciesDetailsSchema } from '../../src/types/speciesProfile';
import type { ChunkMap, ContentSource } from '../content/contentSource';
import { loadSpeciesEntries } from './loadSpeciesEntries';
import { loadTaxonGroups } from './loadTaxonGroups';

const FIRST_PAGE_SIZE = 30;
const SUMMARY_COLUMNS = summaryColumnsSchema.keyof().options;

/** `rows` has one item per species, in index order. */
export function buildSpeciesShards<Row extends object>(
  chunkPrefix: string,
  rows: readonly Row[],
  columnNames: readonly (keyof Row & string)[],
): ChunkMap {
  return Object.fromEntries(
    rollup(
      rows.entries(),
      entries =>
        encodeTable(
          entries.map(([, row]) => row),
          columnNames,
        ),
      ([index]) => getShardPosition(chunkPrefix, index, rows.length).chunkName,
    ),
  );
}

export function buildSpeciesChunks(source: ContentSource): ChunkMap {
  const entries = source.loadOnce(loadSpeciesEntries);
  const { familiesByName, groupNames } = source.loadOnce(loadTaxonGroups);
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
      species: encodeTable(entries.slice(0, FIRST_PAGE_SIZE), SUMMARY_COLUMNS),
      totalCount: entries.length,
    },
    [SPECIES_CHUNK_NAMES.index]: encodeTable(entries, SUMMARY_COLUMNS),
    [SPECIES_CHUNK_NAMES.names]: encodeTable(entries, [
      'otherNames',
      'prominence',
    ]),
    [SPECIES_CHUNK_NAMES.taxa]: {
      synonyms: encodeTable(synonyms, ['synonym', 'speciesId']),
      groups: encodeTable(groupNames, ['taxon', 'commonName']),
    },
    ...buildSpeciesShards(
      SPECIES_CHUNK_NAMES.detailsPrefix,
      entries,
      speciesDetailsSchema.keyof().options,
    ),
    ...Object.fromEntries(familyChunks),
  };
}
