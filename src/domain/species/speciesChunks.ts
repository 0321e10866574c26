/** Names and schemas of the species chunks, shared by the publisher and the app. */
import { z } from 'zod';
import { continentSchema } from '../../types/geography';
import {
  dietSchema,
  habitatSchema,
  iucnStatusSchema,
  speciesTypeSchema,
  type SpeciesIndex,
  type SpeciesSummary,
} from '../../types/species';
import {
  familyProfileSchema,
  MAX_PROMINENCE,
  type SpeciesNames,
} from '../../types/speciesProfile';
import {
  createColumnSchema,
  hasEqualColumnLengths,
  isStringArray,
} from '../catalog/columnarTable';
import { getShardIndex } from '../catalog/sharding';

export const SPECIES_CHUNK_NAMES = {
  firstPage: 'species/first-page',
  index: 'species/index',
  names: 'species/names',
  taxa: 'species/taxa',
  detailsPrefix: 'species/details',
} as const;

const FAMILY_SHARD_COUNT = 32;
const SPECIES_PER_SHARD = 48;
const UNEQUAL_LENGTHS_MESSAGE = 'columns must have equal lengths';

export function getFamilyChunkName(family: string): string {
  return `species/families-${getShardIndex(family, FAMILY_SHARD_COUNT)}`;
}

/** Assigns species to shards round-robin, which spreads the long full profiles evenly. */
export function getShardPosition(
  chunkPrefix: string,
  speciesIndex: number,
  speciesCount: number,
): { chunkName: string; rowIndex: number } {
  const shardCount = Math.ceil(speciesCount / SPECIES_PER_SHARD);
  return {
    chunkName: `${chunkPrefix}-${speciesIndex % shardCount}`,
    rowIndex: Math.floor(speciesIndex / shardCount),
  };
}

const textColumn = createColumnSchema(z.custom<string[]>(isStringArray));
const sizeColumn = createColumnSchema(z.number().nullable().array());

export const summaryColumnsSchema = z.object({
  id: textColumn,
  commonName: textColumn,
  scientificName: textColumn,
  type: createColumnSchema(speciesTypeSchema.array()),
  order: textColumn,
  family: textColumn,
  diet: createColumnSchema(dietSchema.nullable().array()),
  iucnStatus: createColumnSchema(iucnStatusSchema.nullable().array()),
  continents: createColumnSchema(continentSchema.array().array()),
  sizeMinCm: sizeColumn,
  sizeMaxCm: sizeColumn,
  isDomestic: createColumnSchema(z.boolean().array()),
  hasFullProfile: createColumnSchema(z.boolean().array()),
  habitat: createColumnSchema(habitatSchema.nullable().array()),
  silhouetteKey: textColumn,
  pawIllustrationKey: createColumnSchema(z.string().nullable().array()),
});

const summariesSchema = summaryColumnsSchema
  .refine(hasEqualColumnLengths, UNEQUAL_LENGTHS_MESSAGE)
  .transform((columns): SpeciesSummary[] =>
    columns.id.map((id, index) => ({
      id,
      commonName: columns.commonName[index],
      scientificName: columns.scientificName[index],
      type: columns.type[index],
      order: columns.order[index],
      family: columns.family[index],
      diet: columns.diet[index],
      iucnStatus: columns.iucnStatus[index],
      continents: columns.continents[index],
      sizeMinCm: columns.sizeMinCm[index],
      sizeMaxCm: columns.sizeMaxCm[index],
      isDomestic: columns.isDomestic[index],
      hasFullProfile: columns.hasFullProfile[index],
      habitat: columns.habitat[index],
      silhouetteKey: columns.silhouetteKey[index],
      pawIllustrationKey: columns.pawIllustrationKey[index],
    })),
  );

export const firstPageChunkSchema = z.object({
  species: summariesSchema,
  totalCount: z.int().nonnegative(),
});
export type FirstSpeciesPage = z.infer<typeof firstPageChunkSchema>;

export const indexChunkSchema = summariesSchema.transform(
  (species): SpeciesIndex => {
    const speciesById = new Map<string, SpeciesSummary>();
    species.forEach(summary => speciesById.set(summary.id, summary));
    return { species, speciesById };
  },
);

export const namesChunkSchema = z
  .object({
    otherNames: createColumnSchema(
      z.custom<string[][]>(
        value => Array.isArray(value) && value.every(isStringArray),
      ),
    ),
    prominence: createColumnSchema(z.int().min(0).max(MAX_PROMINENCE).array()),
  })
  .refine(hasEqualColumnLengths, UNEQUAL_LENGTHS_MESSAGE)
  .transform((columns): SpeciesNames[] =>
    columns.otherNames.map((otherNames, index) => ({
      otherNames,
      prominence: columns.prominence[index],
    })),
  );

export const taxaChunkSchema = z.object({
  synonyms: z.object({ synonym: textColumn, speciesId: textColumn }),
  groups: z.object({ taxon: textColumn, commonName: textColumn }),
});
export type TaxaChunk = z.infer<typeof taxaChunkSchema>;

export const familyChunkSchema = z.record(z.string(), familyProfileSchema);
