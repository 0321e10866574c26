/** Names and schemas of the species chunks, shared by the publisher and the app. */
import { z } from 'zod';
import { continentSchema } from '../../types/geography';
import {
  dietSchema,
  habitatSchema,
  iucnStatusSchema,
  MAX_PROMINENCE,
  speciesTypeSchema,
  type SpeciesIndex,
  type SpeciesSummary,
} from '../../types/species';
import { familyProfileSchema } from '../../types/speciesProfile';
import { CLAW_ANSWERS } from '../../types/traitQuery';
import {
  createColumnSchema,
  hasEqualColumnLengths,
  isStringArray,
} from '../catalog/columnarTable';
import { getShardIndex } from '../catalog/sharding';

export const SPECIES_CHUNK_NAMES = {
  firstPage: 'species/first-page',
  index: 'species/index',
  taxa: 'species/taxa',
  traits: 'species/traits',
  detailsPrefix: 'species/details',
} as const;

const FAMILY_SHARD_COUNT = 32;

export function createSpeciesSlug(scientificName: string): string {
  return scientificName.toLowerCase().replace(' ', '-');
}

export function getFamilyChunkName(family: string): string {
  return `species/families-${getShardIndex(family, FAMILY_SHARD_COUNT)}`;
}

const textColumn = createColumnSchema(z.custom<string[]>(isStringArray));
const nullableTextColumn = createColumnSchema(z.string().nullable().array());
const sizeColumn = createColumnSchema(z.number().nullable().array());

export const summaryColumnsSchema = z.object({
  /** Null where the id equals `createSpeciesSlug(scientificName)`. */
  id: nullableTextColumn,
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
  prominence: createColumnSchema(z.int().min(0).max(MAX_PROMINENCE).array()),
  habitat: createColumnSchema(habitatSchema.nullable().array()),
  silhouetteKey: textColumn,
  pawIllustrationKey: nullableTextColumn,
});

const summariesSchema = summaryColumnsSchema
  .refine(hasEqualColumnLengths, 'columns must have equal lengths')
  .transform((columns): SpeciesSummary[] =>
    columns.id.map((id, index) => ({
      id: id ?? createSpeciesSlug(columns.scientificName[index]),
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
      prominence: columns.prominence[index],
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

export const taxaChunkSchema = z.object({
  synonyms: z.object({ synonym: textColumn, speciesId: textColumn }),
  groups: z.object({ taxon: textColumn, commonName: textColumn }),
});
export type TaxaChunk = z.infer<typeof taxaChunkSchema>;

/** Quick identify's table, sorted by common name. `speciesIndex` refers to `SpeciesIndex.species`. */
export const traitColumnsSchema = z.object({
  speciesIndex: z.custom<number[]>(
    values => Array.isArray(values) && values.every(Number.isInteger),
    'expected an array of integers',
  ),
  toeCounts: createColumnSchema(z.int().array().array()),
  clawAnswers: createColumnSchema(z.enum(CLAW_ANSWERS).array().array()),
});

export const familyChunkSchema = z.record(z.string(), familyProfileSchema);
