/** A small taxonomy for the tests of animal mode. */
import {
  createTaxonomy,
  type Taxonomy,
  type TaxonRow,
} from '../../vision/animals/taxonomy';

function createTaxonRow(
  scientificName: string,
  parentName: string,
  name: string,
  overrides: Partial<TaxonRow> = {},
): TaxonRow {
  const reason = `Check for the marks of ${scientificName}.`;
  return {
    scientificName,
    parentName,
    name,
    reason,
    type: 'mammal',
    speciesCount: 1,
    imagenet: [],
    bird: [],
    insect: [],
    ...overrides,
  };
}

export function createTestTaxonomy(): Taxonomy {
  return createTaxonomy([
    createTaxonRow('Canidae', '', 'Dog family'),
    createTaxonRow('Canis', 'Canidae', '', { imagenet: [1] }),
    createTaxonRow('Canis lupus', 'Canis', 'Grey Wolf', { imagenet: [2, 3] }),
    createTaxonRow('Canis latrans', 'Canis', 'Coyote'),
    createTaxonRow('Vulpes vulpes', 'Canidae', 'Red Fox'),
    createTaxonRow('Puma concolor', '', 'Cougar'),
    createTaxonRow('Pica pica', '', 'Eurasian Magpie', {
      type: 'bird',
      bird: [0],
    }),
  ]);
}
