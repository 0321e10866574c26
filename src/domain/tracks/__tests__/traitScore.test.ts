/** Tests Quick identify's score, count and order. */
import {
  createFootprintCandidate,
  createFootRecord,
} from '../../../../test/factories/footprint';
import { createSpeciesSummary } from '../../../../test/factories/speciesSummary';
import { SIZE_CLASSES } from '../../../types/traitQuery';
import { createSpeciesTraits } from '../speciesTraits';
import {
  countAnsweredTraits,
  countFullMatches,
  rankSpeciesByTraits,
} from '../traitScore';

const TAXON_FOOTPRINTS = {
  Sciuridae: {
    taxon: 'Sciuridae',
    formKey: 'squirrel',
    frontToeCount: 4,
    hindToeCount: 5,
    claws: 'usually',
    gait: 'bound',
  },
};

function createTraits(speciesOverrides, records = []) {
  return createSpeciesTraits(
    speciesOverrides.map(createSpeciesSummary),
    records,
    TAXON_FOOTPRINTS,
  );
}

function rankNames(speciesOverrides, query) {
  return rankSpeciesByTraits(createTraits(speciesOverrides), query).map(
    match => match.species.commonName,
  );
}

describe('countAnsweredTraits', () => {
  it('does not count an unknown claw answer', () => {
    expect(countAnsweredTraits({ type: 'mammal', claws: 'unknown' })).toBe(1);
  });
});

describe('countFullMatches', () => {
  it('counts every species when no trait is answered', () => {
    expect(countFullMatches(createTraits([{}, { type: 'bird' }]), {})).toBe(2);
  });

  it('excludes a species that misses one trait', () => {
    const traits = createTraits([{}, { diet: 'herbivore' }]);
    expect(
      countFullMatches(traits, { continent: 'Europe', diet: 'carnivore' }),
    ).toBe(1);
  });

  it.each([
    ['a range that overlaps two classes', 40, 60, ['small', 'medium']],
    ['a range that ends at 150 cm', 100, 150, ['medium']],
    ['a range that starts at 10 cm', 10, 20, ['small']],
    ['a mean within 20% of the next class', 138, 138, ['medium', 'large']],
    ['a mean over 20% from the next class', 120, 120, ['medium']],
    ['a maximum just under the next class', null, 140, ['medium']],
    ['an unknown size', null, null, []],
  ])(
    'matches the size classes of %s',
    (_title, sizeMinCm, sizeMaxCm, expectedClasses) => {
      const traits = createTraits([{ sizeMinCm, sizeMaxCm }]);
      const matchedClasses = SIZE_CLASSES.filter(
        sizeClass => countFullMatches(traits, { sizeClass }) === 1,
      );
      expect(matchedClasses).toEqual(expectedClasses);
    },
  );

  it.each([4, 5])('matches %i toes on either foot of the family', toeCount => {
    expect(
      countFullMatches(createTraits([{ family: 'Sciuridae' }]), { toeCount }),
    ).toBe(1);
  });

  it('falls back to the claws of the family', () => {
    expect(
      countFullMatches(createTraits([{ family: 'Sciuridae' }]), {
        claws: 'yes',
      }),
    ).toBe(1);
  });

  it('prefers the claws of the species record to those of the family', () => {
    const { record } = createFootprintCandidate('squirrel', {
      feet: [createFootRecord({ claws: 'rarely' })],
    });
    const traits = createTraits(
      [{ id: 'squirrel', family: 'Sciuridae' }],
      [record],
    );
    expect(countFullMatches(traits, { claws: 'yes' })).toBe(0);
  });

  it('does not match claws for a species without a footprint', () => {
    expect(
      countFullMatches(createTraits([{ family: 'Delphinidae' }]), {
        claws: 'no',
      }),
    ).toBe(0);
  });
});

describe('rankSpeciesByTraits', () => {
  const query = { type: 'mammal', diet: 'carnivore' };

  it('orders by score before name', () => {
    const species = [
      { commonName: 'Bison', diet: 'herbivore' },
      { commonName: 'Wolf' },
    ];
    expect(rankNames(species, query)).toEqual(['Wolf', 'Bison']);
  });

  it('orders equal scores by name across full and short profiles', () => {
    const species = [
      { commonName: 'Lion' },
      { commonName: 'Wolf' },
      { commonName: 'Fossa', hasFullProfile: false },
      { commonName: 'Sable', hasFullProfile: false },
    ];
    expect(rankNames(species, query)).toEqual([
      'Fossa',
      'Lion',
      'Sable',
      'Wolf',
    ]);
  });

  it('omits a species that matches no answered trait', () => {
    expect(rankNames([{ type: 'bird', diet: 'herbivore' }], query)).toEqual([]);
  });

  it('lists every species when no trait is answered', () => {
    expect(rankNames([{}], {})).toEqual(['Red Fox']);
  });

  it('reports the number of matched traits', () => {
    const [match] = rankSpeciesByTraits(createTraits([{ diet: null }]), query);
    expect(match.matchedTraitCount).toBe(1);
  });
});
