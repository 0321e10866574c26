import { EMPTY_SPECIES_FILTERS, filterSpecies } from '../filterSpecies';

const tiger = { type: 'mammal', diet: 'carnivore', iucnStatus: 'EN' };
const eagle = { type: 'bird', diet: 'carnivore', iucnStatus: 'LC' };
const frog = { type: 'amphibian', diet: null, iucnStatus: null };

function applyFilters(filters) {
  return filterSpecies([tiger, eagle, frog], {
    ...EMPTY_SPECIES_FILTERS,
    ...filters,
  });
}

describe('filterSpecies', () => {
  it('combines values of one field with OR', () => {
    expect(applyFilters({ types: ['mammal', 'amphibian'] })).toEqual([
      tiger,
      frog,
    ]);
  });

  it('combines fields with AND', () => {
    expect(
      applyFilters({ diets: ['carnivore'], iucnStatuses: ['EN'] }),
    ).toEqual([tiger]);
  });

  it('does not treat an unknown status as Not Evaluated', () => {
    expect(applyFilters({ iucnStatuses: ['NE'] })).toEqual([]);
  });
});
