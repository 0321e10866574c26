/** Tests how the park tables are checked and joined. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import Papa from 'papaparse';
import { createSpeciesSummary } from '../../../test/factories/speciesSummary';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { loadParks } from '../loadParks';
import { parkRowSchema } from '../parkRowSchemas';

const PARK_ROW = {
  id: 'pl-wigry',
  name: 'Wigry National Park',
  country: 'Poland',
  continent: 'Europe',
  lat: 54,
  lon: 23,
  landscape: 'forest',
  coastPosition: 'inland',
};
const SPECIES = [
  createSpeciesSummary(),
  createSpeciesSummary({
    id: 'procyon-lotor',
    scientificName: 'Procyon lotor',
    continents: ['NorthAmerica'],
  }),
];

interface Tables {
  parks?: object[];
  featured?: string;
  survey?: string;
  countries?: string;
}

function loadTestParks({
  parks = [{}],
  featured = '',
  survey = '',
  countries = '',
}: Tables) {
  const directory = createTemporaryDirectory({
    'parks.csv': Papa.unparse(
      parks.map(overrides => ({ ...PARK_ROW, ...overrides })),
      { columns: parkRowSchema.keyof().options },
    ),
    'featured-parks/europe.csv': `parkId,description,scientificNames,introducedNames\n${featured}`,
    'park-species.csv': `parkId,scientificName,source,isIntroduced\n${survey}`,
    'park-videos.csv': 'parkId,videoUrl,title,channel',
    'country-names.csv': `country,otherNames\n${countries}`,
  });
  const speciesByScientificName = new Map(
    SPECIES.map(species => [species.scientificName, species]),
  );
  return loadParks({
    directory,
    loadOnce: <Content>() => ({ speciesByScientificName } as Content),
  });
}

describe('loadParks', () => {
  it('resolves signature species to ids', () => {
    assert.deepEqual(
      loadTestParks({ featured: 'pl-wigry,Lakes.,Vulpes vulpes,' })[0]
        .speciesIds,
      ['vulpes-vulpes'],
    );
  });

  it('marks only a model-written position as approximate', () => {
    const parks = loadTestParks({
      parks: [
        { id: 'pl-drawa', name: 'Drawa', sources: 'wikidata' },
        { sources: 'wikidata|model-written' },
      ],
    });
    assert.deepEqual(
      parks.map(park => park.isPositionApproximate),
      [false, true],
    );
  });

  it('sorts featured parks first', () => {
    const parks = loadTestParks({
      parks: [{ id: 'pl-drawa', name: 'Drawa' }, {}],
      featured: 'pl-wigry,Lakes.,Vulpes vulpes,',
    });
    assert.deepEqual(
      parks.map(park => park.id),
      ['pl-wigry', 'pl-drawa'],
    );
  });

  it('sorts names without regard to diacritics', () => {
    const parks = loadTestParks({
      parks: [{}, { id: 'fr-ecrins', name: 'Écrins' }],
    });
    assert.deepEqual(
      parks.map(park => park.id),
      ['fr-ecrins', 'pl-wigry'],
    );
  });

  it('composes a description for a park that is not featured', () => {
    const [park] = loadTestParks({
      parks: [{ country: 'Netherlands', locality: 'north of Arnhem' }],
    });
    assert.equal(
      park.description,
      'A national park in the Netherlands, north of Arnhem.',
    );
  });

  it('adds the other names of a country to the search names', () => {
    assert.deepEqual(
      loadTestParks({ countries: 'Poland,Polska' })[0].searchNames,
      ['Wigry National Park', 'Poland', 'Polska'],
    );
  });

  it('accepts a survey record of an introduced species on another continent', () => {
    assert.deepEqual(
      loadTestParks({ survey: 'pl-wigry,Procyon lotor,team,yes' })[0]
        .recordedSpeciesIds,
      ['procyon-lotor'],
    );
  });

  it('accepts an introduced signature species on another continent', () => {
    assert.deepEqual(
      loadTestParks({
        featured: 'pl-wigry,Lakes.,Procyon lotor,Procyon lotor',
      })[0].speciesIds,
      ['procyon-lotor'],
    );
  });

  const invalidCases: [string, Tables, RegExp][] = [
    [
      'a survey record on the wrong continent',
      { survey: 'pl-wigry,Procyon lotor,team,' },
      /park-species.csv, row 2: .*"Procyon lotor" occurs in NorthAmerica/,
    ],
    [
      'a signature species on the wrong continent',
      { featured: 'pl-wigry,Lakes.,Procyon lotor,' },
      /europe.csv, row 2: .*"pl-wigry" is in Europe/,
    ],
    [
      'an unknown species',
      { survey: 'pl-wigry,Vulpes unknown,team,' },
      /"Vulpes unknown" is not in species.csv/,
    ],
    [
      'an unknown park',
      { survey: 'pl-unknown,Vulpes vulpes,team,' },
      /"pl-unknown" is not in parks.csv/,
    ],
    [
      'a repeated signature species',
      { featured: 'pl-wigry,Lakes.,Vulpes vulpes|Vulpes vulpes,' },
      /is already used/,
    ],
    [
      'a duplicate id',
      { parks: [{}, {}] },
      /row 3: id "pl-wigry" is already used/,
    ],
    [
      'other names for an unknown country',
      { countries: 'Polnad,Polska' },
      /"Polnad" is not in parks.csv/,
    ],
    ['an invalid latitude', { parks: [{ lat: 91 }] }, /lat "91"/],
    [
      'a phone number that lost its plus sign',
      { parks: [{ phone: '13075550100' }] },
      /phone "13075550100": expected an E.164 number/,
    ],
    [
      'a website with another scheme',
      { parks: [{ website: 'ftp://example.org' }] },
      /website "ftp:/,
    ],
  ];
  for (const [description, tables, expectedMessage] of invalidCases) {
    it(`rejects ${description}`, () => {
      assert.throws(() => loadTestParks(tables), expectedMessage);
    });
  }
});
