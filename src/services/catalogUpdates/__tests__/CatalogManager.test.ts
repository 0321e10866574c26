/** Tests which catalog is active after updates, app updates and damage. */
import { z } from 'zod';
import {
  BUNDLED_SPECIES_NAME,
  BUNDLED_VERSION,
  createTestRelease,
  createUpdatedChunks,
  UPDATED_SPECIES_NAME,
} from '../../../../test/factories/catalogRelease';
import { TestInstallation } from './TestInstallation';

const release = createTestRelease();

let installation;
let fileSystem;
let bundlePath;

beforeEach(async () => {
  installation = new TestInstallation();
  fileSystem = installation.fileSystem;
  await installation.installRelease(release);
  [bundlePath] = fileSystem.listPaths();
});

describe('an installed update', () => {
  it('becomes active without a relaunch', async () => {
    expect(await installation.readFirstSpeciesName()).toBe(
      UPDATED_SPECIES_NAME,
    );
  });

  it('is active after a relaunch with a moved document directory', async () => {
    fileSystem.moveDocumentDirectory('/new-container/Documents');
    await installation.launchApp();
    expect(await installation.readFirstSpeciesName()).toBe(
      UPDATED_SPECIES_NAME,
    );
  });

  it('is not hashed before the first screen', async () => {
    fileSystem.pauseOperation('calculateSha256');
    await installation.launchApp();
    expect(await installation.readFirstSpeciesName()).toBe(
      UPDATED_SPECIES_NAME,
    );
  });

  it('is kept by storage verification', async () => {
    await installation.launchApp();
    await installation.manager.verifyStorage();
    expect(fileSystem.listPaths()).toEqual([bundlePath]);
  });

  it('ends the checks of this launch', async () => {
    await installation.installUpdate();
    expect(installation.mockHttp.history).toHaveLength(1);
  });

  it('is deleted once a newer update is active', async () => {
    await installation.installRelease(createTestRelease(BUNDLED_VERSION + 2));
    expect(fileSystem.listPaths()).not.toContain(bundlePath);
  });

  it('stays active when an unknown chunk is requested', async () => {
    await expect(
      installation.catalog.loadChunk('unknown', z.string()),
    ).rejects.toThrow('is not in the bundle');
    expect(installation.catalog.version).toBe(release.versionFile.version);
  });
});

describe('an app update', () => {
  it('activates its bundled catalog when that is newer', async () => {
    await installation.launchApp(createUpdatedChunks(BUNDLED_VERSION + 2));
    expect(installation.catalog.version).toBe(BUNDLED_VERSION + 2);
  });

  it('deletes a download of the version that it bundles', async () => {
    await installation.launchApp(
      createUpdatedChunks(release.versionFile.version),
    );
    await installation.manager.verifyStorage();
    expect(fileSystem.listPaths()).toEqual([]);
  });

  it('ignores a download of another schema version', async () => {
    await fileSystem.moveFile(
      bundlePath,
      bundlePath.replace(/catalog\/\d+/, 'catalog/99'),
    );
    await installation.launchApp();
    expect(installation.catalog.version).toBe(BUNDLED_VERSION);
  });
});

describe('a damaged download', () => {
  const alteredBundle = release.bundle.replace('(updated)', '(damaged)');

  it.each([
    ['is empty', ''],
    ['is truncated within its header', release.bundle.slice(0, 100)],
    ['has an unreadable header', release.bundle.replace('[[', '??')],
  ])(
    'is replaced by the bundled catalog at launch when it %s',
    async (_description, content) => {
      fileSystem.writeFile(bundlePath, content);
      await installation.launchApp();
      expect(await installation.readFirstSpeciesName()).toBe(
        BUNDLED_SPECIES_NAME,
      );
    },
  );

  it('is replaced by the bundled catalog when a chunk cannot be read', async () => {
    await fileSystem.deletePath(bundlePath);
    await expect(installation.readFirstSpeciesName()).rejects.toThrow('ENOENT');
    expect(await installation.readFirstSpeciesName()).toBe(
      BUNDLED_SPECIES_NAME,
    );
  });

  describe('whose chunks still parse', () => {
    beforeEach(async () => {
      fileSystem.writeFile(bundlePath, alteredBundle);
      await installation.launchApp();
      await installation.manager.verifyStorage();
    });

    it('is replaced by the bundled catalog after verification', async () => {
      expect(await installation.readFirstSpeciesName()).toBe(
        BUNDLED_SPECIES_NAME,
      );
    });

    it('is deleted', () => {
      expect(fileSystem.listPaths()).toEqual([]);
    });

    it('is downloaded again', async () => {
      await installation.installUpdate();
      expect(await installation.readFirstSpeciesName()).toBe(
        UPDATED_SPECIES_NAME,
      );
    });
  });
});
