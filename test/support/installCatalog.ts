/** Stores a release on a fake device, as a completed update does. */
import { getBundlePath } from '../../src/services/catalogUpdates/bundleStorage';
import type { TestRelease } from '../factories/catalogRelease';
import type { FakeFileSystem } from '../fakes/FakeFileSystem';

export function installCatalog(
  { fileSystem }: { fileSystem: FakeFileSystem },
  { versionFile, bundle }: TestRelease,
) {
  const meta = { ...versionFile, downloadedAt: '2027-01-08T15:30:00Z' };
  fileSystem.writeFile(getBundlePath(fileSystem, meta), bundle);
}
