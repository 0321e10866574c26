/** Tests a relaunch after the process is killed between any two steps of an update. */
import {
  BUNDLED_VERSION,
  createTestRelease,
  UPDATED_SPECIES_NAME,
} from '../../../../test/factories/catalogRelease';
import { TestInstallation } from './TestInstallation';

const CURRENT_VERSION = BUNDLED_VERSION + 1;
const NEXT_VERSION = BUNDLED_VERSION + 2;

/** Starts an update that never continues past its first call of `operation`. */
function runUpdateUntil(installation, operation) {
  return new Promise(resolve => {
    jest
      .spyOn(installation.fileSystem, operation)
      .mockImplementationOnce(() => {
        resolve();
        return new Promise(() => {});
      });
    installation.installUpdate();
  });
}

/** A new process loads the download service again, and so treats existing temporary files as interrupted. */
async function relaunchAppWithCleanup(installation) {
  let downloadService;
  jest.isolateModules(() => {
    downloadService = require('../../downloadService');
  });
  await installation.launchApp();
  await downloadService.deleteInterruptedDownloads(installation.fileSystem);
  await installation.manager.verifyStorage();
}

describe.each([
  ['getFreeBytes', CURRENT_VERSION],
  ['createDirectory', CURRENT_VERSION],
  ['downloadFile', CURRENT_VERSION],
  ['getFileSize', CURRENT_VERSION],
  ['calculateSha256', CURRENT_VERSION],
  ['readText', CURRENT_VERSION],
  ['moveFile', CURRENT_VERSION],
  ['deletePath', NEXT_VERSION],
  ['listFiles', NEXT_VERSION],
])('a relaunch after a kill before %s', (operation, expectedVersion) => {
  let installation;

  beforeAll(async () => {
    // The killed update's stall timer must not outlive the test.
    jest.useFakeTimers({ advanceTimers: 1 });
    installation = new TestInstallation();
    await installation.installRelease(createTestRelease(CURRENT_VERSION));
    await installation.launchApp();
    installation.serveRelease(createTestRelease(NEXT_VERSION));
    await runUpdateUntil(installation, operation);
    await relaunchAppWithCleanup(installation);
    jest.useRealTimers();
  });

  it('opens the last committed catalog', async () => {
    expect(await installation.readFirstSpeciesName()).toBe(
      UPDATED_SPECIES_NAME,
    );
    expect(installation.catalog.version).toBe(expectedVersion);
  });

  it('leaves only the active bundle on disk', () => {
    expect(installation.fileSystem.listPaths()).toHaveLength(1);
  });
});
