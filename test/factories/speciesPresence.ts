/** A SpeciesPresence that treats a whole continent as the selected location. */
import type { Continent } from '../../src/types/geography';
import type { SpeciesPresence } from '../../src/types/species';

export function createContinentPresence(continent: Continent): SpeciesPresence {
  return {
    continent,
    getLevel: species =>
      species.isDomestic || species.continents.includes(continent)
        ? 'inRange'
        : 'outOfRange',
  };
}
