/** Tests the lists behind "Where to see it". */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Park } from '../../../src/types/park';
import { createTestPark } from '../../../test/factories/park';
import { createSpeciesSummary } from '../../../test/factories/speciesSummary';
import { listParksBySpecies } from '../listParksBySpecies';

const FOX = createSpeciesSummary();

function listFoxParks(parkOverrides: Partial<Park>[]) {
  return listParksBySpecies(parkOverrides.map(createTestPark), [FOX], {
    listSpeciesIdsAt: () => [FOX.id],
  })[0];
}

describe('listParksBySpecies', () => {
  it('lists each park under its first evidence kind only', () => {
    const parks = [
      { speciesIds: [FOX.id], recordedSpeciesIds: [FOX.id] },
      { recordedSpeciesIds: [FOX.id] },
      {},
    ];
    assert.deepEqual(listFoxParks(parks), {
      signature: [0],
      recorded: [1],
      likely: [2],
    });
  });

  it('adds parks inside the range up to a total of five', () => {
    assert.deepEqual(
      listFoxParks([...Array(8).fill({}), { speciesIds: [FOX.id] }]).likely,
      [0, 1, 2, 3],
    );
  });

  it('omits an offshore park for a land mammal', () => {
    assert.deepEqual(listFoxParks([{ coastPosition: 'offshore' }]).likely, []);
  });
});
