/** Tests how far confidences are lowered. */
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { findLogOddsOffset } from '../limitConfidence';

/** Two photos of an untrained animal, one named correctly, whose confidence falls with the offset. */
function findOffset(correctConfidence, wrongConfidence) {
  const confidences = {
    'Canis lupus': correctConfidence,
    'Canis latrans': wrongConfidence,
  };
  return findLogOddsOffset(offset =>
    Object.entries(confidences).map(([scientificName, confidence]) => ({
      lineage: ['Canis lupus'],
      trainedNames: new Set(),
      candidates: [{ scientificName, confidence: confidence + offset / 2 }],
    })),
  );
}

it('leaves the confidences unchanged when no wrong name is confident', () => {
  assert.equal(findOffset(1, 0.1), 0);
});

it('stops lowering the confidences before they lose their calibration', () => {
  assert.equal(findOffset(0.5, 0.5), -0.1);
});
