/** Validation of content/footprint-labels.csv. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { createContentSource } from '../../../publisher/content/contentSource';
import { loadSpecies } from '../../../publisher/species/loadSpecies';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { loadLabelRows } from '../labels';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../content');

function loadTableWithDogForm(row: string) {
  return loadLabelRows(
    createTemporaryDirectory({
      'footprint-labels.csv': `scientificName,name,parent,forms,groupPattern,reason\n${row}\n`,
      'drawings/footprints/dog.json': '{}',
    }),
  );
}

it('rejects a form that no row lists', () => {
  assert.throws(
    () => loadTableWithDogForm('Canis,Dog,,,none,Check.'),
    /form "dog" must appear in exactly one row/,
  );
});

it('rejects a form without a drawing', () => {
  assert.throws(
    () => loadTableWithDogForm('Canis,Dog,,dog|dingo,none,Check.'),
    /form "dingo" has no drawing/,
  );
});

it('rejects a parent that is not an earlier row', () => {
  assert.throws(
    () => loadTableWithDogForm('Canis,Dog,Canis,dog,none,Check.'),
    /parent "Canis" must be an earlier row/,
  );
});

it('names only species, genera, families and orders of the catalog', () => {
  const { species } = loadSpecies(createContentSource(CONTENT_DIRECTORY));
  const taxa = new Set(
    species.flatMap(({ scientificName, family, order }) => [
      scientificName,
      scientificName.split(' ')[0],
      family,
      order,
    ]),
  );
  assert.deepEqual(
    loadLabelRows(CONTENT_DIRECTORY).filter(
      row => !taxa.has(row.scientificName),
    ),
    [],
  );
});
