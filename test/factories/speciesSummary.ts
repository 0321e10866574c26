/** A species summary for tests. The defaults describe a red fox. */
import type { SpeciesSummary } from '../../src/types/species';

export function createSpeciesSummary(
  overrides: Partial<SpeciesSummary> = {},
): SpeciesSummary {
  return {
    id: 'vulpes-vulpes',
    commonName: 'Red Fox',
    scientificName: 'Vulpes vulpes',
    type: 'mammal',
    order: 'Carnivora',
    family: 'Canidae',
    diet: 'carnivore',
    iucnStatus: 'LC',
    continents: ['Europe'],
    sizeMinCm: 55,
    sizeMaxCm: 90,
    isDomestic: false,
    hasFullProfile: true,
    prominence: 3,
    habitat: 'forest',
    silhouetteKey: 'fox',
    pawIllustrationKey: 'red-fox',
    ...overrides,
  };
}
