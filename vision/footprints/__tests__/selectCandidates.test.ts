/** Rank selection and confidence rules of print mode. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LOW_CONFIDENCE_THRESHOLD } from '../../../src/types/identification';
import { selectCandidates } from '../selectCandidates';
import { TEST_LABELS } from './testLabels';

function selectFromClasses(probabilityByClass: Record<string, number>) {
  return selectCandidates(
    TEST_LABELS,
    TEST_LABELS.map(({ forms }) => probabilityByClass[forms[0]] ?? 0),
  );
}

function selectNames(probabilityByClass: Record<string, number>) {
  return selectFromClasses(probabilityByClass).map(
    candidate => candidate.scientificName,
  );
}

it('returns a species that dominates its genus', () => {
  assert.deepEqual(selectNames({ wolf: 0.7, dog: 0.3 }), [
    'Canis lupus',
    'Canis familiaris',
  ]);
});

it('returns the genus when no species dominates', () => {
  assert.deepEqual(selectNames({ wolf: 0.4, dog: 0.4, 'red-fox': 0.2 }), [
    'Canis',
    'Vulpes',
  ]);
});

it('returns the family when no genus dominates', () => {
  assert.deepEqual(
    selectNames({ wolf: 0.2, dog: 0.2, 'red-fox': 0.35, boot: 0.25 }),
    ['Canidae'],
  );
});

it('gives a group the summed confidence of its members', () => {
  assert.equal(selectFromClasses({ wolf: 0.25, dog: 0.25 })[0].confidence, 0.5);
});

it('keeps a label without photos below the low-confidence threshold', () => {
  assert.ok(
    selectFromClasses({ horse: 1 })[0].confidence < LOW_CONFIDENCE_THRESHOLD,
  );
});

it('returns no candidates for a boot', () => {
  assert.deepEqual(selectNames({ boot: 0.9, deer: 0.1 }), []);
});

it('returns the three most probable candidates', () => {
  assert.deepEqual(
    selectNames({ horse: 0.1, deer: 0.2, wolf: 0.3, cougar: 0.4 }),
    ['Puma concolor', 'Canis lupus', 'Artiodactyla'],
  );
});
