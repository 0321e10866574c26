/** Composes a short profile's description from its recorded fields. */
import type { Diet, Habitat, SpeciesType } from '../../types/species';
import type { SpeciesProfile, SpeciesTrait } from '../../types/speciesProfile';
import { CONTINENT_LABELS } from '../labels';

export type DescriptionFields = Pick<
  SpeciesProfile,
  | 'commonName'
  | 'type'
  | 'family'
  | 'familyCommonName'
  | 'isDomestic'
  | 'iucnStatus'
  | 'continents'
  | 'countryNames'
  | 'habitat'
  | 'diet'
  | 'traits'
>;

/** Names such as "Goeldi's Monkey" take no article. */
const POSSESSIVE_PATTERN = /('s|s') /;

const TYPE_PHRASES: Record<SpeciesType, string> = {
  mammal: 'a mammal',
  bird: 'a bird',
  reptile: 'a reptile',
  amphibian: 'an amphibian',
  fish: 'a fish',
  insect: 'an insect',
  other: 'an animal',
};

const HABITAT_PHRASES: Record<Habitat, string> = {
  forest: 'is found in forest or woodland',
  grassland: 'is found in grassland or savanna',
  desert: 'is found in desert',
  mountain: 'is found in mountains',
  wetland: 'lives in or near water',
  marine: 'lives at sea or on the coast',
  polar: 'lives in polar regions',
  farmland: 'lives close to people',
};

const DIET_PHRASES: Record<Diet, string> = {
  carnivore: 'feeds mainly on other animals',
  herbivore: 'takes mainly plant food',
  omnivore: 'takes both plant and animal food',
  insectivore: 'feeds mainly on insects or other invertebrates',
  piscivore: 'feeds mainly on fish',
};

/** The habitat phrase covers the aquatic traits. */
const TRAIT_PHRASES: Partial<Record<SpeciesTrait, string>> = {
  arboreal: 'climbs in trees or bushes',
  burrowing: 'burrows',
  rockDwelling: 'keeps to rocks',
  diurnal: 'is active mostly by day',
  nocturnal: 'is mostly nocturnal',
  migratory: 'migrates with the seasons',
  partlyMigratory: 'migrates or wanders in part of its range',
  venomous: 'is venomous',
};

function joinPhrases(phrases: readonly string[]): string {
  return phrases.length > 1
    ? `${phrases.slice(0, -1).join(', ')} and ${phrases[phrases.length - 1]}`
    : phrases.join('');
}

function composeSentence(
  predicates: readonly (string | null | undefined)[],
): string | null {
  const phrases = predicates.filter(phrase => typeof phrase === 'string');
  return phrases.length > 0 ? `It ${joinPhrases(phrases)}.` : null;
}

function describeTaxonomy(fields: DescriptionFields): string {
  const typePhrase = fields.isDomestic
    ? 'a domestic animal'
    : TYPE_PHRASES[fields.type];
  const familyPhrase = fields.familyCommonName
    ? `${fields.familyCommonName} (${fields.family})`
    : `family ${fields.family}`;
  const article = POSSESSIVE_PATTERN.test(fields.commonName) ? '' : 'The ';
  return `${article}${fields.commonName} is ${typePhrase} of the ${familyPhrase}.`;
}

function describeDistribution(fields: DescriptionFields): string | null {
  const regionNames =
    fields.countryNames.length > 0
      ? fields.countryNames
      : fields.continents.map(continent => CONTINENT_LABELS[continent]);
  if (regionNames.length === 0) {
    return null;
  }
  return fields.iucnStatus === 'EW'
    ? `It is extinct in the wild, and once lived in ${joinPhrases(
        regionNames,
      )}.`
    : `It is recorded in ${joinPhrases(regionNames)}.`;
}

export function composeDescription(fields: DescriptionFields): string {
  const { habitat, diet, traits } = fields;
  return [
    describeTaxonomy(fields),
    describeDistribution(fields),
    composeSentence([
      habitat && HABITAT_PHRASES[habitat],
      diet && DIET_PHRASES[diet],
    ]),
    composeSentence(traits.map(trait => TRAIT_PHRASES[trait])),
  ]
    .filter(sentence => sentence !== null)
    .join(' ');
}
