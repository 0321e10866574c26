/** In-memory file system. As on iOS, a copy or move onto an existing file rejects. */
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type {
  DownloadRequest,
  FileInfo,
  FileSystemAdapter,
} from '../../src/types/storage';
import { FailureInjector } from './FailureInjector';

type FileContent = Uint8Array | string;

interface DownloadResponse {
  statusCode: number;
  body: FileContent;
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const handleAbort = (): void => reject(new Error('Download aborted'));
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
  });
}

function isWithin(directory: string, path: string): boolean {
  return path === directory || path.startsWith(`${directory}/`);
}

export class FakeFileSystem
  extends FailureInjector<keyof FileSystemAdapter>
  implements FileSystemAdapter
{
  documentDirectory = '/container/Documents';
  cacheDirectory = '/container/Caches';
  /** A write past this total stores the bytes that fit, then rejects with ENOSPC. */
  capacityBytes = 64 * 1024 ** 3;
  readonly files = new Map<string, Uint8Array>();
  readonly downloadResponses = new Map<string, DownloadResponse>();
  readonly downloadRequests: DownloadRequest[] = [];
  /** Serves URLs that are absent from `downloadResponses`. */
  handleDownload: (request: DownloadRequest) => Promise<DownloadResponse> =
    async () => ({ statusCode: 404, body: 'Not found' });
  private directories = new Set([this.documentDirectory, this.cacheDirectory]);

  /** Creates or replaces a fixture file, and its directories. */
  writeFile(path: string, content: FileContent): void {
    this.addDirectory(posix.dirname(path));
    this.files.set(path, new Uint8Array(Buffer.from(content)));
  }

  readFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  /** Sorted paths of all files under `directory`, at any depth. */
  listPaths(directory = ''): string[] {
    return [...this.files.keys()]
      .filter(path => isWithin(directory, path))
      .sort();
  }

  getUsedBytes(): number {
    return [...this.files.values()].reduce(
      (sum, { length }) => sum + length,
      0,
    );
  }

  /** Relocates the document directory with its content, as an iOS app update can. */
  moveDocumentDirectory(newDirectory: string): void {
    const oldDirectory = this.documentDirectory;
    const relocatePath = (path: string): string =>
      isWithin(oldDirectory, path)
        ? path.replace(oldDirectory, newDirectory)
        : path;
    for (const path of this.listPaths(oldDirectory)) {
      this.files.set(relocatePath(path), this.readFile(path));
      this.files.delete(path);
    }
    this.directories = new Set([...this.directories].map(relocatePath));
    this.documentDirectory = newDirectory;
  }

  getFileUri(path: string): string {
    return `file://${path}`;
  }

  async createDirectory(path: string): Promise<void> {
    await this.beginOperation('createDirectory');
    this.addDirectory(path);
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    await this.beginOperation('listFiles');
    return this.listPaths(directory)
      .filter(path => posix.dirname(path) === directory)
      .map(path => ({
        name: posix.basename(path),
        sizeBytes: this.readFile(path).length,
      }));
  }

  async getFileSize(path: string): Promise<number | null> {
    await this.beginOperation('getFileSize');
    return this.files.get(path)?.length ?? null;
  }

  async readBytes(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    await this.beginOperation('readBytes');
    return this.readRange(path, offset, length);
  }

  async readText(
    path: string,
    offset: number,
    length: number,
  ): Promise<string> {
    await this.beginOperation('readText');
    return Buffer.from(this.readRange(path, offset, length)).toString('latin1');
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.beginOperation('appendBytes');
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    this.storeBytes(
      path,
      new Uint8Array(Buffer.concat([existingBytes, bytes])),
    );
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.beginOperation('copyFile');
    this.assertCreatable(destinationPath);
    this.storeBytes(destinationPath, this.readFile(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.beginOperation('moveFile');
    this.assertCreatable(destinationPath);
    this.files.set(destinationPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    await this.beginOperation('deletePath');
    this.listPaths(path).forEach(filePath => this.files.delete(filePath));
    this.directories = new Set(
      [...this.directories].filter(directory => !isWithin(path, directory)),
    );
  }

  async calculateSha256(path: string): Promise<string> {
    await this.beginOperation('calculateSha256');
    return createHash('sha256').update(this.readFile(path)).digest('hex');
  }

  async getFreeBytes(): Promise<number> {
    await this.beginOperation('getFreeBytes');
    return Math.max(0, this.capacityBytes - this.getUsedBytes());
  }

  async downloadFile(
    request: DownloadRequest,
  ): Promise<{ statusCode: number }> {
    this.downloadRequests.push(request);
    const { statusCode, body } = await Promise.race([
      waitForAbort(request.signal),
      this.fetchResponse(request),
    ]);
    const bytes = new Uint8Array(Buffer.from(body));
    this.storeBytes(request.destinationPath, bytes);
    request.onProgress(bytes.length, bytes.length);
    return { statusCode };
  }

  async appendJpegToForm(
    form: FormData,
    field: string,
    path: string,
  ): Promise<void> {
    await this.beginOperation('appendJpegToForm');
    form.append(field, Buffer.from(this.readFile(path)).toString('latin1'));
  }

  private async fetchResponse(
    request: DownloadRequest,
  ): Promise<DownloadResponse> {
    await this.beginOperation('downloadFile');
    return (
      this.downloadResponses.get(request.url) ?? this.handleDownload(request)
    );
  }

  private addDirectory(path: string): void {
    if (!this.directories.has(path)) {
      this.directories.add(path);
      this.addDirectory(posix.dirname(path));
    }
  }

  private assertDirectoryExists(filePath: string): void {
    if (!this.directories.has(posix.dirname(filePath))) {
      throw new Error(`ENOENT: no such directory: ${posix.dirname(filePath)}`);
    }
  }

  private assertCreatable(path: string): void {
    this.assertDirectoryExists(path);
    if (this.files.has(path)) {
      throw new Error(`EEXIST: destinationPath already exists: ${path}`);
    }
  }

  private readRange(path: string, offset: number, length: number): Uint8Array {
    const bytes = this.readFile(path);
    if (offset < 0 || length <= 0 || offset + length > bytes.length) {
      throw new RangeError(
        `offset ${offset} and length ${length} must select part of the ${bytes.length} bytes of ${path}`,
      );
    }
    return bytes.slice(offset, offset + length);
  }

  private storeBytes(path: string, bytes: Uint8Array): void {
    this.assertDirectoryExists(path);
    this.files.delete(path);
    const freeBytes = Math.max(0, this.capacityBytes - this.getUsedBytes());
    this.files.set(path, bytes.subarray(0, freeBytes));
    if (bytes.length > freeBytes) {
      throw new Error(`ENOSPC: no space left on device: ${path}`);
    }
  }
}
