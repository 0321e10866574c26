/** Interfaces of the device's key-value store and file system. */

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface FileInfo {
  name: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  destinationPath: string;
  /** Aborting rejects the download at once. */
  signal: AbortSignal;
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

/** Paths are absolute and have no URI scheme. Persist only relative names. */
export interface FileSystemAdapter {
  documentDirectory: string;
  cacheDirectory: string;
  /** The URI under which an Image can load `path`. */
  getFileUri(path: string): string;
  /** Creates parents too, and excludes the directory from cloud backup. */
  createDirectory(path: string): Promise<void>;
  /** Empty when the directory does not exist. */
  listFiles(directory: string): Promise<FileInfo[]>;
  /** Null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** The range must lie within the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Reads ASCII text. The range must lie within the file. */
  readText(path: string, offset: number, length: number): Promise<string>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive. Resolves when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  calculateSha256(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Resolves with any HTTP status. A failure may leave a partial file. */
  downloadFile(request: DownloadRequest): Promise<{ statusCode: number }>;
  /** Adds the JPEG at `path` to a multipart request body. */
  appendJpegToForm(form: FormData, field: string, path: string): Promise<void>;
}
