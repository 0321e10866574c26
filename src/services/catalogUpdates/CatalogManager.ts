/** Chooses the active catalog: the newest intact download, or else the bundled catalog. */
import { TaskQueue } from '../../domain/async/TaskQueue';
import type {
  Catalog,
  CatalogMeta,
  ChunkSource,
  SerializedCatalog,
} from '../../types/catalog';
import { createBundledChunkSource, createCatalog } from '../catalogService';
import {
  deleteInactiveBundles,
  findNewestBundle,
  getBundlePath,
  isBundleIntact,
  openBundleFile,
} from './bundleStorage';
import { downloadUpdate, type CatalogStorage } from './downloadUpdate';

export class CatalogManager {
  private readonly bundledSource: ChunkSource;
  /** Keeps cleanup from deleting a bundle between its download and its activation. */
  private readonly storageQueue = new TaskQueue();
  /** Null while the bundled catalog is active. */
  private activeMeta: CatalogMeta | null = null;
  private isUpToDate = false;

  constructor(
    private readonly storage: CatalogStorage,
    bundledCatalog: SerializedCatalog,
    private readonly onCatalogChange: (catalog: Catalog) => void,
  ) {
    this.bundledSource = createBundledChunkSource(bundledCatalog);
  }

  /** Activates the catalog for launch without hashing it. A download that cannot be opened is skipped. */
  async openCatalog(): Promise<void> {
    try {
      const meta = await findNewestBundle(
        this.storage.fileSystem,
        this.bundledSource.version,
      );
      if (meta) {
        await this.activateDownload(meta);
      } else {
        this.activateBundledCatalog();
      }
    } catch {
      this.activateBundledCatalog();
    }
  }

  /** Hashes the active download, then deletes damaged and superseded bundles. */
  verifyStorage(): Promise<void> {
    return this.storageQueue.enqueueTask(async () => {
      if (this.activeMeta) {
        await this.revertDamagedDownload(this.activeMeta);
      }
      await deleteInactiveBundles(this.storage.fileSystem, this.activeMeta);
    });
  }

  /** A rejection leaves the active catalog in place. Once a call has succeeded, later calls do nothing. */
  installUpdate(mediaUrl: string): Promise<void> {
    return this.storageQueue.enqueueTask(async () => {
      if (this.isUpToDate) {
        return;
      }
      const { version } = this.activeMeta ?? this.bundledSource;
      const meta = await downloadUpdate(this.storage, mediaUrl, version);
      if (meta) {
        await this.activateDownload(meta);
        await deleteInactiveBundles(this.storage.fileSystem, meta);
      }
      this.isUpToDate = true;
    });
  }

  private activateBundledCatalog(): void {
    this.activeMeta = null;
    this.onCatalogChange(createCatalog(this.bundledSource));
  }

  private async activateDownload(meta: CatalogMeta): Promise<void> {
    const path = getBundlePath(this.storage.fileSystem, meta);
    const catalog = createCatalog(
      await openBundleFile(this.storage.fileSystem, path, meta.version),
    );
    this.activeMeta = meta;
    this.onCatalogChange({
      version: meta.version,
      loadChunk: async (chunkName, schema) => {
        try {
          return await catalog.loadChunk(chunkName, schema);
        } catch (error) {
          await this.revertDamagedDownload(meta);
          throw error;
        }
      },
    });
  }

  private async revertDamagedDownload(meta: CatalogMeta): Promise<void> {
    const isIntact = await isBundleIntact(this.storage.fileSystem, meta);
    if (!isIntact && meta === this.activeMeta) {
      this.activateBundledCatalog();
    }
  }
}
