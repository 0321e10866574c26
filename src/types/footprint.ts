/** Footprint records in the catalog, and the input and output of their ranking. */
import { z } from 'zod';
import type { FootprintForm } from './drawing';
import {
  footSchema,
  gaitSchema,
  type Gait,
  type Substrate,
} from './observation';
import type { SpeciesSummary } from './species';

/** Coarse outline classes that need no tracking experience to distinguish. */
export const FOOTPRINT_SHAPES = [
  'ovalPaw',
  'roundPaw',
  'fanPaw',
  'broadSole',
  'hand',
  'lobedPalm',
  'elongated',
  'pointedHoof',
  'bluntHoof',
  'singleHoof',
  'columnar',
  'birdToes',
  'webbed',
  'splayed',
] as const;
export const footprintShapeSchema = z.enum(FOOTPRINT_SHAPES);
export type FootprintShape = z.infer<typeof footprintShapeSchema>;

/** How often claws mark. Hooves and flat nails are `never`. */
export const CLAW_FREQUENCIES = [
  'usually',
  'sometimes',
  'rarely',
  'never',
] as const;
const clawFrequencySchema = z.enum(CLAW_FREQUENCIES);
export type ClawFrequency = z.infer<typeof clawFrequencySchema>;

/** How often the species' footprints are found within its range. */
export const ABUNDANCES = ['common', 'uncommon', 'rare'] as const;
const abundanceSchema = z.enum(ABUNDANCES);
export type Abundance = z.infer<typeof abundanceSchema>;

/** Whether a length includes the claws. */
export const CLAW_CONVENTIONS = ['no', 'yes', 'unstated'] as const;

export const TOE_COUNTS = [1, 2, 3, 4, 5] as const;
export const MAX_TOE_COUNT = TOE_COUNTS.length;

/** Equal bounds are one typical value. `isApproximate` marks an uncited figure. */
const footprintDimensionSchema = z.object({
  minMm: z.number().positive(),
  maxMm: z.number().positive(),
  isApproximate: z.boolean(),
});
export type FootprintDimension = z.infer<typeof footprintDimensionSchema>;

const footRecordSchema = z.object({
  foot: footSchema,
  length: footprintDimensionSchema,
  width: footprintDimensionSchema,
  clawsInLength: z.enum(CLAW_CONVENTIONS),
  toeCount: z.int().min(1).max(MAX_TOE_COUNT),
  claws: clawFrequencySchema,
  shape: footprintShapeSchema,
});
export type FootRecord = z.infer<typeof footRecordSchema>;

/** `feet` is front then hind; a bird has only the hind foot. */
export const footprintRecordSchema = z.object({
  speciesId: z.string(),
  formKey: z.string(),
  gait: gaitSchema,
  abundance: abundanceSchema,
  sourceUrl: z.string().nullable(),
  feet: z.array(footRecordSchema).min(1).max(2),
});
export type FootprintRecord = z.infer<typeof footprintRecordSchema>;

/** The typical footprint of a genus, family or order. A bird has no front toes. */
export const taxonFootprintSchema = z.object({
  taxon: z.string(),
  formKey: z.string(),
  frontToeCount: z.int().nullable(),
  hindToeCount: z.int(),
  claws: clawFrequencySchema,
  gait: gaitSchema,
});
export type TaxonFootprint = z.infer<typeof taxonFootprintSchema>;

/** A null value exempts a taxon from the footprint of the rank above it. */
export type TaxonFootprintTable = Readonly<
  Record<string, TaxonFootprint | null>
>;

export const similarSpeciesPairSchema = z.object({
  speciesIds: z.tuple([z.string(), z.string()]),
  diagnosticTrait: z.string(),
});
export type SimilarSpeciesPair = z.infer<typeof similarSpeciesPairSchema>;

/** What the user observed. An absent field is unanswered. */
export interface FootprintQuery {
  shape?: FootprintShape;
  toeCount?: number;
  hasClaws?: boolean;
  lengthMm?: number;
  widthMm?: number;
  /** The uncertainty of a ruler measurement. It widens the size tolerance. */
  uncertaintyMm?: number;
  gait?: Gait;
  substrate?: Substrate;
}

export type FootprintTrait =
  | 'shape'
  | 'toeCount'
  | 'claws'
  | 'length'
  | 'width'
  | 'gait'
  | 'range';

export interface FootprintCandidate {
  species: SpeciesSummary;
  record: FootprintRecord;
}

export interface FootprintMatch extends FootprintCandidate {
  /** The foot that fits the query best. */
  foot: FootRecord;
  /** Share of the total score of all ranked candidates, from 0 to 1. */
  score: number;
  matchedTraits: FootprintTrait[];
  mismatchedTraits: FootprintTrait[];
}

export interface IllustratedRecord extends FootprintCandidate {
  form: FootprintForm;
}

/** What a species page shows: the species' own record, or the footprint of its taxon. */
export type SpeciesTracks =
  | ({ level: 'species' } & IllustratedRecord)
  | { level: 'taxon'; taxonFootprint: TaxonFootprint; form: FootprintForm };

export interface SimilarCandidate extends FootprintCandidate {
  diagnosticTrait: string;
}

export interface DiagnosticTrait {
  firstSpecies: SpeciesSummary;
  secondSpecies: SpeciesSummary;
  text: string;
}

export interface FootprintComparison {
  species: SpeciesSummary[];
  /** Omits a species that has no footprint record. */
  illustratedRecords: IllustratedRecord[];
  /** One item for each pair of `species` that the catalog lists as similar. */
  diagnosticTraits: DiagnosticTrait[];
}
