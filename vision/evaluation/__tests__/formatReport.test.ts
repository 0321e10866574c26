/** Tests how a report compares results with targets. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { formatReport } from '../formatReport';
import { createProportionMetric } from '../metrics';

function formatMetric(outcomes, target) {
  return formatReport([createProportionMetric('Accuracy', outcomes, target)]);
}

it('reports a result at its minimum as met', () => {
  assert.match(
    formatMetric([true, false], { min: 0.5 }),
    /at least 50.0%: met/,
  );
});

it('reports a result over its maximum as missed', () => {
  assert.match(
    formatMetric([true, false], { max: 0.15 }),
    /at most 15.0%: missed/,
  );
});

it('gives no result for a metric with no samples', () => {
  assert.match(formatMetric([], { max: 0.15 }), /\| Accuracy \| 0 \|[ |]+$/);
});
