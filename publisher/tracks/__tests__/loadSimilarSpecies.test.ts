/** Tests the checks of similar-species.csv. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../../content/contentSource';
import { loadSimilarSpecies } from '../loadSimilarSpecies';
import { formatTracksCsv } from './trackFixtures';

const HEADER = 'scientificName,similarScientificName,diagnosticTrait';

function loadPairs(...rows: string[]) {
  const directory = createTemporaryDirectory({
    'tracks.csv': formatTracksCsv([{}, { scientificName: 'Canis latrans' }]),
    'similar-species.csv': [HEADER, ...rows].join('\n'),
  });
  return loadSimilarSpecies(createContentSource(directory));
}

describe('loadSimilarSpecies', () => {
  it('rejects a species that has no footprint record', () => {
    assert.throws(
      () => loadPairs('Vulpes vulpes,Canis lupus,Size.'),
      /row 2: similarScientificName "Canis lupus" is not in tracks.csv/,
    );
  });

  it('rejects a pair that is repeated in reverse order', () => {
    assert.throws(
      () =>
        loadPairs(
          'Vulpes vulpes,Canis latrans,Fur.',
          'Canis latrans,Vulpes vulpes,Size.',
        ),
      /row 3: pair .* is already used/,
    );
  });

  it('rejects a species that is paired with itself', () => {
    assert.throws(
      () => loadPairs('Vulpes vulpes,Vulpes vulpes,Fur.'),
      /is paired with itself/,
    );
  });

  it('rejects a measurement in the diagnostic trait', () => {
    assert.throws(
      () => loadPairs('Vulpes vulpes,Canis latrans,A fox is under 6 cm.'),
      /expected no measurement/,
    );
  });
});
