/** Tests that invalid species content is rejected with its file name, row number and message. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { loadSpecies } from '../loadSpecies';
import { loadTaxonGroups } from '../loadTaxonGroups';
import { familyRowSchema, groupRowSchema } from '../speciesRowSchemas';
import { createSpeciesSource, formatCsv, type Cells } from './speciesFixtures';

const RELATIVES = ['Vulpes cana', 'Vulpes chama', 'Vulpes corsac'].map(
  scientificName => ({ scientificName }),
);
const CITED_MAXIMUM = { sizeMinCm: '', sizeKind: 'maximum' };

const INVALID_CONTENT: {
  title: string;
  species: Cells[];
  profiles?: Cells[];
  message: RegExp;
}[] = [
  {
    title: 'an unknown type',
    species: [{ type: 'mamal' }],
    message: /^species\.csv, row 2: type "mamal"/,
  },
  {
    title: 'a negative weight',
    species: [{ weightMinKg: -1 }],
    message:
      /^species\.csv, row 2: weightMinKg "-1": expected a number above 0/,
  },
  {
    title: 'a duplicate id',
    species: [{}, { scientificName: 'Vulpes zerda', id: 'vulpes-vulpes' }],
    message:
      /^species\.csv, row 3: id "vulpes-vulpes" is already used in species\.csv, row 2/,
  },
  {
    title: "a synonym that is another species' name",
    species: [
      {},
      { scientificName: 'Vulpes zerda', synonyms: 'Vulpes vulpes' },
    ],
    message: /^species\.csv, row 3: name "Vulpes vulpes" is already used/,
  },
  {
    title: 'a minimum above the maximum',
    species: [{ sizeMinCm: 90, sizeKind: 'range' }],
    message: /^species\.csv, row 2: sizeMinCm 90 is greater than sizeMaxCm 63/,
  },
  {
    title: 'a figure without a source',
    species: [{ weightSource: '' }],
    message:
      /^species\.csv, row 2: weightSource is required when weightMaxKg is filled/,
  },
  {
    title: 'a mean with two different values',
    species: [{ sizeMinCm: 50 }],
    message:
      /^species\.csv, row 2: sizeKind is "mean", so sizeMinCm must equal sizeMaxCm/,
  },
  {
    title: 'a wild species without continents',
    species: [{ continents: '' }],
    message: /^species\.csv, row 2: continents is required/,
  },
  {
    title: "a weight ten times that of the family's other species",
    species: [...RELATIVES, { weightMinKg: 48, weightMaxKg: 48 }],
    message:
      /^species\.csv, row 5: a weight of 48 kg is implausible for Vulpes vulpes at 63 cm; other Canidae of that length weigh about 4\.8 kg$/,
  },
  {
    title: 'a length entered in millimeters',
    species: [...RELATIVES, { sizeMinCm: 630, sizeMaxCm: 630 }],
    message:
      /^species\.csv, row 5: a weight of 4\.8 kg is implausible for Vulpes vulpes at 630 cm/,
  },
  {
    title: 'a profile of an unknown species',
    species: [{}],
    profiles: [{ scientificName: 'Vulpes vulpis' }],
    message:
      /^profiles\/europe\.csv, row 2: scientificName "Vulpes vulpis" is not in species\.csv/,
  },
  {
    title: 'two profiles of one species',
    species: [{}],
    profiles: [{}, {}],
    message:
      /^profiles\/europe\.csv, row 3: scientificName "Vulpes vulpes" is already used/,
  },
  {
    title: 'a profile range far from the cited mean',
    species: [{}],
    profiles: [{ weightMinKg: 30, weightMaxKg: 110 }],
    message:
      /^profiles\/europe\.csv, row 2: .* conflicts with the mean 4\.8 from pantheria in species\.csv, row 2/,
  },
  {
    title: 'a profile range far above the cited maximum',
    species: [CITED_MAXIMUM],
    profiles: [{}],
    message: /^profiles\/europe\.csv, row 2: .* conflicts with the maximum 63/,
  },
];

describe('loadSpecies checks', () => {
  for (const { title, species, profiles, message } of INVALID_CONTENT) {
    it(`rejects ${title}`, () => {
      assert.throws(() => loadSpecies(createSpeciesSource(species, profiles)), {
        message,
      });
    });
  }

  it('does not compare sizes that measure different things', () => {
    const source = createSpeciesSource(
      [CITED_MAXIMUM],
      [{ sizeMeasure: 'total' }],
    );
    assert.equal(loadSpecies(source).species[0].sizeMaxCm, 90);
  });

  it('accepts an unusual body form that a relative shares', () => {
    const slender = { weightMinKg: 0.5, weightMaxKg: 0.5 };
    const source = createSpeciesSource([
      ...RELATIVES,
      slender,
      { ...slender, scientificName: 'Vulpes zerda' },
    ]);
    assert.equal(loadSpecies(source).species.length, 5);
  });
});

describe('loadTaxonGroups checks', () => {
  function createGroupSource(families: Cells[], groups: Cells[]) {
    return createSpeciesSource([{}], [], {
      'families.csv': formatCsv(familyRowSchema, families),
      'groups.csv': formatCsv(groupRowSchema, groups),
    });
  }

  it('rejects a family that has no species', () => {
    const source = createGroupSource(
      [{ family: 'Canidea', commonName: 'Dog family' }],
      [],
    );
    assert.throws(() => loadTaxonGroups(source), {
      message: 'families.csv, row 2: family "Canidea" is not in species.csv',
    });
  });

  it('rejects a genus that has no species', () => {
    const source = createGroupSource(
      [],
      [{ taxon: 'Ursus', commonName: 'Bears' }],
    );
    assert.throws(() => loadTaxonGroups(source), {
      message: 'groups.csv, row 2: taxon "Ursus" is not in species.csv',
    });
  });
});
