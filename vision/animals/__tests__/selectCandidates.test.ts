/** Tests the choice of rank and the wording of animal candidates. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { createTestTaxonomy } from '../../../test/factories/animalTaxonomy';
import { calculateSum } from '../../statistics/vectors';
import { selectCandidates } from '../selectCandidates';

const taxonomy = createTestTaxonomy();
const UNCERTAIN_CANIS = {
  Canidae: 0.9,
  Canis: 0.8,
  'Canis lupus': 0.12,
  'Canis latrans': 0.1,
};

function selectFromConfidences(confidences) {
  return selectCandidates(
    Object.entries(confidences).map(([name, confidence]) => ({
      taxon: taxonomy.get(name),
      confidence,
    })),
  );
}

function listSelections(confidences) {
  return selectFromConfidences(confidences).map(
    ({ scientificName, confidence }) => [scientificName, confidence],
  );
}

function assertForAllConfidences(isValid) {
  const confidence = fc
    .integer({ min: 0, max: 100 })
    .map(percent => percent / 100);
  const confidences = fc.record(
    Object.fromEntries([...taxonomy.keys()].map(name => [name, confidence])),
  );
  fc.assert(
    fc.property(confidences, values => isValid(selectFromConfidences(values))),
    { seed: 1 },
  );
}

it('returns a species that holds most of the confidence of its family', () => {
  assert.deepEqual(
    listSelections({ Canidae: 0.9, Canis: 0.85, 'Canis lupus': 0.8 }),
    [['Canis lupus', 0.8]],
  );
});

it('returns the genus when no species dominates', () => {
  assert.deepEqual(listSelections(UNCERTAIN_CANIS), [['Canis', 0.8]]);
});

it('returns the family when no genus dominates', () => {
  assert.deepEqual(
    listSelections({ Canidae: 0.9, Canis: 0.12, 'Vulpes vulpes': 0.1 }),
    [['Canidae', 0.9]],
  );
});

it('limits the confidence of a species to that of its family', () => {
  assert.deepEqual(listSelections({ Canidae: 0.3, 'Vulpes vulpes': 0.9 }), [
    ['Vulpes vulpes', 0.3],
  ]);
});

it('lists a relative of the first species as an alternative', () => {
  const selections = listSelections({
    Canidae: 1,
    Canis: 1,
    'Canis lupus': 0.75,
    'Canis latrans': 0.2,
  });
  assert.deepEqual(selections[1], ['Canis latrans', 0.2]);
});

it('returns no candidates when every confidence is negligible', () => {
  assert.deepEqual(
    listSelections({ Canidae: 0.02, 'Puma concolor': 0.01 }),
    [],
  );
});

it('names a group with no English name after its closest species', () => {
  assert.equal(
    selectFromConfidences(UNCERTAIN_CANIS)[0].name,
    'Grey Wolf or a relative',
  );
});

it('mentions the closest species in the reason for a group', () => {
  assert.match(
    selectFromConfidences(UNCERTAIN_CANIS)[0].reason,
    /^Check for the marks of Canis\..*Grey Wolf/,
  );
});

it('returns at most three candidates', () => {
  assertForAllConfidences(candidates => candidates.length <= 3);
});

it('returns confidences that sum to at most 1', () => {
  assertForAllConfidences(
    candidates =>
      calculateSum(candidates.map(({ confidence }) => confidence)) < 1 + 1e-9,
  );
});

it('never returns a group together with one of its members', () => {
  assertForAllConfidences(candidates => {
    const taxa = candidates.map(({ scientificName }) =>
      taxonomy.get(scientificName),
    );
    return taxa.every(taxon =>
      taxon.lineage.slice(1).every(group => !taxa.includes(group)),
    );
  });
});
