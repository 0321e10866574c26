/** Blobs by path, persisted in IndexedDB and mirrored in memory for synchronous object URLs. */
import { createStore, del, entries, set, type UseStore } from 'idb-keyval';

export const CACHE_DIRECTORY = '/cache';

export class BlobStore {
  private readonly urlsByPath = new Map<string, string>();

  private constructor(
    private readonly store: UseStore,
    readonly blobsByPath: Map<string, Blob>,
  ) {}

  static async openStore(): Promise<BlobStore> {
    const store = createStore('pugmark-files', 'files');
    return new BlobStore(store, new Map(await entries<string, Blob>(store)));
  }

  getBlob(path: string): Blob {
    const blob = this.blobsByPath.get(path);
    if (!blob) {
      throw new Error(`ENOENT: no file at path "${path}"`);
    }
    return blob;
  }

  /** A missing file gives a URL that fails to load, as a `file://` URI would. */
  getObjectUrl(path: string): string {
    const url =
      this.urlsByPath.get(path) ??
      URL.createObjectURL(this.blobsByPath.get(path) ?? new Blob());
    this.urlsByPath.set(path, url);
    return url;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, this.store);
    this.blobsByPath.set(path, blob);
    this.revokeObjectUrl(path);
  }

  async writeTemporaryBlob(blob: Blob, extension: string): Promise<string> {
    const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
    await this.writeBlob(path, blob);
    return path;
  }

  async deleteBlob(path: string): Promise<void> {
    await del(path, this.store);
    this.blobsByPath.delete(path);
    this.revokeObjectUrl(path);
  }

  private revokeObjectUrl(path: string): void {
    URL.revokeObjectURL(this.urlsByPath.get(path) ?? '');
    this.urlsByPath.delete(path);
  }
}
