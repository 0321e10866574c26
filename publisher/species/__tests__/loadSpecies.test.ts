/** Tests how species rows and full profiles are merged and ordered. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { loadSpecies } from '../loadSpecies';
import { speciesRowSchema } from '../speciesRowSchemas';
import {
  createSpeciesCells,
  createSpeciesSource,
  formatCsv,
  type Cells,
} from './speciesFixtures';

function mergeFox(species: Cells, profile: Cells) {
  return loadSpecies(createSpeciesSource([species], [profile])).species[0];
}

describe('loadSpecies', () => {
  it('lists full profiles first, then the rest by name without regard to accents', () => {
    const source = createSpeciesSource(
      [
        { scientificName: 'Vulpes zerda', commonName: 'Fennec' },
        { scientificName: 'Vulpes cana', commonName: 'Élan Fox' },
        {},
        { scientificName: 'Vulpes lagopus', commonName: 'Arctic Fox' },
      ],
      [{}],
    );
    assert.deepEqual(
      loadSpecies(source).species.map(record => record.commonName),
      ['Red Fox', 'Arctic Fox', 'Élan Fox', 'Fennec'],
    );
  });

  it("replaces a cited mean with the profile's range, stored as model-written", () => {
    const { weightMinKg, weightMaxKg, weightKind, weightSource } = mergeFox(
      {},
      {},
    );
    assert.deepEqual(
      [weightMinKg, weightMaxKg, weightKind, weightSource],
      [3, 11, 'range', 'model-written'],
    );
  });

  it("keeps a cited range instead of the profile's", () => {
    const fox = mergeFox(
      { sizeMinCm: 55, sizeMaxCm: 80, sizeKind: 'range' },
      {},
    );
    assert.deepEqual(
      [fox.sizeMinCm, fox.sizeMaxCm, fox.sizeSource],
      [55, 80, 'pantheria'],
    );
  });

  it("keeps a cited status instead of the profile's", () => {
    const fox = mergeFox({}, { iucnStatus: 'EN' });
    assert.deepEqual([fox.iucnStatus, fox.iucnSource], ['LC', 'mdd']);
  });

  it("stores the profile's status as model-written when none is cited", () => {
    const fox = mergeFox(
      { iucnStatus: '', iucnSource: '' },
      { iucnStatus: 'EN' },
    );
    assert.deepEqual([fox.iucnStatus, fox.iucnSource], ['EN', 'model-written']);
  });

  it("adds the profile's continents", () => {
    assert.deepEqual(mergeFox({}, { continents: 'Oceania' }).continents, [
      'Europe',
      'Oceania',
    ]);
  });

  it('records that a distribution extended by the profile is partly model-written', () => {
    assert.deepEqual(mergeFox({}, { countries: 'AU' }).distributionSources, [
      'mdd',
      'model-written',
    ]);
  });

  it('reads a table saved with a BOM, CRLF, semicolons, decimal commas and other letter case', () => {
    const savedText = formatCsv(speciesRowSchema, [createSpeciesCells()])
      .replaceAll(',', ';')
      .replaceAll('4.8', '4,8')
      .replace('mammal', 'MAMMAL')
      .replace('commonName', 'COMMONNAME')
      .replaceAll('\n', '\r\n');
    const source = createSpeciesSource([], [], {
      'species.csv': `\uFEFF${savedText}\r\n;;;\r\n`,
    });
    assert.deepEqual(
      loadSpecies(source).species,
      loadSpecies(createSpeciesSource([{}])).species,
    );
  });
});
