/** Tests which failed bundles a later launch downloads again. */
import {
  BUNDLED_VERSION,
  createTestRelease,
} from '../../../../test/factories/catalogRelease';
import { REJECTION_STORAGE_KEY, REJECTION_TTL_MS } from '../rejectedBundle';
import { TestInstallation } from './TestInstallation';

const NEXT_VERSION = BUNDLED_VERSION + 1;
const validRelease = createTestRelease(NEXT_VERSION);
const invalidRelease = createTestRelease(NEXT_VERSION, {
  'species/index': '{}',
});
const corruptRelease = {
  ...validRelease,
  bundle: validRelease.bundle.replace('(updated)', '(altered)'),
};

let installation;

beforeEach(() => {
  installation = new TestInstallation();
});
afterEach(() => jest.restoreAllMocks());

function expectFailedInstall(release) {
  return expect(installation.installRelease(release)).rejects.toThrow();
}

it.each([
  ['violates its schema', invalidRelease],
  ['has the wrong hash', corruptRelease],
])('downloads a bundle that %s only once', async (_description, release) => {
  await expectFailedInstall(release);
  await installation.installRelease(release);
  expect(installation.fileSystem.downloadRequests).toHaveLength(1);
});

it('installs a different bundle after a rejection', async () => {
  await expectFailedInstall(invalidRelease);
  await installation.installRelease(validRelease);
  expect(installation.catalog.version).toBe(NEXT_VERSION);
});

it('installs a repaired upload once the rejection has expired', async () => {
  await expectFailedInstall(corruptRelease);
  const expiresAtMs = Date.now() + REJECTION_TTL_MS;
  jest.spyOn(Date, 'now').mockReturnValue(expiresAtMs);
  await installation.installRelease(validRelease);
  expect(installation.catalog.version).toBe(NEXT_VERSION);
});

it('retries a truncated download at the next launch', async () => {
  await expectFailedInstall({
    ...validRelease,
    bundle: validRelease.bundle.slice(0, -1),
  });
  await installation.installRelease(validRelease);
  expect(installation.catalog.version).toBe(NEXT_VERSION);
});

it('installs an update when the rejection record is corrupt', async () => {
  installation.keyValueStorage.values.set(REJECTION_STORAGE_KEY, '{');
  await installation.installRelease(validRelease);
  expect(installation.catalog.version).toBe(NEXT_VERSION);
});
