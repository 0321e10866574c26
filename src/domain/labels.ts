/** User-facing labels of the data model's enumerations. */
import type { Continent } from '../types/geography';
import type { Foot, Gait, Substrate } from '../types/observation';
import type { Diet, IucnStatus, SpeciesType } from '../types/species';

export const SPECIES_TYPE_LABELS: Record<SpeciesType, string> = {
  mammal: 'Mammal',
  bird: 'Bird',
  reptile: 'Reptile',
  amphibian: 'Amphibian',
  fish: 'Fish',
  insect: 'Insect',
  other: 'Other',
};

export const DIET_LABELS: Record<Diet, string> = {
  carnivore: 'Carnivore',
  herbivore: 'Herbivore',
  omnivore: 'Omnivore',
  insectivore: 'Insectivore',
  piscivore: 'Piscivore',
};

export const IUCN_STATUS_LABELS: Record<IucnStatus, string> = {
  LC: 'Least Concern',
  NT: 'Near Threatened',
  VU: 'Vulnerable',
  EN: 'Endangered',
  CR: 'Critically Endangered',
  EW: 'Extinct in the Wild',
  EX: 'Extinct',
  DD: 'Data Deficient',
  NE: 'Not Evaluated',
};

export const CONTINENT_LABELS: Record<Continent, string> = {
  Africa: 'Africa',
  Asia: 'Asia',
  Europe: 'Europe',
  NorthAmerica: 'North America',
  SouthAmerica: 'South America',
  Oceania: 'Oceania',
  Antarctica: 'Antarctica',
};

export const FOOT_LABELS: Record<Foot, string> = {
  front: 'Front',
  hind: 'Hind',
};

export const SUBSTRATE_LABELS: Record<Substrate, string> = {
  firm: 'Firm',
  mud: 'Mud',
  sand: 'Sand',
  snow: 'Snow',
};

export const GAIT_LABELS: Record<Gait, string> = {
  walk: 'Walk',
  trot: 'Trot',
  lope: 'Lope',
  bound: 'Bound',
  hop: 'Hop',
  sprawl: 'Sprawl',
};
