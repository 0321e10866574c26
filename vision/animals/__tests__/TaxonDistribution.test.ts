/** Tests how class probabilities are summed over the tree of taxa. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createTestTaxonomy } from '../../../test/factories/animalTaxonomy';
import { createClassMapping, TaxonDistribution } from '../TaxonDistribution';

const taxonomy = createTestTaxonomy();
const wolf = taxonomy.get('Canis lupus');
const mapping = createClassMapping([
  [0, wolf],
  [1, wolf],
  [2, taxonomy.get('Canis')],
]);
const uniformDistribution = new TaxonDistribution(mapping, [0, 0, 0, 0]);

it('sums the classes of one species', () => {
  assert.equal(uniformDistribution.getProbability(wolf), 0.5);
});

it('sums the members of a family', () => {
  assert.equal(
    uniformDistribution.getProbability(taxonomy.get('Canidae')),
    0.75,
  );
});

it('counts the class of a genus separately from its species', () => {
  assert.equal(uniformDistribution.getAncestorProbability(wolf), 0.25);
});

it('gives no probability when the classifier did not run', () => {
  assert.equal(new TaxonDistribution(mapping, []).getProbability(wolf), 0);
});
