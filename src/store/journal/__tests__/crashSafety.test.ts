import fc from 'fast-check';
import { readPhotoTexts } from '../../../../test/support/testStore';
import { readPhotoSizes } from '../../../services/journalPhotoService';
import {
  selectJournalDrafts,
  selectJournalEntries,
  selectJournalEntry,
} from '../journalSelectors';
import {
  getVersionKey,
  JournalSimulation,
  OPERATION_TYPES,
  type Operation,
} from './JournalSimulation';

const RUN_COUNT = Number(process.env.CRASH_TEST_RUNS ?? 200);
const SEED = 20_250_410;

jest.setTimeout(RUN_COUNT * 500);

const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  type: fc.oneof(
    fc.constant('save' as const),
    fc.constantFrom(...OPERATION_TYPES),
  ),
  entryIndex: fc.nat(3),
  addedPhotoCount: fc.nat(2),
  removedPhotoCount: fc.nat(2),
  failure: fc.option(
    fc.record({
      stepIndex: fc.oneof(fc.nat(2), fc.nat(20)),
      isKeyValueOnly: fc.boolean(),
      failureCount: fc.constantFrom(1, 2, 5, 100, Infinity),
      effect: fc.constantFrom(
        'none' as const,
        'partial' as const,
        'complete' as const,
      ),
    }),
    { freq: 2 },
  ),
});

/** Checks `assertInvariant` at the launch after every crash, and after a final kill. */
function assertAfterEveryLaunch(
  assertInvariant: (simulation: JournalSimulation) => Promise<void> | void,
) {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 5, maxLength: 20 }),
    async operations => {
      const simulation = new JournalSimulation();
      await simulation.relaunchApp();
      for (const operation of operations) {
        await simulation.runOperation(operation);
        if (operation.failure?.failureCount === Infinity) {
          await simulation.relaunchApp();
          await assertInvariant(simulation);
        }
      }
      await simulation.relaunchApp();
      await assertInvariant(simulation);
    },
  );
  return fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
}

function listReferencedPhotos({ store }: JournalSimulation) {
  const state = store.getState();
  const owners = [
    ...selectJournalEntries(state),
    ...selectJournalDrafts(state).map(draft => draft.values),
  ];
  return owners.flatMap(owner => owner.photoUris);
}

describe('random edits with a crash or a failed write at any storage step', () => {
  it('never lose a version that was reported as saved', () =>
    assertAfterEveryLaunch(({ allowedVersions, store }) => {
      allowedVersions.forEach((versions, entryId) => {
        expect(versions).toContain(
          getVersionKey(selectJournalEntry(store.getState(), entryId)),
        );
      });
    }));

  it('never leave a reference to a missing or partial photo', () =>
    assertAfterEveryLaunch(simulation => {
      const fileNames = listReferencedPhotos(simulation);
      expect(readPhotoTexts(simulation.storage.fileSystem, fileNames)).toEqual(
        fileNames,
      );
    }));

  it('never leave an orphaned file after the next launch', () =>
    assertAfterEveryLaunch(async simulation => {
      const photoSizes = await readPhotoSizes(simulation.storage.fileSystem);
      expect(new Set(photoSizes.keys())).toEqual(
        new Set(listReferencedPhotos(simulation)),
      );
    }));
});
