import fc from 'fast-check';
import { openBundledCatalog } from '../../../../test/support/bundledCatalog';
import { loadSpeciesSearchIndex } from '../../../services/searchService';
import { loadSpeciesIndex } from '../../../services/speciesService';
import { searchIndexSchema, serializeSearchIndex } from '../searchIndex';
import { searchRecords } from '../searchRecords';

function searchNames(names, query) {
  const index = searchIndexSchema.parse(
    serializeSearchIndex(names.map(name => ({ names: [name], prominence: 0 }))),
  );
  return searchRecords(names, index, query);
}

describe('searchRecords', () => {
  it('returns every record for a query without letters', () => {
    expect(searchNames(['Lion', 'Tiger'], '(')).toEqual(['Lion', 'Tiger']);
  });

  it('matches words in any order', () => {
    expect(searchNames(['Red Fox', 'Red Deer'], 'fox red')).toEqual([
      'Red Fox',
    ]);
  });

  it('ranks a match inside a word below a whole word', () => {
    expect(searchNames(['Rattlesnake', 'Grass Snake'], 'snake')).toEqual([
      'Grass Snake',
      'Rattlesnake',
    ]);
  });

  it('omits typo matches when a name matches as typed', () => {
    expect(searchNames(['Moose', 'Mouse'], 'moose')).toEqual(['Moose']);
  });

  it('returns nothing for a query with two typos', () => {
    expect(searchNames(['Wolverine'], 'walvarine')).toEqual([]);
  });

  it('finds a name after any single edit', () => {
    const names = ['badger', 'snow leopard', 'wolverine', 'otter'];
    const editArbitrary = fc.constantFrom(
      (name, index, letter) =>
        name.slice(0, index) + letter + name.slice(index),
      (name, index, letter) =>
        name.slice(0, index) + letter + name.slice(index + 1),
      (name, index) => name.slice(0, index) + name.slice(index + 1),
      (name, index) =>
        name.slice(0, index) +
        name.charAt(index + 1) +
        name[index] +
        name.slice(index + 2),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...names),
        editArbitrary,
        fc.nat(),
        fc.constantFrom(...'aeqstz'),
        (name, applyEdit, position, letter) => {
          expect(
            searchNames(names, applyEdit(name, position % name.length, letter)),
          ).toContain(name);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('species search on the real catalog', () => {
  const catalog = openBundledCatalog();

  it.each([
    ['white tailed', 'odocoileus-virginianus'],
    ['whitetailed ', 'odocoileus-virginianus'],
    ['wolves', 'canis-lupus'],
    ['grey wolf', 'canis-lupus'],
    ['Grevy’s', 'equus-grevyi'],
    ['lion', 'panthera-leo'],
    ['LIONS', 'panthera-leo'],
    ['elk', 'cervus-canadensis'],
    ['red foxes', 'vulpes-vulpes'],
    ['mountain lion', 'puma-concolor'],
    ['racoon', 'procyon-lotor'],
    ['cheeta', 'acinonyx-jubatus'],
    ['Ursus arctos', 'ursus-arctos'],
    ['dog', 'canis-familiaris'],
    ['cow', 'bos-taurus'],
  ])('ranks the intended species first for "%s"', async (query, expectedId) => {
    const { species } = await loadSpeciesIndex(catalog);
    const [firstResult] = searchRecords(
      species,
      await loadSpeciesSearchIndex(catalog),
      query,
    );
    expect(firstResult.id).toBe(expectedId);
  });
});
