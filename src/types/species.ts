/** Species enumerations and the summary record that lists display. */
import { z } from 'zod';
import type { Continent } from './geography';

export const SPECIES_TYPES = [
  'mammal',
  'bird',
  'reptile',
  'amphibian',
  'fish',
  'insect',
  'other',
] as const;
export const speciesTypeSchema = z.enum(SPECIES_TYPES);
export type SpeciesType = z.infer<typeof speciesTypeSchema>;

export const DIETS = [
  'carnivore',
  'herbivore',
  'omnivore',
  'insectivore',
  'piscivore',
] as const;
export const dietSchema = z.enum(DIETS);
export type Diet = z.infer<typeof dietSchema>;

export const IUCN_STATUSES = [
  'LC',
  'NT',
  'VU',
  'EN',
  'CR',
  'EW',
  'EX',
  'DD',
  'NE',
] as const;
export const iucnStatusSchema = z.enum(IUCN_STATUSES);
export type IucnStatus = z.infer<typeof iucnStatusSchema>;

export const HABITATS = [
  'forest',
  'grassland',
  'desert',
  'mountain',
  'wetland',
  'marine',
  'polar',
  'farmland',
] as const;
export const habitatSchema = z.enum(HABITATS);
export type Habitat = z.infer<typeof habitatSchema>;

export const MAX_PROMINENCE = 3;

export interface SpeciesSummary {
  id: string;
  commonName: string;
  scientificName: string;
  type: SpeciesType;
  order: string;
  family: string;
  diet: Diet | null;
  iucnStatus: IucnStatus | null;
  continents: readonly Continent[];
  sizeMinCm: number | null;
  sizeMaxCm: number | null;
  isDomestic: boolean;
  hasFullProfile: boolean;
  /** 0 for a short profile, up to `MAX_PROMINENCE` for a household name. */
  prominence: number;
  habitat: Habitat | null;
  silhouetteKey: string;
  pawIllustrationKey: string | null;
}

export interface SpeciesIndex {
  /** Full profiles first, then the rest, each sorted by common name. */
  species: readonly SpeciesSummary[];
  speciesById: ReadonlyMap<string, SpeciesSummary>;
}

/** `sameContinent` applies to species whose range is known only by continent or large country. */
export type PresenceLevel = 'inRange' | 'sameContinent' | 'outOfRange';

export interface SpeciesPresence {
  continent: Continent | null;
  getLevel(species: SpeciesSummary): PresenceLevel;
}
