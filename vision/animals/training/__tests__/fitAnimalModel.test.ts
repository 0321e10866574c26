/** Tests training, storage and prediction together, on synthetic embeddings. */
import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { createTestTaxonomy } from '../../../../test/factories/animalTaxonomy';
import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { createRandom } from '../../../statistics/random';
import { readAnimalModel, writeAnimalModel } from '../../animalModel';
import { createEvidenceCollector } from '../../collectEvidence';
import { convertEvidenceToCandidates } from '../../loadAnimalClassifier';
import { fitAnimalModel } from '../fitAnimalModel';
import { factorizeMatrix, solveLinearSystem } from '../linearAlgebra';

const taxonomy = createTestTaxonomy();
const NO_ANIMAL = '';
const CLASS_NAMES = [
  'Canis lupus',
  'Canis latrans',
  'Vulpes vulpes',
  'Puma concolor',
  NO_ANIMAL,
];

/** Each class raises its own dimension of a noisy embedding. */
function createSample(scientificName, seed) {
  const random = createRandom(seed);
  const embedding = new Float32Array(8).map(() => random.sampleUniform(0.5, 1));
  embedding[CLASS_NAMES.indexOf(scientificName)] += 1;
  return {
    scientificName,
    lineage:
      taxonomy
        .get(scientificName)
        ?.lineage.map(taxon => taxon.scientificName) ?? [],
    sceneGroup: String(seed),
    embedding,
    imagenetLogits: new Float32Array(1001),
    wholeViewShare: 1,
  };
}

async function fitTestModel() {
  const samples = Array.from({ length: 100 }, (_, index) =>
    createSample(CLASS_NAMES[index % CLASS_NAMES.length], index),
  );
  return (
    await fitAnimalModel(samples, taxonomy, {
      seed: 1,
      stepCount: 20_000,
      reportProgress() {},
    })
  ).model;
}

function identifySample(model, scientificName) {
  const taxonEvidence = createEvidenceCollector(
    model.taxonomy,
    model.head,
  )(createSample(scientificName, 1000));
  return convertEvidenceToCandidates(model.calibrator, taxonEvidence);
}

let fittedModel;
before(async () => {
  fittedModel = await fitTestModel();
});

it('names the class of a new sample', () => {
  assert.equal(identifySample(fittedModel, 'Vulpes vulpes')[0].name, 'Red Fox');
});

it('gives no confident candidate for a sample of no animal', () => {
  assert.deepEqual(
    identifySample(fittedModel, NO_ANIMAL).filter(
      ({ confidence }) => confidence >= 0.4,
    ),
    [],
  );
});

it('fits the same model from the same seed', async () => {
  assert.deepEqual(await fitTestModel(), fittedModel);
});

it('predicts the same confidence after being written and read', () => {
  const directory = createTemporaryDirectory();
  writeAnimalModel(directory, fittedModel);

  const [expected] = identifySample(fittedModel, 'Canis latrans');
  const [actual] = identifySample(readAnimalModel(directory), 'Canis latrans');

  assert.ok(Math.abs(actual.confidence - expected.confidence) < 0.001);
});

it('solves a positive definite linear system', () => {
  const factor = factorizeMatrix([
    [4, 2, 2],
    [2, 5, 3],
    [2, 3, 6],
  ]);
  assert.deepEqual(
    [...solveLinearSystem(factor, Float32Array.of(14, 21, 26))],
    [1, 2, 3],
  );
});
