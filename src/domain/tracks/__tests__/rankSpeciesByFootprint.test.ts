/** Tests the footprint ranking on synthetic records. */
import fc from 'fast-check';
import {
  createDimension,
  createFootprintCandidate,
  createFootRecord,
} from '../../../../test/factories/footprint';
import { FOOTPRINT_SHAPES, TOE_COUNTS } from '../../../types/footprint';
import { GAITS, SUBSTRATES } from '../../../types/observation';
import { rankSpeciesByFootprint } from '../rankSpeciesByFootprint';

const fox = createFootprintCandidate('fox');
const wolf = createFootprintCandidate('wolf', {
  abundance: 'uncommon',
  feet: [
    createFootRecord({
      length: createDimension(90, 115),
      width: createDimension(75, 105),
    }),
  ],
});
const cat = createFootprintCandidate('cat', {
  gait: 'walk',
  feet: [createFootRecord({ shape: 'roundPaw', claws: 'rarely' })],
});

const sizeArbitrary = fc.double({ min: 1, max: 2000, noNaN: true });
const queryArbitrary = fc.record(
  {
    shape: fc.constantFrom(...FOOTPRINT_SHAPES),
    toeCount: fc.constantFrom(...TOE_COUNTS),
    hasClaws: fc.boolean(),
    lengthMm: sizeArbitrary,
    widthMm: sizeArbitrary,
    gait: fc.constantFrom(...GAITS),
    substrate: fc.constantFrom(...SUBSTRATES),
  },
  { requiredKeys: [] },
);

function rankCandidates(candidates, query, options = {}) {
  return rankSpeciesByFootprint(candidates, query, {
    maxResults: 10,
    ...options,
  });
}

function rankIds(candidates, query, options) {
  return rankCandidates(candidates, query, options).map(
    match => match.species.id,
  );
}

function createPresence(levelsById) {
  return { continent: 'Europe', getLevel: species => levelsById[species.id] };
}

describe('rankSpeciesByFootprint', () => {
  it('ranks by size alone', () => {
    expect(rankIds([fox, wolf], { lengthMm: 100, widthMm: 90 })).toEqual([
      'wolf',
      'fox',
    ]);
  });

  it('ranks by gait alone', () => {
    expect(rankIds([fox, cat], { gait: 'walk' })).toEqual(['cat', 'fox']);
  });

  it('gives every candidate a positive score for any query', () => {
    fc.assert(
      fc.property(queryArbitrary, query => {
        const matches = rankCandidates([fox, wolf, cat], query);
        expect(matches.filter(match => match.score > 0)).toHaveLength(3);
      }),
      { seed: 4 },
    );
  });

  it('returns scores that sum to 1 for any query', () => {
    fc.assert(
      fc.property(queryArbitrary, query => {
        const matches = rankCandidates([fox, wolf, cat], query);
        expect(
          matches.reduce((sum, match) => sum + match.score, 0),
        ).toBeCloseTo(1);
      }),
      { seed: 4 },
    );
  });

  it('ranks the common species first when two fit equally', () => {
    const rareFox = createFootprintCandidate('rare-fox', { abundance: 'rare' });
    expect(rankIds([rareFox, fox], { lengthMm: 55 })).toEqual([
      'fox',
      'rare-fox',
    ]);
  });

  it('ranks a narrow size range above a wide one when both fit', () => {
    const dog = createFootprintCandidate('dog', {
      feet: [createFootRecord({ length: createDimension(30, 100) })],
    });
    expect(rankIds([dog, fox], { lengthMm: 55 })).toEqual(['fox', 'dog']);
  });

  it('penalizes a missed toe less than an extra toe', () => {
    const fiveToed = createFootprintCandidate('five', {
      feet: [createFootRecord({ toeCount: 5 })],
    });
    const threeToed = createFootprintCandidate('three', {
      feet: [createFootRecord({ toeCount: 3 })],
    });
    expect(rankIds([threeToed, fiveToed], { toeCount: 4 })).toEqual([
      'five',
      'three',
    ]);
  });

  it('separates matched from mismatched traits', () => {
    const [match] = rankCandidates([cat], {
      shape: 'roundPaw',
      hasClaws: true,
      lengthMm: 55,
      widthMm: 90,
    });
    expect(match).toMatchObject({
      matchedTraits: ['shape', 'length'],
      mismatchedTraits: ['claws', 'width'],
    });
  });

  it('selects the foot that fits best', () => {
    const hindFoot = createFootRecord({
      foot: 'hind',
      length: createDimension(120, 170),
    });
    const beaver = createFootprintCandidate('beaver', {
      feet: [createFootRecord(), hindFoot],
    });
    expect(rankCandidates([beaver], { lengthMm: 150 })[0].foot).toBe(hindFoot);
  });

  it('accepts a size near a single recorded value', () => {
    const coyote = createFootprintCandidate('coyote', {
      feet: [createFootRecord({ length: createDimension(64, 64) })],
    });
    expect(rankCandidates([coyote], { lengthMm: 72 })[0].matchedTraits).toEqual(
      ['length'],
    );
  });

  it.each([
    ['firm', []],
    ['mud', ['length']],
    ['snow', ['length']],
  ])(
    'applies the tolerance of %s to an oversized footprint',
    (substrate, expectedTraits) => {
      const [match] = rankCandidates([fox], { lengthMm: 73, substrate });
      expect(match.matchedTraits).toEqual(expectedTraits);
    },
  );

  it('widens the tolerance by uncertaintyMm', () => {
    const [match] = rankCandidates([fox], {
      lengthMm: 73,
      substrate: 'firm',
      uncertaintyMm: 10,
    });
    expect(match.matchedTraits).toEqual(['length']);
  });

  it('demotes an out-of-range species without excluding it', () => {
    const presence = createPresence({ fox: 'outOfRange', cat: 'inRange' });
    expect(rankIds([fox, cat], { shape: 'ovalPaw' }, { presence })).toEqual([
      'cat',
      'fox',
    ]);
  });

  it('reports an out-of-range species as a range mismatch', () => {
    const presence = createPresence({ fox: 'outOfRange' });
    expect(rankCandidates([fox], {}, { presence })[0].mismatchedTraits).toEqual(
      ['range'],
    );
  });

  it('reports a domestic species outside its continents as a range mismatch', () => {
    const dromedary = {
      ...fox,
      species: { ...fox.species, isDomestic: true, continents: ['Africa'] },
    };
    const presence = createPresence({ fox: 'inRange' });
    expect(
      rankCandidates([dromedary], {}, { presence })[0].mismatchedTraits,
    ).toEqual(['range']);
  });

  it('returns at most maxResults matches', () => {
    expect(rankIds([fox, wolf, cat], {}, { maxResults: 2 })).toHaveLength(2);
  });

  it('rejects a maxResults of zero', () => {
    expect(() => rankIds([fox], {}, { maxResults: 0 })).toThrow(
      'maxResults must be at least 1, received 0',
    );
  });

  it.each([0, -5, NaN, Infinity])('rejects a lengthMm of %s', lengthMm => {
    expect(() => rankIds([fox], { lengthMm })).toThrow(
      `lengthMm must be a positive number, received ${lengthMm}`,
    );
  });
});

describe('rankSpeciesByFootprint with prior confidences', () => {
  const priorConfidences = new Map([
    ['wolf', 0.46],
    ['fox', 0.44],
  ]);

  it('ranks only the listed species, by confidence, for an empty query', () => {
    expect(rankIds([fox, wolf, cat], {}, { priorConfidences })).toEqual([
      'wolf',
      'fox',
    ]);
  });

  it('reorders the species by a measured size', () => {
    expect(
      rankIds([fox, wolf], { lengthMm: 58 }, { priorConfidences }),
    ).toEqual(['fox', 'wolf']);
  });

  it('scores zero when every confidence is zero', () => {
    const options = { priorConfidences: new Map([['fox', 0]]) };
    expect(rankCandidates([fox], {}, options)[0].score).toBe(0);
  });
});
