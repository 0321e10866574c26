/** Tests what each evaluation metric counts. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createTestTaxonomy } from '../../../test/factories/animalTaxonomy';
import { calculateAnimalMetrics } from '../animalMetrics';

const UNTRAINED_METRIC = 'Untrained animals: a wrong name at 0.4 or more';

function measureWolfPhoto(
  metricName,
  scientificName,
  confidence,
  trainedNames = [],
) {
  const outcome = {
    lineage: ['Canis lupus', 'Canis', 'Canidae'],
    candidates: [{ scientificName, confidence }],
    trainedNames: new Set(trainedNames),
  };
  return calculateAnimalMetrics([outcome], createTestTaxonomy()).find(
    ({ name }) => name === metricName,
  ).value;
}

it('counts the correct family as top 1 when it is a training label', () => {
  assert.equal(measureWolfPhoto('Top 1', 'Canidae', 0.9, ['Canidae']), 1);
});

it('does not count the correct family as top 1 when it is not a training label', () => {
  assert.equal(measureWolfPhoto('Top 1', 'Canidae', 0.9, ['Canis lupus']), 0);
});

it('counts an error at exactly 0.4 as confident', () => {
  assert.equal(measureWolfPhoto(UNTRAINED_METRIC, 'Canis latrans', 0.4), 1);
});

it('does not count the correct family as an error', () => {
  assert.equal(measureWolfPhoto(UNTRAINED_METRIC, 'Canidae', 0.9), 0);
});
