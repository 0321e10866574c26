/** Tests how a park's species are selected, labeled and ordered. */
import { createTestPark } from '../../../../test/factories/park';
import { createContinentPresence } from '../../../../test/factories/speciesPresence';
import { createSpeciesSummary } from '../../../../test/factories/speciesSummary';
import { describeOccurrences } from '../describeOccurrences';
import { listParkSpecies } from '../parkSpecies';

const SPECIES = [
  { id: 'rat', sizeMaxCm: 25 },
  { id: 'deer', sizeMaxCm: 200 },
  { id: 'lynx', sizeMaxCm: 110 },
  { id: 'whale', sizeMaxCm: 900, habitat: 'marine' },
  { id: 'gull', sizeMaxCm: 60, type: 'bird' },
  { id: 'dog', isDomestic: true },
  { id: 'coypu', continents: ['SouthAmerica'] },
].map(createSpeciesSummary);
const INDEX = {
  species: SPECIES,
  speciesById: new Map(SPECIES.map(species => [species.id, species])),
};

function listEvidence(parkOverrides = {}) {
  const signatureCounts = new Map([['lynx', 3]]);
  return listParkSpecies(
    createTestPark(parkOverrides),
    INDEX,
    createContinentPresence('Europe'),
    signatureCounts,
  ).map(({ species, evidenceKind }) => `${species.id} ${evidenceKind}`);
}

describe('listParkSpecies', () => {
  it('orders by signature count, then by size', () => {
    expect(listEvidence()).toEqual([
      'lynx likely',
      'deer likely',
      'gull likely',
      'rat likely',
    ]);
  });

  it('lists each species once, under its first evidence kind', () => {
    expect(
      listEvidence({
        speciesIds: ['rat'],
        recordedSpeciesIds: ['rat', 'gull'],
      }),
    ).toEqual(['rat signature', 'gull recorded', 'lynx likely', 'deer likely']);
  });

  it('keeps a survey record that is outside the range map', () => {
    expect(listEvidence({ recordedSpeciesIds: ['coypu'] })).toContain(
      'coypu recorded',
    );
  });

  it('omits domestic animals', () => {
    expect(listEvidence()).not.toContain('dog likely');
  });

  it('omits marine animals from an inland park', () => {
    expect(listEvidence({ coastPosition: 'inland' })).not.toContain(
      'whale likely',
    );
  });

  it('includes marine animals in a coastal park', () => {
    expect(listEvidence({ coastPosition: 'coastal' })).toContain(
      'whale likely',
    );
  });

  it('omits mainland animals from an offshore park', () => {
    expect(listEvidence({ coastPosition: 'offshore' })).toEqual([
      'whale likely',
      'gull likely',
    ]);
  });
});

describe('describeOccurrences', () => {
  const occurrences = [
    {
      park: createTestPark({ country: 'Kenya', lat: 0, lon: 2 }),
      evidenceKind: 'signature',
    },
    {
      park: createTestPark({ country: 'Uganda', lat: 0, lon: 1 }),
      evidenceKind: 'recorded',
    },
  ];

  it('keeps the evidence order without an origin', () => {
    expect(
      describeOccurrences(occurrences, null, 'metric').map(
        ({ detail }) => detail,
      ),
    ).toEqual(['Known for it · Kenya', 'Recorded here · Uganda']);
  });

  it('puts the park nearest to the origin first', () => {
    expect(
      describeOccurrences(occurrences, { lat: 0, lon: 0 }, 'imperial')[0]
        .detail,
    ).toBe('Recorded here · 69 mi · Uganda');
  });
});
