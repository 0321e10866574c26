/** Tests the check of footprint size against body weight. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createContentSource } from '../../content/contentSource';
import { checkSizePlausibility } from '../checkSizePlausibility';
import { loadFootprintRows } from '../loadFootprintRows';
import { formatTracksCsv } from './trackFixtures';

const CANIDS = [
  { name: 'Vulpes vulpes', family: 'Canidae', weightKg: 6, sizeMm: 48 },
  { name: 'Canis latrans', family: 'Canidae', weightKg: 13, sizeMm: 58 },
  { name: 'Canis lupus', family: 'Canidae', weightKg: 40, sizeMm: 95 },
];

function listMessages(addedSample: (typeof CANIDS)[number]) {
  const samples = [...CANIDS, addedSample];
  const directory = createTemporaryDirectory({
    'tracks.csv': formatTracksCsv(
      samples.map(({ name, sizeMm }) => ({
        scientificName: name,
        lengthMinMm: sizeMm,
        lengthMaxMm: sizeMm,
        widthMinMm: sizeMm,
        widthMaxMm: sizeMm,
      })),
    ),
  });
  const rowsByName = loadFootprintRows(createContentSource(directory));
  const speciesByName = new Map(
    samples.map(({ name, family, weightKg }) => [
      name,
      {
        family,
        type: 'mammal' as const,
        weightMinKg: null,
        weightMaxKg: weightKg,
      },
    ]),
  );
  const issues = checkSizePlausibility(
    [...rowsByName.values()].flat(),
    speciesByName,
  );
  return issues.map(issue => issue.message);
}

describe('checkSizePlausibility', () => {
  const jackal = { name: 'Canis aureus', family: 'Canidae', weightKg: 10 };
  const badger = { name: 'Meles meles', family: 'Mustelidae', weightKg: 12 };

  it('accepts a size that scales with weight like its family', () => {
    assert.deepEqual(listMessages({ ...jackal, sizeMm: 50 }), []);
  });

  it('reports a size that is twice what its family suggests', () => {
    assert.deepEqual(listMessages({ ...jackal, sizeMm: 120 }), [
      'a front footprint of about 120 mm is implausible for Canis aureus at 10 kg; other Canidae records suggest about 57 mm',
    ]);
  });

  it('reports centimeters in a family with no other record', () => {
    assert.match(
      listMessages({ ...badger, sizeMm: 5.5 })[0],
      /implausible for Meles meles.*other mammal records/,
    );
  });
});
