/** The full species record, and the parts of it that the catalog stores. */
import { z } from 'zod';
import type { SpeciesSummary } from './species';

export const SOURCE_IDS = [
  'mdd',
  'combine',
  'pantheria',
  'phylacine',
  'eltontraits',
  'avilist',
  'avonet',
  'ioc',
  'garnett',
  'storchova',
  'atlantic-birds',
  'amniote',
  'anage',
  'repttraits',
  'squambase',
  'gard',
  'amphibiaweb',
  'amphibio',
  'npspecies',
  'model-written',
] as const;
export const sourceIdSchema = z.enum(SOURCE_IDS);
export type SourceId = z.infer<typeof sourceIdSchema>;

/** A `mean` has equal minimum and maximum. A `maximum` has a null minimum. */
export const FIGURE_KINDS = ['range', 'mean', 'maximum'] as const;
export type FigureKind = (typeof FIGURE_KINDS)[number];

export const SIZE_MEASURES = [
  'headBody',
  'total',
  'shell',
  'wingspan',
  'snoutVent',
  'height',
  'body',
] as const;
export type SizeMeasure = (typeof SIZE_MEASURES)[number];

export const SPECIES_TRAITS = [
  'marine',
  'inlandWaters',
  'arboreal',
  'burrowing',
  'rockDwelling',
  'diurnal',
  'nocturnal',
  'migratory',
  'partlyMigratory',
  'venomous',
] as const;
export type SpeciesTrait = (typeof SPECIES_TRAITS)[number];

const nullableText = z.string().nullable();
const nullableFigure = z.number().positive().nullable();

export const speciesDetailsSchema = z.object({
  otherNames: z.array(z.string()),
  synonyms: z.array(z.string()),
  taxonomySource: sourceIdSchema,
  dietSource: sourceIdSchema.nullable(),
  iucnSource: sourceIdSchema.nullable(),
  /** Listed only for a species that is confined to a few countries. */
  countryNames: z.array(z.string()),
  traits: z.array(z.enum(SPECIES_TRAITS)),
  sizeKind: z.enum(FIGURE_KINDS).nullable(),
  sizeMeasure: z.enum(SIZE_MEASURES).nullable(),
  sizeSource: sourceIdSchema.nullable(),
  weightMinKg: nullableFigure,
  weightMaxKg: nullableFigure,
  weightKind: z.enum(FIGURE_KINDS).nullable(),
  weightSource: sourceIdSchema.nullable(),
  groupName: nullableText,
  description: nullableText,
  trackingTips: nullableText,
  safety: nullableText,
  toeCount: z.int().positive().nullable(),
  mddId: nullableText,
  birdlifeId: nullableText,
  ebirdCode: nullableText,
  amphibiawebId: nullableText,
  updatedAt: z.iso.datetime({ offset: true }),
});
export type SpeciesDetails = z.infer<typeof speciesDetailsSchema>;

export const familyProfileSchema = z.object({
  commonName: z.string(),
  groupName: nullableText,
  trackingTips: nullableText,
  safety: nullableText,
});
export type FamilyProfile = z.infer<typeof familyProfileSchema>;

export const FAMILY_FIELDS = ['groupName', 'trackingTips', 'safety'] as const;
type FamilyField = (typeof FAMILY_FIELDS)[number];

export interface ReferenceLink {
  label: string;
  url: string;
}

export interface SpeciesProfile extends SpeciesSummary, SpeciesDetails {
  /** Model-written for a full profile, otherwise composed from the other fields. */
  description: string;
  familyCommonName: string | null;
  /** Fields whose text is the family's rather than this species' own. */
  familyFields: readonly FamilyField[];
  /** The key for `loadSpeciesRange`. Domestic animals have no range. */
  rangeGeoJsonKey: string | null;
  referenceLinks: readonly ReferenceLink[];
  soundQuery: string | null;
}

export interface TaxonGroup {
  rank: 'genus' | 'family' | 'order';
  scientificName: string;
  commonName: string | null;
  /** In index order. */
  members: readonly SpeciesSummary[];
}

export type Taxon = { rank: 'species'; species: SpeciesSummary } | TaxonGroup;
