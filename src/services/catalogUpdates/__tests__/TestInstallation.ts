/** One installation of the app: its files, its mock media storage and the catalog of its current launch. */
import MockAdapter from 'axios-mock-adapter';
import { serveRelease } from '../../../../test/factories/catalogRelease';
import { FakeFileSystem } from '../../../../test/fakes/FakeFileSystem';
import { FakeKeyValueStorage } from '../../../../test/fakes/FakeKeyValueStorage';
import { bundledCatalog } from '../../../../test/support/bundledCatalog';
import { axiosInstance } from '../../httpClient';
import { loadFirstSpeciesPage } from '../../speciesService';
import { CatalogManager } from '../CatalogManager';

export class TestInstallation {
  fileSystem = new FakeFileSystem();
  keyValueStorage = new FakeKeyValueStorage();
  mockHttp = new MockAdapter(axiosInstance);
  manager;
  catalog;

  async launchApp(shippedCatalog = bundledCatalog) {
    this.manager = new CatalogManager(
      { fileSystem: this.fileSystem, keyValueStorage: this.keyValueStorage },
      shippedCatalog,
      catalog => {
        this.catalog = catalog;
      },
    );
    await this.manager.openCatalog();
  }

  serveRelease(release) {
    serveRelease(this.mockHttp, this.fileSystem, release);
  }

  installUpdate() {
    return this.manager.installUpdate('https://media.test');
  }

  /** Serves `release`, launches the app and runs its update check. */
  async installRelease(release) {
    this.serveRelease(release);
    await this.launchApp();
    await this.installUpdate();
  }

  async readFirstSpeciesName() {
    return (await loadFirstSpeciesPage(this.catalog)).species[0].commonName;
  }
}
