/** Pooling of class logits by label. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { calculateLabelLogits } from '../labelLogits';
import { listClassNames } from '../modelMetadata';
import { TEST_LABELS } from './testLabels';

const logits = calculateLabelLogits(
  TEST_LABELS,
  listClassNames(TEST_LABELS).map(() => 0),
);

function getLogit(scientificName: string) {
  return logits[
    TEST_LABELS.findIndex(label => label.scientificName === scientificName)
  ];
}

it('adds the probabilities of the forms of one label', () => {
  assert.equal(getLogit('Artiodactyla'), Math.log(2));
});

it('ranks a cat above a dog on equal evidence', () => {
  assert.ok(getLogit('Puma concolor') > getLogit('Canis familiaris'));
});

it('ranks a label with photos above one without on equal evidence', () => {
  assert.ok(getLogit('Puma concolor') > getLogit('Equidae'));
});
