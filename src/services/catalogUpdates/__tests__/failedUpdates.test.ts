/** Tests that no failed update changes the active catalog or leaves a file behind. */
import fc from 'fast-check';
import {
  BUNDLED_VERSION,
  createTestRelease,
  UPDATED_SPECIES_NAME,
} from '../../../../test/factories/catalogRelease';
import { bundledCatalog } from '../../../../test/support/bundledCatalog';
import { STALL_TIMEOUT_MS } from '../../downloadService';
import {
  RESERVED_FREE_BYTES,
  VERSION_FILE_TIMEOUT_MS,
} from '../downloadUpdate';
import { TestInstallation } from './TestInstallation';

const CAPTIVE_PORTAL_PAGE = '<html>Sign in to continue</html>';
const CURRENT_VERSION = BUNDLED_VERSION + 2;
const NEXT_VERSION = CURRENT_VERSION + 1;
const currentRelease = createTestRelease(CURRENT_VERSION);
const nextRelease = createTestRelease(NEXT_VERSION);

let installation;
let fileSystem;
let initialPaths;

beforeEach(async () => {
  installation = new TestInstallation();
  fileSystem = installation.fileSystem;
  await installation.installRelease(currentRelease);
  initialPaths = fileSystem.listPaths();
  fileSystem.downloadRequests.length = 0;
  installation.serveRelease(nextRelease);
  await installation.launchApp();
});
afterEach(() => jest.useRealTimers());

async function expectUnchangedCatalog() {
  expect(await installation.readFirstSpeciesName()).toBe(UPDATED_SPECIES_NAME);
  expect(installation.catalog.version).toBe(CURRENT_VERSION);
  expect(fileSystem.listPaths()).toEqual(initialPaths);
}

async function expectRejectedUpdate(expectedMessage) {
  await expect(installation.installUpdate()).rejects.toThrow(expectedMessage);
  await expectUnchangedCatalog();
}

function serveVersionFile(...response) {
  installation.mockHttp.onGet(/version\.json$/).reply(...response);
}

describe('the current catalog is kept when the version file', () => {
  it('is a 404', async () => {
    serveVersionFile(404);
    await expectRejectedUpdate('404');
  });

  it("is a captive portal's page", async () => {
    serveVersionFile(200, CAPTIVE_PORTAL_PAGE);
    await expectRejectedUpdate('expected object');
  });

  it('stalls', async () => {
    jest.useFakeTimers();
    serveVersionFile(
      ({ signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject),
        ),
    );
    await Promise.all([
      expectRejectedUpdate('exceeded timeoutMs'),
      jest.advanceTimersByTimeAsync(VERSION_FILE_TIMEOUT_MS),
    ]);
  });

  it('names a bundle outside media storage', async () => {
    serveVersionFile(200, {
      ...nextRelease.versionFile,
      bundleKey: '../bundle.txt',
    });
    await expectRejectedUpdate('mediaKey must be a relative path');
  });

  it.each([
    [
      'an older version',
      { ...nextRelease.versionFile, version: CURRENT_VERSION - 1 },
    ],
    ['the same version', currentRelease.versionFile],
    ['a newer schema', { schemaVersion: 99, version: NEXT_VERSION }],
  ])('has %s', async (_description, versionFile) => {
    serveVersionFile(200, versionFile);
    await installation.installUpdate();
    expect(fileSystem.downloadRequests).toEqual([]);
    await expectUnchangedCatalog();
  });
});

describe('the current catalog is kept when the bundle', () => {
  const { bundle } = nextRelease;

  function checkTruncatedBundles(checkBundle) {
    const maxLength = bundle.length - 1;
    return fc.assert(
      fc.asyncProperty(fc.nat(maxLength), length =>
        checkBundle(bundle.slice(0, length)),
      ),
      { seed: 1, numRuns: 20, examples: [[0], [1], [maxLength]] },
    );
  }

  it('ends early at any byte', () =>
    checkTruncatedBundles(body => {
      installation.serveRelease({ ...nextRelease, bundle: body });
      return expectRejectedUpdate('failed verification');
    }));

  it('loses its connection at any byte', () =>
    checkTruncatedBundles(body => {
      fileSystem.handleDownload = async ({ destinationPath }) => {
        fileSystem.writeFile(destinationPath, body);
        throw new Error('connection reset');
      };
      return expectRejectedUpdate('interrupted');
    }));

  it('stalls', async () => {
    jest.useFakeTimers();
    fileSystem.handleDownload = ({ destinationPath }) => {
      fileSystem.writeFile(destinationPath, bundle.slice(0, 100));
      return new Promise(() => {});
    };
    await Promise.all([
      expectRejectedUpdate('no bytes arrived'),
      jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS),
    ]);
  });

  it('is a 404', async () => {
    fileSystem.handleDownload = async () => ({
      statusCode: 404,
      body: 'Not found',
    });
    await expectRejectedUpdate('received 404');
  });

  it("is a captive portal's page", async () => {
    installation.serveRelease({ ...nextRelease, bundle: CAPTIVE_PORTAL_PAGE });
    await expectRejectedUpdate('failed verification');
  });

  it('has the wrong hash', async () => {
    installation.serveRelease({
      ...nextRelease,
      bundle: bundle.replace('(updated)', '(altered)'),
    });
    await expectRejectedUpdate('failed verification');
  });

  it('is longer than the version file states', async () => {
    installation.serveRelease({ ...nextRelease, bundle: `${bundle}\n` });
    await expectRejectedUpdate('failed verification');
  });

  it.each([
    ['a newer schema', { schemaVersion: 99, version: NEXT_VERSION }],
    ['an older version', JSON.parse(bundledCatalog.manifest)],
  ])('has %s than the version file states', async (_description, manifest) => {
    installation.serveRelease(
      createTestRelease(NEXT_VERSION, { manifest: JSON.stringify(manifest) }),
    );
    await expectRejectedUpdate('schemaVersion and version must be');
  });

  it.each(['species/index', 'parks/index', 'ranges/coarse'])(
    'has a %s chunk that violates its schema',
    async chunkName => {
      installation.serveRelease(
        createTestRelease(NEXT_VERSION, { [chunkName]: '{}' }),
      );
      await expectRejectedUpdate('invalid_');
    },
  );

  it('would leave too little free space', async () => {
    fileSystem.capacityBytes = fileSystem.getUsedBytes() + RESERVED_FREE_BYTES;
    await expectRejectedUpdate('freeBytes must be at least');
  });

  it('fills the disk during the transfer', async () => {
    fileSystem.handleDownload = async () => {
      fileSystem.capacityBytes = fileSystem.getUsedBytes() + 100;
      return { statusCode: 200, body: bundle };
    };
    await expectRejectedUpdate('0 bytes free');
  });

  it.each(['createDirectory', 'calculateSha256', 'readText', 'moveFile'])(
    'fails in %s',
    async operation => {
      fileSystem.injectFailure(operation, { failureCount: 1 });
      await expectRejectedUpdate('Injected failure');
    },
  );
});

describe('a failed update', () => {
  it('is installed by the next check', async () => {
    fileSystem.injectFailure('downloadFile', { failureCount: 1 });
    await expectRejectedUpdate('interrupted');
    await installation.installUpdate();
    expect(installation.catalog.version).toBe(NEXT_VERSION);
  });
});
