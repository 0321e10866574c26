/** FileSystemAdapter over a BlobStore. Directories exist only as path prefixes. */
import axios from 'axios';
import type {
  DownloadRequest,
  FileInfo,
  FileSystemAdapter,
} from '../../../src/types/storage';
import { CACHE_DIRECTORY, type BlobStore } from './BlobStore';

export class BrowserFileSystem implements FileSystemAdapter {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = CACHE_DIRECTORY;

  constructor(private readonly blobStore: BlobStore) {}

  getFileUri(path: string): string {
    return this.blobStore.getObjectUrl(path);
  }

  async createDirectory(): Promise<void> {}

  async listFiles(directory: string): Promise<FileInfo[]> {
    return [...this.blobStore.blobsByPath]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, blob]) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: blob.size,
      }))
      .filter(file => !file.name.includes('/'));
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.blobStore.blobsByPath.get(path)?.size ?? null;
  }

  async readBytes(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const range = this.blobStore.getBlob(path).slice(offset, offset + length);
    return new Uint8Array(await range.arrayBuffer());
  }

  async readText(
    path: string,
    offset: number,
    length: number,
  ): Promise<string> {
    return this.blobStore
      .getBlob(path)
      .slice(offset, offset + length)
      .text();
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const existingBlob = this.blobStore.blobsByPath.get(path) ?? new Blob();
    return this.blobStore.writeBlob(
      path,
      new Blob([existingBlob, bytes.slice()]),
    );
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.blobStore.blobsByPath.has(destinationPath)) {
      throw new Error(`EEXIST: destinationPath "${destinationPath}" exists`);
    }
    await this.blobStore.writeBlob(
      destinationPath,
      this.blobStore.getBlob(sourcePath),
    );
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.copyFile(sourcePath, destinationPath);
    await this.blobStore.deleteBlob(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    const filePaths = [...this.blobStore.blobsByPath.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
    await Promise.all(
      filePaths.map(filePath => this.blobStore.deleteBlob(filePath)),
    );
  }

  async calculateSha256(path: string): Promise<string> {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await this.blobStore.getBlob(path).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  }

  async getFreeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async downloadFile({
    url,
    destinationPath,
    signal,
    onProgress,
  }: DownloadRequest): Promise<{ statusCode: number }> {
    const response = await axios.get<Blob>(url, {
      adapter: 'fetch',
      responseType: 'blob',
      signal,
      validateStatus: null,
      onDownloadProgress: ({ loaded, total }) =>
        onProgress(loaded, total ?? null),
    });
    if (response.status === 200) {
      await this.blobStore.writeBlob(destinationPath, response.data);
    }
    return { statusCode: response.status };
  }

  async appendJpegToForm(
    form: FormData,
    field: string,
    path: string,
  ): Promise<void> {
    form.append(
      field,
      new File([this.blobStore.getBlob(path)], 'photo.jpg', {
        type: 'image/jpeg',
      }),
    );
  }
}
