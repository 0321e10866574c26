/** How returned candidates are scored. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createFootprintMetrics } from '../footprintMetrics';
import { TEST_LABELS } from './testLabels';

function measureMetric(
  metricName: string,
  label: string,
  confidenceByName: Record<string, number>,
) {
  const candidates = Object.entries(confidenceByName).map(
    ([name, confidence]) => ({
      scientificName: name,
      name,
      confidence,
      reason: '',
    }),
  );
  return createFootprintMetrics(
    'Test',
    TEST_LABELS,
    [{ label, candidates }],
    {},
  ).find(metric => metric.name === `Test: ${metricName}`)?.value;
}

it('sums candidates by family before comparing families', () => {
  assert.equal(
    measureMetric('family', 'Canis lupus', {
      Felidae: 0.4,
      Canis: 0.3,
      Vulpes: 0.2,
    }),
    1,
  );
});

it('counts a response without candidates as the wrong family', () => {
  assert.equal(measureMetric('family', 'Canis lupus', {}), 0);
});

it('does not count a group as the exact label', () => {
  assert.equal(
    measureMetric('exact label in the top 3', 'Canis lupus', { Canis: 0.9 }),
    0,
  );
});

it('counts a group that contains the label as a correct name', () => {
  assert.equal(
    measureMetric('label or its group in the top 3', 'Canis lupus', {
      Canidae: 0.9,
    }),
    1,
  );
});

it('counts a cat whose dog candidates add up to 0.4', () => {
  assert.equal(
    measureMetric('cat given dog family at 0.4 or more', 'Puma concolor', {
      Canis: 0.25,
      Vulpes: 0.25,
    }),
    1,
  );
});
