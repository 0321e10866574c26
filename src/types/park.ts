/** A park's summary for lists, and the details that its page adds. */
import { z } from 'zod';
import type { Landscape } from './drawing';
import type { Continent, Coordinates } from './geography';
import { videoSchema } from './media';
import type { SpeciesSummary } from './species';

export const SURVEY_SOURCE_IDS = [
  'npspecies',
  'neocarn',
  'team',
  'ecl',
  'mapppd',
] as const;
export type SurveySourceId = (typeof SURVEY_SOURCE_IDS)[number];

/** `offshore` is an island or marine park. */
export const COAST_POSITIONS = ['inland', 'coastal', 'offshore'] as const;
export type CoastPosition = (typeof COAST_POSITIONS)[number];

export interface ParkSummary extends Coordinates {
  id: string;
  name: string;
  country: string;
  continent: Continent;
  /** Selects the placeholder image. It is an estimate, so no text displays it. */
  landscape: Landscape;
  isFeatured: boolean;
  /** True when `lat` and `lon` are model-written. They are a center in either case, never an entrance. */
  isPositionApproximate: boolean;
}

export interface ParkIndex {
  /** Featured parks first, then the rest, each sorted by name. */
  parks: readonly ParkSummary[];
  parksById: ReadonlyMap<string, ParkSummary>;
}

export const webUrlSchema = z
  .string()
  .regex(/^https?:\/\/\S+$/, 'expected an http or https URL');
export const phoneNumberSchema = z
  .string()
  .regex(
    /^\+[1-9]\d{6,14}$/,
    'expected an E.164 number: "+", the country code, then digits only',
  );

export const parkDetailsSchema = z.object({
  description: z.string(),
  areaKm2: z.number().positive().nullable(),
  establishedYear: z.int().nullable(),
  isWorldHeritageSite: z.boolean(),
  isPermitRequired: z.boolean(),
  coastPosition: z.enum(COAST_POSITIONS),
  website: webUrlSchema.nullable(),
  phone: phoneNumberSchema.nullable(),
  email: z.email().nullable(),
  wikipediaUrl: webUrlSchema.nullable(),
  /** Signature species, in the editor's order. Only featured parks have them. */
  speciesIds: z.array(z.string()),
  recordedSpeciesIds: z.array(z.string()),
  surveySourceIds: z.array(z.enum(SURVEY_SOURCE_IDS)),
  videos: z.array(videoSchema),
});
export type ParkDetails = z.infer<typeof parkDetailsSchema>;

export type Park = ParkSummary & ParkDetails;

export const EVIDENCE_KINDS = ['signature', 'recorded', 'likely'] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

export interface ParkSpecies {
  species: SpeciesSummary;
  evidenceKind: EvidenceKind;
}

/** A park where a species occurs. */
export interface ParkOccurrence {
  park: ParkSummary;
  evidenceKind: EvidenceKind;
}
