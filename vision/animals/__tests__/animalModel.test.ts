/** Tests the committed model against the code and the catalog that it is served with. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import { readAnimalModel } from '../animalModel';
import { createEvidenceCollector } from '../collectEvidence';
import { isSpeciesName } from '../taxonomy';
import { loadChecklist } from '../training/loadChecklist';

const { taxonomy, head, calibrator } = readAnimalModel();
const tetrapodNames = [...taxonomy.values()]
  .filter(({ type }) =>
    ['mammal', 'bird', 'reptile', 'amphibian'].includes(type),
  )
  .map(taxon => taxon.scientificName)
  .filter(isSpeciesName);

it('names at least 1,000 vertebrate species of the catalog', () => {
  const catalogNames = new Set(
    loadChecklist(path.resolve(__dirname, '../../../content')).speciesNames,
  );
  assert.ok(
    tetrapodNames.filter(name => catalogNames.has(name)).length >= 1000,
  );
});

it('has field marks for every mammal, bird, reptile and amphibian', () => {
  assert.deepEqual(
    tetrapodNames.filter(
      name => !taxonomy.get(name).reason.startsWith('Check for '),
    ),
    [],
  );
});

it('has one calibrator weight per item of evidence', () => {
  const [{ evidence }] = createEvidenceCollector(
    taxonomy,
    head,
  )({
    embedding: new Float32Array(head[0].weights.length),
    imagenetLogits: new Float32Array(1001).fill(10, 1, 2),
    birdLogits: null,
    insectLogits: null,
    wholeViewShare: 1,
  });
  assert.equal(calibrator[0].weights.length, evidence.length);
});
